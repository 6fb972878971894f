import { ImportScreen } from "../../screens/data/import/ImportScreen.jsx";
import { RestoreScreen } from "../../screens/data/restore/RestoreScreen.jsx";

export const DATA_ROUTES = [
  { name: "Import", component: ImportScreen, titleKey: "data.import.title" },
  {
    name: "Restore",
    component: RestoreScreen,
    titleKey: "restore.title",
    phases: ["recovery", "setup", "main"],
  },
];
