import { listRecords } from "@hopperwise/core";
import { createFakeServices } from "@hopperwise/dev/fakes/createFakeServices.js";
import { createRecordStore } from "@hopperwise/mobile/src/storage/recordStore.js";

/** Returns the AsyncStorage keys and values of a device that holds `dataset`. */
export async function createStoredValues(dataset) {
  const services = createFakeServices();
  await createRecordStore(services).getState().replaceRecords(listRecords(dataset));
  return services.keyValueStorage.getValues();
}

/**
 * Opens the preview on a device that holds `dataset` or raw `storedValues`. The other options are
 * the preview's URL parameters, such as `scenario`, `now` and `permission`.
 */
export async function openApp(page, { dataset, storedValues, ...parameters } = {}) {
  const values = dataset ? await createStoredValues(dataset) : storedValues;
  if (values) {
    // The script also runs after a reload, which must keep the app's own writes.
    await page.addInitScript((entries) => {
      if (localStorage.length === 0) entries.forEach((entry) => localStorage.setItem(...entry));
    }, Object.entries(values));
  }
  await page.goto(`/?${new URLSearchParams({ api: "fake", ...parameters })}`);
  await page.getByRole("heading").first().waitFor();
}

// The screen under a sheet stays in the document, so the last match is the one on top.
const clickLastMatch = (page, role, name) => page.getByRole(role, { name }).last().click();

/** Presses a button or a list row. */
export const pressButton = (page, name) => clickLastMatch(page, "button", name);

/** Selects a bottom tab or a segment. */
export const selectTab = (page, name) => clickLastMatch(page, "tab", name);

export const selectOption = (page, name) => clickLastMatch(page, "radio", name);

export const toggleSwitch = (page, name) => clickLastMatch(page, "switch", name);

export const typeText = (page, name, text) => page.getByRole("textbox", { name }).last().fill(text);

export function failWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Simulated storage write failure");
    };
  });
}
