import { buildDataset } from "@hopperwise/core/test/builders.js";
import { screen } from "@testing-library/react-native";
import { renderApp, runAndSettle } from "./renderApp.jsx";
import { openTab, pressButton } from "./userActions.js";

export const DELIVERIES_CSV = `Date,Bags,Cost (€),Supplier
2025-10-01,60,350.00,Sawmill
2026-01-15,10,62.50,Garden centre`;

/** Starts the app with renderApp's `options` and presses a row of Settings. Returns the services. */
export async function pressSettingsRow(rowTitle, options = { dataset: buildDataset() }) {
  const { services } = await renderApp(options);
  await openTab("Settings");
  await pressButton(rowTitle);
  return services;
}

export const openImport = (options) => pressSettingsRow("Import CSV", options);

/** Presses a button, and advances the timers until the progress bar is gone. */
export async function pressAndWait(label) {
  await pressButton(label);
  while (screen.queryByRole("progressbar")) await runAndSettle(undefined, 500);
}

/** `file` is `{ text }` or `{ bytes }`. */
export async function chooseFile(services, file) {
  services.documentPicker.setNextFile({ name: "pellets", ...file });
  await pressAndWait("Choose a file");
}

export async function previewCsv(services, text) {
  await chooseFile(services, { text });
  await pressAndWait("Next");
}

export const confirmImport = () => pressAndWait(/^Import [\d,]+ entr/);

export async function importCsv(services, text) {
  await previewCsv(services, text);
  await confirmImport();
}

/** Returns the statistic or row that a screen reader announces together with `label`. */
export function getAccessibleGroup(label) {
  let element = screen.getByText(label).parent;
  while (element.type !== "View" || !element.props.accessible) element = element.parent;
  return element;
}
