import { ReminderSheet } from "../../screens/service/ReminderSheet.jsx";

export const SERVICE_ROUTES = [{ name: "Reminder", component: ReminderSheet, isSheet: true }];
