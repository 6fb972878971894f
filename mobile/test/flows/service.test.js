import {
  buildDataset,
  buildServiceReminder,
  getDayDate,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { screen } from "@testing-library/react-native";
import { readStoredDataset, renderApp } from "../renderApp.jsx";
import { openTab, pickDate, pressButton, toggleSwitch, typeText } from "../userActions.js";

async function openService(...reminders) {
  const { services } = await renderApp({ dataset: buildDataset(reminders) });
  await openTab("Service");
  return services;
}

const readReminder = async (services) => (await readStoredDataset(services)).serviceReminders[0];

test("Done moves a yearly reminder 12 months ahead", async () => {
  await openService(buildServiceReminder("2027-01-04", { repeatMonths: 12 }));
  await pressButton("Done: Annual service");

  expect(screen.getByRole("button", { name: "Annual service" })).toHaveTextContent(/4 Jan 2028/);
});

test("Done cannot be pressed twice on one day", async () => {
  await openService(buildServiceReminder("2027-01-04", { repeatMonths: 12 }));
  await pressButton("Done: Annual service");

  expect(screen.queryByLabelText("Done: Annual service")).not.toBeOnTheScreen();
});

test("Done completes a reminder that does not repeat", async () => {
  await openService(buildServiceReminder(getDayDate(3)));
  await pressButton("Done: Annual service");

  expect(screen.getByText("Completed")).toBeOnTheScreen();
});

test("a new due date reopens a completed reminder", async () => {
  await openService(buildServiceReminder(getDayDate(-3), { lastDoneAt: getDayDate(-3) }));
  await pressButton("Annual service");
  await pickDate("Due date", getDayInstant(30));
  await pressButton("Save");

  expect(screen.getByText("Upcoming")).toBeOnTheScreen();
});

test("an overdue reminder shows a banner on the Dashboard", async () => {
  await renderApp({ dataset: buildDataset([buildServiceReminder(getDayDate(-1))]) });

  expect(screen.getByRole("button", { name: "Service overdue" })).toHaveTextContent(
    /Annual service · Yesterday/,
  );
});

test("a suggestion fills in the form", async () => {
  const services = await openService();
  await pressButton("Empty the ash");
  await pressButton("Save");

  expect(await readReminder(services)).toMatchObject({
    title: "Empty the ash",
    repeatMonths: 1,
    dueDate: "2027-02-04",
  });
});

test("a reminder notifies a week before and on its due date", async () => {
  const services = await openService(buildServiceReminder("2027-03-10"));

  expect(services.notifier.getScheduledNotifications()).toMatchObject([
    { fireAt: new Date(2027, 2, 3, 8), title: "Annual service", body: "Due in a week, on 10 Mar" },
    { fireAt: new Date(2027, 2, 10, 8), title: "Annual service", body: "Due today." },
  ]);
});

test("a blank title is refused at the field", async () => {
  await openService();
  await pressButton("Add reminder");
  await typeText("What needs doing?", "  ");
  await pressButton("Save");

  expect(screen.getByText("Please fill this in.")).toBeOnTheScreen();
});

test("a fractional interval is refused at the field", async () => {
  await openService(buildServiceReminder(getDayDate(30)));
  await pressButton("Annual service");
  await toggleSwitch("Repeat");
  await typeText("Repeat every", "1.5");
  await pressButton("Save");

  expect(screen.getByText("Enter a whole number.")).toBeOnTheScreen();
});
