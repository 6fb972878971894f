import { OutlookScreen } from "../../screens/outlook/OutlookScreen.jsx";

export const OUTLOOK_ROUTES = [
  { name: "Outlook", component: OutlookScreen, titleKey: "outlook.title" },
];
