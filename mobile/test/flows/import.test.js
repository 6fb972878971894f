import { excludeDeleted, listRecords } from "@hopperwise/core";
import { buildDataset, buildDelivery } from "@hopperwise/core/test/builders.js";
import { fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { createSharedHousehold } from "../../src/sync/test/devices.js";
import {
  confirmImport,
  DELIVERIES_CSV,
  getAccessibleGroup,
  importCsv,
  openImport,
  pressAndWait,
  previewCsv,
} from "../dataActions.js";
import { waitForPoll } from "../householdActions.js";
import { getFigure } from "../queries.js";
import { readStoredDataset, runAndSettle } from "../renderApp.jsx";
import { openTab, pressButton, selectOption, toggleSwitch } from "../userActions.js";

async function openDashboard() {
  await pressButton("Done");
  await openTab("Dashboard");
}

describe("confirming an import", () => {
  test("stores the deliveries with their suppliers", async () => {
    const services = await openImport();
    await importCsv(services, DELIVERIES_CSV);

    const { deliveries, suppliers } = await readStoredDataset(services);
    expect(suppliers).toMatchObject([{ name: "Sawmill" }, { name: "Garden centre" }]);
    expect(deliveries).toMatchObject([
      { date: "2025-10-01", amount: 900, costMinor: 35000, supplierId: suppliers[0].id },
      { date: "2026-01-15", amount: 150, costMinor: 6250, supplierId: suppliers[1].id },
    ]);
  });

  test("stores a percentage as a reading of the hopper's capacity", async () => {
    const services = await openImport();
    await selectOption("Readings");
    await importCsv(services, "Date,Level (%)\n2026-12-01,60");

    expect((await readStoredDataset(services)).readings).toMatchObject([{ level: 90 }]);
  });

  test("twice in one frame stores each row once", async () => {
    const services = await openImport();
    await previewCsv(services, DELIVERIES_CSV);
    const button = screen.getByRole("button", { name: "Import 2 entries" });
    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect((await readStoredDataset(services)).deliveries).toHaveLength(2);
  });

  test("shows progress while the write is pending", async () => {
    const services = await openImport();
    await previewCsv(services, DELIVERIES_CSV);
    jest.spyOn(services.keyValueStorage, "multiSet").mockReturnValue(new Promise(() => {}));
    await pressButton("Import 2 entries");

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 });
  });

  test("shows a failed write and stores nothing", async () => {
    const services = await openImport();
    services.keyValueStorage.failAfterWrites(4);
    await importCsv(services, DELIVERIES_CSV);

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(listRecords(await readStoredDataset(services))).toMatchObject([{ type: "settings" }]);
  });
});

describe("storage", () => {
  test("is unchanged by default", async () => {
    await importCsv(await openImport(), DELIVERIES_CSV);
    await openDashboard();

    expect(getFigure("Storage")).toHaveTextContent(/1,000 kg/);
  });

  test("after the import is previewed when the switch is on", async () => {
    await previewCsv(await openImport(), DELIVERIES_CSV);
    await toggleSwitch("Let the import change it");

    expect(getAccessibleGroup("After the import")).toHaveTextContent(/2,050 kg/);
  });

  test("includes the deliveries when the switch is on", async () => {
    await previewCsv(await openImport(), DELIVERIES_CSV);
    await toggleSwitch("Let the import change it");
    await confirmImport();
    await openDashboard();

    expect(getFigure("Storage")).toHaveTextContent(/2,050 kg/);
  });

  test("above the limit of a count is refused with the reason", async () => {
    const dataset = buildDataset([buildDelivery(0, 100_000)]);
    await previewCsv(await openImport({ dataset }), DELIVERIES_CSV);

    expect(screen.getByText(/storage is too large to keep/)).toBeOnTheScreen();
  });

  test("includes a refill that was synced while the preview was open", async () => {
    const { owner, member } = await createSharedHousehold();
    await previewCsv(await openImport({ services: owner.services }), DELIVERIES_CSV);
    await member.logRefill(30);
    await member.syncNow();
    await waitForPoll();
    await confirmImport();
    await openDashboard();

    expect(getFigure("Storage")).toHaveTextContent(/970 kg/);
  });
});

describe("duplicates", () => {
  test("a second import of a file has nothing to confirm", async () => {
    const services = await openImport();
    await importCsv(services, DELIVERIES_CSV);
    await pressButton("Import more");
    await previewCsv(services, DELIVERIES_CSV);

    expect(getAccessibleGroup("Already here")).toHaveTextContent(/2$/);
    expect(screen.queryByRole("button", { name: /^Import \d/ })).toBeNull();
  });

  test("two identical rows of one file are two entries", async () => {
    await importCsv(await openImport(), "Date,kg\n2026-12-01,30\n2026-12-01,30");

    expect(screen.getByText("2 entries imported")).toBeOnTheScreen();
  });
});

describe("Undo import", () => {
  test("deletes every record of the import", async () => {
    const services = await openImport();
    await importCsv(services, DELIVERIES_CSV);
    await pressAndWait("Undo import");

    const records = listRecords(await readStoredDataset(services));
    expect(excludeDeleted(records)).toMatchObject([{ type: "settings" }]);
  });

  test("shows a failed write", async () => {
    const services = await openImport();
    await importCsv(services, DELIVERIES_CSV);
    services.keyValueStorage.failWrites();
    await pressAndWait("Undo import");

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });

  test("by an offline member who imports again creates each supplier once", async () => {
    const { owner, member } = await createSharedHousehold();
    const services = await openImport({ services: member.services });
    await importCsv(services, DELIVERIES_CSV);
    await waitForPoll();
    await runAndSettle(() => services.network.setOnline(false));
    await pressAndWait("Undo import");
    await pressButton("Import more");
    await importCsv(services, DELIVERIES_CSV);
    await runAndSettle(() => services.network.setOnline(true));
    await owner.syncNow();

    const { deliveries, suppliers } = owner.getState().dataset;
    expect(excludeDeleted(suppliers)).toHaveLength(2);
    expect(deliveries.map(({ deleted }) => deleted).sort()).toEqual([false, false, true, true]);
  });
});

describe("the hardware back button", () => {
  beforeEach(() => {
    jest.spyOn(BackHandler, "addEventListener");
  });
  afterEach(() => BackHandler.addEventListener.mockRestore());

  function pressHardwareBack() {
    const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
    return runAndSettle(handleBackPress);
  }

  test.each([
    [1, "Check the columns"],
    [2, "What’s in your file?"],
    [3, "Your data"],
  ])("pressed %i times on the preview shows %s", async (pressCount, expectedHeading) => {
    await previewCsv(await openImport(), DELIVERIES_CSV);
    for (let index = 0; index < pressCount; index += 1) await pressHardwareBack();

    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });

  test("is ignored while the import is being written", async () => {
    const services = await openImport();
    await previewCsv(services, DELIVERIES_CSV);
    jest.spyOn(services.keyValueStorage, "multiSet").mockReturnValue(new Promise(() => {}));
    await pressButton("Import 2 entries");
    await pressHardwareBack();

    expect(screen.getByText("Does this look right?")).toBeOnTheScreen();
  });
});
