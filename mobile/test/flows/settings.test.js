import {
  buildDataset,
  buildDelivery,
  buildReading,
  buildSupplier,
} from "@hopperwise/core/test/builders.js";
import { fireEvent, screen } from "@testing-library/react-native";
import { darkTheme } from "../../src/constants/theme/index.js";
import { findScheduledNotification, getFigure } from "../queries.js";
import { readStoredDataset, renderApp, runAndSettle } from "../renderApp.jsx";
import {
  answerDialog,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
  typeText,
} from "../userActions.js";

async function openSetting(rowTitle, records = [buildReading(0, 140)]) {
  const app = await renderApp({ dataset: buildDataset(records) });
  await openTab("Settings");
  await pressButton(rowTitle);
  return app;
}

async function saveAndOpenDashboard() {
  await pressButton("Save");
  await openTab("Dashboard");
}

describe("Settings", () => {
  test("switching to pounds converts the displayed amounts", async () => {
    await openSetting("Units");
    await selectOption("Pounds");
    await saveAndOpenDashboard();

    expect(getFigure("Storage")).toHaveTextContent(/2,205 lb/);
  });

  test("switching to pounds rewrites no stored amount", async () => {
    const { services } = await openSetting("Units");
    await selectOption("Pounds");
    await pressButton("Save");

    const { settings } = await readStoredDataset(services);
    expect(settings).toMatchObject({
      unit: "lb",
      bagSize: 15,
      hopperCapacity: 150,
      startingInventoryKg: 1000,
    });
  });

  test("a new bag size changes the bag count in storage", async () => {
    await openSetting("Bag size");
    await selectOption("10 kg");
    await saveAndOpenDashboard();

    expect(getFigure("Storage")).toHaveTextContent(/100 bags/);
  });

  test("lowering the capacity clamps the level", async () => {
    await openSetting("Hopper capacity");
    await typeText("It holds", "100");
    await saveAndOpenDashboard();

    expect(getFigure("In the hopper")).toHaveTextContent(/100 of 100 kg/);
  });

  test("the starting stock changes storage", async () => {
    await openSetting("Starting stock");
    await typeText("Pellets in storage", "450");
    await saveAndOpenDashboard();

    expect(getFigure("Storage")).toHaveTextContent(/450 kg/);
  });

  test("the season start is stored", async () => {
    const { services } = await openSetting("Season start");
    await selectOption("July");
    await pressButton("Save");

    expect((await readStoredDataset(services)).settings.seasonStartMonth).toBe(7);
  });

  test("a new alert time reschedules the notifications", async () => {
    const { services } = await openSetting("Alert time");
    await runAndSettle(() =>
      fireEvent(screen.getByTestId("dateTimePicker"), "change", new Date(2027, 0, 4, 18, 30)),
    );
    await pressButton("Save");

    expect(findScheduledNotification(services, "levelCheck").fireAt).toEqual(
      new Date(2027, 0, 11, 18, 30),
    );
  });

  test("an Order now threshold that is not below Order soon is refused", async () => {
    await openSetting("When to warn me");
    await typeText("Order now", "21");
    await pressButton("Save");

    expect(screen.getByText("“Order now” needs fewer days than “Order soon”.")).toBeOnTheScreen();
  });

  test("the dark appearance survives a restart", async () => {
    const { services, unmount } = await openSetting("Appearance");
    await selectOption("Dark");
    unmount();
    await renderApp({ services });

    expect(screen.getByRole("heading", { name: "Dashboard" })).toHaveStyle({
      color: darkTheme.colors.onSurface,
    });
  });
});

describe("Suppliers", () => {
  const supplier = buildSupplier("Valley Pellets");
  const delivery = buildDelivery(-1, 975, { supplierId: supplier.id });

  test("an unused supplier can be deleted", async () => {
    const { services } = await openSetting("Suppliers", [supplier]);
    await pressButton("Valley Pellets");
    await pressButton("Delete");
    await answerDialog(services, "Delete");

    expect(screen.getByText("No suppliers yet")).toBeOnTheScreen();
  });

  test("deleting a supplier that a delivery uses offers Archive instead", async () => {
    const { services } = await openSetting("Suppliers", [supplier, delivery]);
    await pressButton("Valley Pellets");
    await pressButton("Delete");
    await answerDialog(services, "Archive");

    expect((await readStoredDataset(services)).suppliers[0]).toMatchObject({
      archived: true,
      deleted: false,
    });
  });

  test("an archived supplier can be unarchived", async () => {
    const { services } = await openSetting("Suppliers", [{ ...supplier, archived: true }]);
    await pressButton("Valley Pellets");
    await toggleSwitch("Archived");
    await pressButton("Save");

    expect((await readStoredDataset(services)).suppliers[0].archived).toBe(false);
  });

  test("an archived supplier is not offered for a delivery", async () => {
    await renderApp({ dataset: buildDataset([{ ...supplier, archived: true }]) });
    await pressButton("Log delivery");

    expect(screen.queryByText("Valley Pellets")).not.toBeOnTheScreen();
  });

  test("a duplicate name is refused at the field", async () => {
    await openSetting("Suppliers", [supplier]);
    await pressButton("Add supplier");
    await typeText("Name", "VALLEY  pellets");
    await pressButton("Save");

    expect(screen.getByText("You already have a supplier with this name.")).toBeOnTheScreen();
  });
});
