import {
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  buildSupplier,
} from "@hopperwise/core/test/builders.js";
import { createFakeServices } from "@hopperwise/dev/fakes/createFakeServices.js";
import { screen } from "@testing-library/react-native";
import { importCsv, openImport, pressSettingsRow } from "../dataActions.js";
import { readStoredDataset } from "../renderApp.jsx";
import { pressButton } from "../userActions.js";

const supplier = buildSupplier("=Sägewerk");
const delivery = buildDelivery(-9, 975, {
  costMinor: 38050,
  currency: "CHF",
  supplierId: supplier.id,
  note: 'Two "torn" bags,\nreplaced',
});
const refill = buildRefill(-2.3, 45, { levelAfterKg: 150 });
const reading = buildReading(-1.1, 96.5);
const dataset = buildDataset([supplier, delivery, refill, reading]);

async function exportCsv(services) {
  const { sharing } = await pressSettingsRow("Export CSV", { dataset, services });
  return sharing.sharedFiles[0];
}

test("Export CSV shares a file with today's date in its name", async () => {
  expect(await exportCsv()).toMatchObject({
    fileName: "hopperwise-history-2027-01-04.csv",
    mimeType: "text/csv",
  });
});

test("Export CSV uses the separators of the device's locale", async () => {
  const services = createFakeServices();
  services.deviceLocale.setLocale({ languageTag: "en-DE", regionCode: "DE" });

  expect((await exportCsv(services)).text).toContain(';"380,50";CHF;');
});

test("an export imports on another device without loss", async () => {
  const { text } = await exportCsv();
  screen.unmount();
  const services = await openImport();
  await importCsv(services, text);

  const { date, amount, costMinor, currency, note } = delivery;
  expect(await readStoredDataset(services)).toMatchObject({
    suppliers: [{ name: supplier.name }],
    deliveries: [{ date, amount, costMinor, currency, note }],
    refills: [{ at: refill.at, amount: refill.amount, levelAfterKg: refill.levelAfterKg }],
    readings: [{ at: reading.at, level: reading.level }],
  });
});

test("Export CSV shows a message instead of sharing an empty history", async () => {
  const { sharing } = await pressSettingsRow("Export CSV");

  expect(screen.getByText(/^Nothing to export yet/)).toBeOnTheScreen();
  expect(sharing.sharedFiles).toEqual([]);
});

test("Export CSV shows a failure to write the file", async () => {
  const services = createFakeServices();
  jest.spyOn(services.sharing, "shareFile").mockRejectedValue(new Error("I/O error"));
  await exportCsv(services);

  expect(screen.getByText(/^The file couldn’t be made/)).toBeOnTheScreen();
});

test("Export CSV ignores a press while the share sheet is opening", async () => {
  const services = createFakeServices();
  jest.spyOn(services.sharing, "shareFile").mockReturnValue(new Promise(() => {}));
  await exportCsv(services);
  await pressButton("Export CSV");

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});
