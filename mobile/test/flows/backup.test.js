import { createBackup, MAX_BACKUP_BYTES, MAX_RECORD_COUNT } from "@hopperwise/core";
import {
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  buildSupplier,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { createFakeServices } from "@hopperwise/dev/fakes/createFakeServices.js";
import { createFakeKeyValueStorage } from "@hopperwise/dev/fakes/fakeKeyValueStorage.js";
import { screen } from "@testing-library/react-native";
import {
  createSharedHousehold,
  createSignedInDevice,
  removeMember,
} from "../../src/sync/test/devices.js";
import {
  chooseFile,
  DELIVERIES_CSV,
  getAccessibleGroup,
  pressSettingsRow,
} from "../dataActions.js";
import { getFigure } from "../queries.js";
import { readStoredDataset, renderApp } from "../renderApp.jsx";
import { answerDialog, openTab, pressButton } from "../userActions.js";

const dataset = buildDataset([
  buildSupplier("Sawmill"),
  buildDelivery(-30, 900),
  buildRefill(-3, 30),
  buildRefill(-2, 45),
  buildReading(-1, 120),
]);
const BACKUP_TEXT = createBackup({
  dataset,
  preferences: { appearance: "dark" },
  now: getDayInstant(-1),
});
const BACKUP_STORAGE_PATTERN = /1,825 kg/;

const buildBackupFile = (overrides) => ({
  text: JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...overrides }),
});

const openRestore = (options) => pressSettingsRow("Restore", options);

/** Opens Restore from Welcome, or from the recovery screen if `storedValues` are unreadable. */
async function openRestoreAtStart(storedValues) {
  const services = createFakeServices({ keyValueStorage: createFakeKeyValueStorage(storedValues) });
  await renderApp({ services });
  await pressButton("Restore a backup");
  return services;
}

async function requestRestore(services, text = BACKUP_TEXT) {
  await chooseFile(services, { text });
  await pressButton("Restore this backup");
}

describe("Back up", () => {
  test("shares a file with today's date in its name", async () => {
    const { sharing } = await pressSettingsRow("Back up");

    expect(sharing.sharedFiles).toMatchObject([{ fileName: "hopperwise-backup-2027-01-04.json" }]);
  });

  test("omits the session token", async () => {
    const { services } = await createSignedInDevice();
    await pressSettingsRow("Back up", { services });

    const [{ text }] = services.sharing.sharedFiles;
    expect(text).not.toContain(await services.tokenStore.getToken());
  });

  test("writes a file that restores every record on a new device", async () => {
    const { sharing } = await pressSettingsRow("Back up", { dataset });
    screen.unmount();
    const services = await openRestoreAtStart();
    await requestRestore(services, sharing.sharedFiles[0].text);

    expect(await readStoredDataset(services)).toEqual(dataset);
  });
});

describe("Restore on a new device", () => {
  test("opens the Dashboard without a confirmation", async () => {
    await requestRestore(await openRestoreAtStart());

    expect(getFigure("Storage")).toHaveTextContent(BACKUP_STORAGE_PATTERN);
  });

  test("applies the backup's preferences", async () => {
    await requestRestore(await openRestoreAtStart());
    await openTab("Settings");

    expect(screen.getByRole("button", { name: "Appearance" })).toHaveTextContent(/Dark/);
  });
});

