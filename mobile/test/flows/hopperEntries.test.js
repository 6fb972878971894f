import {
  buildDataset,
  buildReading,
  buildRefill,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { getFigure } from "../queries.js";
import { readStoredDataset, renderApp, runAndSettle } from "../renderApp.jsx";
import {
  answerDialog,
  pickDate,
  pressButton,
  selectSegment,
  toggleSwitch,
  typeText,
} from "../userActions.js";

async function openSheet(buttonName, { records = [buildReading(0, 60)], ...settings } = {}) {
  const { services } = await renderApp({ dataset: buildDataset(records, settings) });
  await pressButton(buttonName);
  return services;
}

describe("Refill hopper", () => {
  test("2 bags move 30 kg from storage to the hopper", async () => {
    await openSheet("Refill hopper", { startingInventoryKg: 100 });
    await pressButton("More");
    await pressButton("Save refill");

    expect(getFigure("Storage")).toHaveTextContent(/Storage70 kg/);
    expect(getFigure("In the hopper")).toHaveTextContent(/90 of 150 kg/);
  });

  test("a delivery saved from the blocked sheet shows Undo above that sheet", async () => {
    await openSheet("Refill hopper", { startingInventoryKg: 10 });
    await pressButton("Log delivery");
    await pressButton("More");
    await pressButton("Save delivery");

    const topLayer =
      Platform.OS === "ios" ? within(screen.UNSAFE_getByType(FullWindowOverlay)) : screen;
    expect(topLayer.getByText("Undo")).toBeOnTheScreen();
  });

  test("a refill larger than storage is blocked with a message", async () => {
    const services = await openSheet("Refill hopper", { startingInventoryKg: 10 });
    await pressButton("Save refill");

    expect(screen.getByText("You only have 10 kg in storage.")).toBeOnTheScreen();
    expect((await readStoredDataset(services)).refills).toEqual([]);
  });

  test("a blocked refill can be saved after the offered storage count", async () => {
    const services = await openSheet("Refill hopper", { startingInventoryKg: 0 });
    await pressButton("Save refill");
    await pressButton("Count storage");
    await typeText("Pellets in storage", "10");
    await pressButton("Save count");
    await runAndSettle(() => services.clock.advance(1000));
    await pressButton("Save refill");

    expect(getFigure("Storage")).toHaveTextContent(/9 bags/);
  });

  test("two taps repeat the previous refill", async () => {
    const services = await openSheet("Refill hopper", {
      records: [buildRefill(-3, 45), buildReading(0, 60)],
    });
    await pressButton("Save refill");

    const { refills } = await readStoredDataset(services);
    expect(refills.map(({ amount }) => amount)).toEqual([45, 45]);
  });

  test("a decimal comma is accepted", async () => {
    const services = await openSheet("Refill hopper");
    await typeText("Amount", "1,5");
    await pressButton("Save refill");

    expect((await readStoredDataset(services)).refills[0].amount).toBe(22.5);
  });

  test("an amount that does not fit shows the overflow warning", async () => {
    await openSheet("Refill hopper");
    await typeText("Amount", "7");

    expect(screen.getByText(/about 15 kg more than fits/)).toBeOnTheScreen();
  });

  test("an amount that exactly fills the hopper shows no warning", async () => {
    await openSheet("Refill hopper", { records: [buildReading(0, 15)], hopperCapacity: 39 });
    await typeText("Amount", "1.6");

    expect(screen.getByText("38% → 100%")).toBeOnTheScreen();
    expect(screen.queryByText("This may overflow")).not.toBeOnTheScreen();
  });

  test("Filled to the top sets the level to the capacity", async () => {
    await openSheet("Refill hopper");
    await toggleSwitch("Filled to the top");
    await pressButton("Save refill");

    expect(getFigure("In the hopper")).toHaveTextContent(/150 of 150 kg/);
  });

  test("a future time is refused at its field", async () => {
    await openSheet("Refill hopper");
    await pickDate("When", getDayInstant(1));
    await pressButton("Save refill");

    expect(screen.getByText("This can’t be in the future.")).toBeOnTheScreen();
  });

  test("a second tap on Save creates no second record", async () => {
    const services = await openSheet("Refill hopper");
    const saveButton = screen.getByRole("button", { name: "Save refill" });
    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect((await readStoredDataset(services)).refills).toHaveLength(1);
  });

  test("a failed write shows an error and keeps the typed amount", async () => {
    const services = await openSheet("Refill hopper");
    await typeText("Amount", "3");
    services.keyValueStorage.failWrites();
    await pressButton("Save refill");

    expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("3");
  });

  test("Undo removes the saved refill", async () => {
    await openSheet("Refill hopper");
    await pressButton("Save refill");
    await pressButton("Undo");

    expect(getFigure("Storage")).toHaveTextContent(/1,000 kg/);
  });

  test("Keep editing leaves a changed form open", async () => {
    const services = await openSheet("Refill hopper");
    await typeText("Amount", "3");
    await pressButton("Close");
    await answerDialog(services, "Keep editing");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("3");
  });

  test("Discard closes a changed form", async () => {
    const services = await openSheet("Refill hopper");
    await typeText("Amount", "3");
    await pressButton("Close");
    await answerDialog(services, "Discard");

    expect(screen.queryByText("Save refill")).not.toBeOnTheScreen();
  });
});

describe("Record level", () => {
  test("the slider sets the level", async () => {
    await openSheet("Record level", { records: [buildReading(-1, 60)] });
    await runAndSettle(() =>
      fireEvent(screen.getByLabelText("Hopper level slider"), "valueChange", 30),
    );
    await pressButton("Save level");

    expect(getFigure("In the hopper")).toHaveTextContent(/45 of 150 kg/);
  });

  test("a level of 0 is accepted", async () => {
    await openSheet("Record level", { records: [buildReading(-1, 60)] });
    await typeText("Hopper level", "0");
    await pressButton("Save level");

    expect(getFigure("In the hopper")).toHaveTextContent(/%0 of 150 kg/);
  });

  test("a level above the capacity is refused", async () => {
    await openSheet("Record level");
    await selectSegment("kg");
    await typeText("Hopper level", "151");
    await pressButton("Save level");

    expect(screen.getByText("Your hopper only holds 150 kg.")).toBeOnTheScreen();
  });

  test("the capacity as displayed in pounds is stored as a full hopper", async () => {
    const services = await openSheet("Record level", { records: [], unit: "lb" });
    await selectSegment("lb");
    await typeText("Hopper level", "330.7");
    await pressButton("Save level");

    expect((await readStoredDataset(services)).readings[0].level).toBe(150);
  });
});
