import { addMonths } from "date-fns/addMonths";
import { countCalendarDays, parseCalendarDate, toCalendarDate } from "../dates/index.js";

export const SERVICE_NOTICE_DAYS = 7;

/** @returns {"completed" | "overdue" | "dueSoon" | "upcoming"} "dueSoon" is 0 to 7 days ahead. */
export function getServiceReminderState(reminder, now) {
  if (!reminder.repeatMonths && reminder.lastDoneAt) return "completed";
  const daysUntilDue = countCalendarDays(toCalendarDate(now), reminder.dueDate);
  if (daysUntilDue < 0) return "overdue";
  return daysUntilDue <= SERVICE_NOTICE_DAYS ? "dueSoon" : "upcoming";
}

/**
 * @returns {{ lastDoneAt: string, dueDate?: string }} The fields that Done changes. A repeating
 *   reminder moves forward by one interval, or by as many as it takes to be due after today.
 */
export function completeServiceReminder(reminder, now) {
  const today = toCalendarDate(now);
  if (!reminder.repeatMonths) return { lastDoneAt: today };

  // Each candidate starts from the stored date, so a skipped February does not shorten the 31st.
  let monthCount = 0;
  let dueDate;
  do {
    monthCount += reminder.repeatMonths;
    dueDate = toCalendarDate(addMonths(parseCalendarDate(reminder.dueDate), monthCount));
  } while (dueDate <= today);
  return { lastDoneAt: today, dueDate };
}
