export { getAlertKind, planAlerts } from "./planAlerts.js";
export { completeServiceReminder, getServiceReminderState } from "./serviceReminders.js";
