import { createBackup } from "@hopperwise/core";
import {
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  buildServiceReminder,
  buildSupplier,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { failWrites, openApp, pressButton, selectTab, toggleSwitch } from "../support/app.js";
import { createHousehold, goBack, waitForText } from "../support/household.js";
import { defineScreenshot, DENSE } from "../support/screenshots.js";
import { MIDWINTER } from "../support/states.js";

const DELIVERIES_CSV = `Bought on,Bags,Paid (€),Shop,Invoice
12/09/2023,65,380.00,Valley Pellets,A-1042
04/12/2023,66,392.50,Valley Pellets,A-1377
03/02/2024,10,64.50,Garden centre,
09/10/2024,65,371.00,Valley Pellets,A-2210`;

const REJECTED_ROWS_CSV = `${DELIVERIES_CSV}
31/11/2024,12,78.00,Garden centre,
05/01/2025,,,Garden centre,
18/01/2025,1 pallet,402.00,Valley Pellets,
02/02/2025,a few,19.50,Garden centre,
14/03/2052,8,52.00,Garden centre,
Total,226,1759.50,,`;

const BACKUP_TEXT = createBackup({
  dataset: buildDataset([
    buildSupplier("Valley Pellets"),
    buildServiceReminder("2027-09-01"),
    ...Array.from({ length: 7 }, (_, index) => buildDelivery(-70 * index, 975)),
    ...Array.from({ length: 164 }, (_, index) => buildRefill(-3 * index, 30)),
    ...Array.from({ length: 68 }, (_, index) => buildReading(-7 * index, 90)),
  ]),
  preferences: {},
  now: getDayInstant(0),
});

async function chooseFile(page, name, content) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a file");
  await (
    await fileChooser
  ).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}

const scrollToText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

async function openSettings(page) {
  await openApp(page, MIDWINTER);
  await selectTab(page, "Settings");
}

async function openImport(page) {
  await openSettings(page);
  await pressButton(page, "Import CSV");
}

async function pickImportFile(page, content = DELIVERIES_CSV) {
  await openImport(page);
  await chooseFile(page, "Pellet orders.csv", content);
}

async function openPreview(page, content) {
  await pickImportFile(page, content);
  await pressButton(page, "Next");
  await waitForText(page, "Does this look right?");
}

async function importDeliveries(page) {
  await openPreview(page);
  await pressButton(page, "Import 4 entries");
  await waitForText(page, "4 entries imported");
}

async function pickBackup(page, text = BACKUP_TEXT) {
  await openSettings(page);
  await pressButton(page, "Restore");
  await chooseFile(page, "hopperwise-backup-2027-01-04.json", text);
}

defineScreenshot("data-section", async (page) => {
  await openSettings(page);
  await scrollToText(page, "Your data");
});

defineScreenshot("import-pick", openImport, DENSE);

defineScreenshot("import-not-utf8", async (page) => {
  await pickImportFile(page, Buffer.from("Datum;Säcke", "latin1"));
  await waitForText(page, "isn’t saved as CSV UTF-8");
});

defineScreenshot(
  "import-columns",
  async (page) => {
    await pickImportFile(page);
    await waitForText(page, "Check the columns");
  },
  DENSE,
);

defineScreenshot("import-columns-missing", async (page) => {
  await pickImportFile(page, "Giorno;Sacchi\n01/10/2025;2\n13/10/2025;4");
  await pressButton(page, "Sacchi");
});

defineScreenshot("import-preview", (page) => openPreview(page), DENSE);

defineScreenshot("import-preview-assumptions", async (page) => {
  await openPreview(page, "Date;Quantity;Price\n03/02/2024;1.050;380");
  await scrollToText(page, "Please check");
});

defineScreenshot(
  "import-preview-storage",
  async (page) => {
    await openPreview(page, REJECTED_ROWS_CSV);
    await toggleSwitch(page, "Let the import change it");
    await scrollToText(page, "New entries");
  },
  DENSE,
);

defineScreenshot("import-preview-rejected", (page) => openPreview(page, REJECTED_ROWS_CSV));

defineScreenshot("import-rejected-rows", async (page) => {
  await openPreview(page, REJECTED_ROWS_CSV);
  await pressButton(page, "See all 6 rows");
});

defineScreenshot("import-save-failed", async (page) => {
  await openPreview(page);
  await failWrites(page);
  await pressButton(page, "Import 4 entries");
});

defineScreenshot("import-progress", async (page) => {
  await openPreview(page);
  // A write that never settles holds the import at its first storage batch.
  await page.evaluate(() => {
    globalThis.hopperwise.keyValueStorage.multiSet = () => new Promise(() => {});
  });
  await pressButton(page, "Import 4 entries");
});

defineScreenshot("import-result", importDeliveries, DENSE);

defineScreenshot("import-undone", async (page) => {
  await importDeliveries(page);
  await pressButton(page, "Undo import");
});

defineScreenshot("import-nothing-new", async (page) => {
  await importDeliveries(page);
  await pressButton(page, "Import more");
  await chooseFile(page, "Pellet orders.csv", DELIVERIES_CSV);
  await pressButton(page, "Next");
});

defineScreenshot("restore-pick", async (page) => {
  await openApp(page);
  await pressButton(page, "Restore a backup");
});

defineScreenshot(
  "restore-summary",
  async (page) => {
    await pickBackup(page);
    await waitForText(page, "In this backup");
  },
  DENSE,
);

defineScreenshot("restore-confirm", async (page) => {
  await pickBackup(page);
  await pressButton(page, "Restore this backup");
});

defineScreenshot("restore-damaged", async (page) => {
  await pickBackup(page, BACKUP_TEXT.slice(0, 500));
  await waitForText(page, "This backup is damaged");
});

defineScreenshot("restore-household", async (page) => {
  await openApp(page, MIDWINTER);
  await createHousehold(page);
  await goBack(page);
  await selectTab(page, "Settings");
  await pressButton(page, "Restore");
});
