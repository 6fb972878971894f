import { describe, expect, test } from "vitest";
import { buildServiceReminder } from "../../test/builders.js";
import { parseCalendarDate } from "../dates/index.js";
import { completeServiceReminder, getServiceReminderState } from "./index.js";

describe("completeServiceReminder", () => {
  test.each([
    ["adds 12 months", "2027-03-10", 12, "2027-03-10", "2028-03-10"],
    ["clamps to the end of a shorter month", "2027-01-31", 1, "2027-01-31", "2027-02-28"],
    ["adds one interval when done early", "2027-06-01", 6, "2027-01-04", "2027-12-01"],
    ["skips the intervals that have passed", "2027-01-31", 1, "2027-03-05", "2027-03-31"],
    ["skips an interval that ends today", "2027-01-10", 1, "2027-02-10", "2027-03-10"],
  ])("%s", (_, dueDate, repeatMonths, today, expectedDueDate) => {
    const reminder = buildServiceReminder(dueDate, { repeatMonths });
    const changes = completeServiceReminder(reminder, parseCalendarDate(today, 12));
    expect(changes).toEqual({ lastDoneAt: today, dueDate: expectedDueDate });
  });

  test("keeps the due date of a reminder without a repeat", () => {
    const reminder = buildServiceReminder("2027-03-10");
    const changes = completeServiceReminder(reminder, parseCalendarDate("2027-03-12", 12));
    expect(changes).toEqual({ lastDoneAt: "2027-03-12" });
  });
});

describe("getServiceReminderState", () => {
  const now = parseCalendarDate("2027-03-10", 23, 59);

  test.each([
    ["overdue", "2027-03-09"],
    ["dueSoon", "2027-03-10"],
    ["dueSoon", "2027-03-17"],
    ["upcoming", "2027-03-18"],
  ])("returns %s on 2027-03-10 for a reminder due on %s", (expected, dueDate) => {
    expect(getServiceReminderState(buildServiceReminder(dueDate), now)).toBe(expected);
  });

  test("returns completed for a done reminder without a repeat", () => {
    const reminder = buildServiceReminder("2027-03-01", { lastDoneAt: "2027-03-02" });
    expect(getServiceReminderState(reminder, now)).toBe("completed");
  });

  test("never returns completed for a repeating reminder", () => {
    const overrides = { repeatMonths: 12, lastDoneAt: "2027-03-02" };
    expect(getServiceReminderState(buildServiceReminder("2028-03-01", overrides), now)).toBe(
      "upcoming",
    );
  });
});