describe("Restore over existing data", () => {
  test("shows the contents of the file", async () => {
    await chooseFile(await openRestore(), { text: BACKUP_TEXT });

    expect(screen.getByText("Saved on 3 Jan 2027 at 12:00")).toBeOnTheScreen();
    expect(getAccessibleGroup("Refills")).toHaveTextContent(/2$/);
  });

  test("opens the Dashboard with the backup's data after Replace", async () => {
    const services = await openRestore();
    await requestRestore(services);
    await answerDialog(services, "Replace");

    expect(getFigure("Storage")).toHaveTextContent(BACKUP_STORAGE_PATTERN);
  });

  test("changes nothing after Cancel", async () => {
    const services = await openRestore();
    const expectedDataset = await readStoredDataset(services);
    await requestRestore(services);
    await answerDialog(services, "Cancel");

    expect(await readStoredDataset(services)).toEqual(expectedDataset);
  });

  test("shares the current data and asks again after Back up first", async () => {
    const currentDataset = buildDataset();
    const services = await openRestore({ dataset: currentDataset });
    await requestRestore(services);
    await answerDialog(services, "Back up first");

    const [{ text }] = services.sharing.sharedFiles;
    expect(JSON.parse(text).records).toEqual([currentDataset.settings]);
    expect(services.dialogs.getOpenDialog().title).toBe("Replace the data on this phone?");
  });

  test("does not ask again when Back up first fails", async () => {
    const services = await openRestore();
    jest.spyOn(services.sharing, "shareFile").mockRejectedValue(new Error("I/O error"));
    await requestRestore(services);
    await answerDialog(services, "Back up first");

    expect(screen.getByText(/^The file couldn’t be made/)).toBeOnTheScreen();
    expect(services.dialogs.getOpenDialog()).toBeNull();
  });

  test("keeps the current data and shows the failure when a write is interrupted", async () => {
    const services = await openRestore();
    const expectedDataset = await readStoredDataset(services);
    await requestRestore(services);
    services.keyValueStorage.failAfterWrites(3);
    await answerDialog(services, "Replace");

    expect(screen.getByText(/^Not restored/)).toBeOnTheScreen();
    expect(await readStoredDataset(services)).toEqual(expectedDataset);
  });
});

describe("Restore over unreadable data", () => {
  const storedValues = { "hopperwise:pointer": "{" };

  test("offers the raw data first", async () => {
    const services = await openRestoreAtStart(storedValues);
    await requestRestore(services);
    await answerDialog(services, "Save the raw data");

    expect(JSON.parse(services.sharing.sharedFiles[0].text)).toMatchObject(storedValues);
  });

  test("shares an unreadable record after the backup", async () => {
    const { services, unmount } = await renderApp({ dataset });
    unmount();
    const refillKey = services.keyValueStorage.writtenKeys.find((key) => key.includes("refill"));
    await services.keyValueStorage.setItem(refillKey, "{damaged");
    await requestRestore(await openRestore({ services, dataset: null }));
    await answerDialog(services, "Back up first");

    expect(services.sharing.sharedFiles[1].text).toContain("{damaged");
  });

  test("opens the Dashboard after Replace", async () => {
    const services = await openRestoreAtStart(storedValues);
    await requestRestore(services);
    await answerDialog(services, "Replace");

    expect(getFigure("Storage")).toHaveTextContent(BACKUP_STORAGE_PATTERN);
  });
});

test.each([
  ["notBackup", { text: DELIVERIES_CSV }, /^This isn’t a Hopperwise backup/],
  ["notUtf8", { bytes: Uint8Array.of(0xff, 0xd8) }, /^This file is damaged/],
  ["damaged", { text: BACKUP_TEXT.slice(0, -20) }, /^This backup is damaged/],
  ["newerFormat", buildBackupFile({ version: 999 }), /Update the app/],
  ["fileTooLarge", { text: BACKUP_TEXT, sizeBytes: MAX_BACKUP_BYTES + 1 }, /larger than 50 MB/],
  ["tooManyRecords", buildBackupFile({ records: Array(MAX_RECORD_COUNT + 1) }), /50,000 entries/],
])("Restore explains the error %s", async (_code, file, expectedMessage) => {
  await chooseFile(await openRestoreAtStart(), file);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

describe("Restore in a household", () => {
  test.each([
    ["owner", /Stop sharing/],
    ["member", /Leave the household/],
  ])("is refused with instructions for the %s", async (role, expectedMessage) => {
    const household = await createSharedHousehold();
    await openRestore({ services: household[role].services });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("is refused while Pro has lapsed", async () => {
    const { server, member } = await createSharedHousehold();
    server.expirePro();
    await member.syncNow();
    await openRestore({ services: member.services });

    expect(screen.getByText("This phone is in a household")).toBeOnTheScreen();
  });

  test("leads a signed-out user to the action that unlinks the device", async () => {
    const { member } = await createSharedHousehold();
    await member.actions.signOut();
    await openRestore({ services: member.services });
    await pressButton("Open Household");

    expect(screen.getByRole("button", { name: "Use this phone on its own" })).toBeOnTheScreen();
  });

  test("is allowed for a removed member", async () => {
    const household = await createSharedHousehold();
    await removeMember(household);
    const services = await openRestore({ services: household.member.services });
    await requestRestore(services);
    await answerDialog(services, "Replace");

    expect(await readStoredDataset(services)).toEqual(dataset);
  });
});
