import {
  buildBoilerPause,
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  buildStorageCount,
  buildSupplier,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { screen } from "@testing-library/react-native";
import { getFigure } from "../queries.js";
import { readStoredDataset, renderApp } from "../renderApp.jsx";
import {
  answerDialog,
  openTab,
  pickDate,
  pressButton,
  selectOption,
  selectSegment,
  typeText,
} from "../userActions.js";

async function openHistory(tabName, records, settings) {
  const { services } = await renderApp({ dataset: buildDataset(records, settings) });
  await openTab("History");
  await selectSegment(tabName);
  return services;
}

async function enterDelivery({ records = [], cost = "380.00" } = {}) {
  const { services } = await renderApp({ dataset: buildDataset(records) });
  await pressButton("Log delivery");
  await selectSegment("kg");
  await typeText("Quantity", "975");
  await typeText("Total cost", cost);
  return services;
}

describe("a delivery from a new supplier", () => {
  beforeEach(async () => {
    await enterDelivery();
    await typeText("Supplier (optional)", "Valley Pellets");
    await pressButton("Save delivery");
  });

  test("adds its quantity to storage", () => {
    expect(getFigure("Storage")).toHaveTextContent(/1,975 kg/);
  });

  test("shows its cost in History", async () => {
    await openTab("History");
    expect(screen.getByRole("button", { name: /Valley Pellets/ })).toHaveTextContent(/€380\.00/);
  });

  test("lists the supplier", async () => {
    await openTab("Settings");
    await pressButton("Suppliers");
    expect(screen.getByRole("button", { name: "Valley Pellets" })).toHaveTextContent(/€390 \/ t/);
  });
});

describe("Log delivery", () => {
  test("a name in another letter case reuses the supplier", async () => {
    const supplier = buildSupplier("Valley Pellets");
    const services = await enterDelivery({ records: [supplier] });
    await typeText("Supplier (optional)", " valley pellets");
    await pressButton("Save delivery");

    expect((await readStoredDataset(services)).deliveries[0].supplierId).toBe(supplier.id);
  });

  test("the unit prices update while typing", async () => {
    await enterDelivery({ cost: "390" });
    expect(screen.getByText("€400 / t · €6.00 / bag")).toBeOnTheScreen();
  });

  test("the cost is stored in the minor units of the chosen currency", async () => {
    const services = await enterDelivery({ cost: "5000" });
    await pressButton("Currency");
    await typeText("Find another currency", "yen");
    await selectOption("JPY · Yen");
    await pressButton("Save delivery");

    const { deliveries } = await readStoredDataset(services);
    expect(deliveries[0]).toMatchObject({ costMinor: 5000, currency: "JPY" });
  });

  test.each([
    ["-1", "Enter 0 or more."],
    ["abc", "Enter a number."],
    ["99999999999999", "That number is too large."],
  ])("the cost %j is refused at the field", async (cost, expectedMessage) => {
    await enterDelivery({ cost });
    await pressButton("Save delivery");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("a note over 500 characters is refused at the field", async () => {
    await enterDelivery();
    await typeText("Note (optional)", "x".repeat(501));
    await pressButton("Save delivery");
    expect(screen.getByText("Use 500 characters or fewer.")).toBeOnTheScreen();
  });
});

describe("History", () => {
  test("deleting the only delivery empties History and restores storage", async () => {
    const services = await openHistory("Deliveries", [buildDelivery(-1, 975)]);
    await pressButton(/975 kg/);
    await pressButton("Delete");
    await answerDialog(services, "Delete");
    expect(screen.getByText("No deliveries yet")).toBeOnTheScreen();

    await openTab("Dashboard");
    expect(getFigure("Storage")).toHaveTextContent(/1,000 kg/);
  });

  test("cancelling the confirmation keeps the record", async () => {
    const services = await openHistory("Deliveries", [buildDelivery(-1, 975)]);
    await pressButton(/975 kg/);
    await pressButton("Delete");
    await answerDialog(services, "Cancel");

    expect((await readStoredDataset(services)).deliveries[0].deleted).toBe(false);
  });

  test("entries are listed newest first", async () => {
    await openHistory("Refills", [buildRefill(-40, 15), buildRefill(-1, 45), buildRefill(-2, 30)]);
    const rows = screen.getAllByRole("button", { name: /kg · \d bag/ });

    [/45 kg/, /30 kg/, /15 kg/].forEach((amount, index) =>
      expect(rows[index]).toHaveTextContent(amount),
    );
  });

  test("a season's header has one total for each currency", async () => {
    await openHistory("Deliveries", [
      buildDelivery(-9, 500, { costMinor: 30000, currency: "GBP" }),
      buildDelivery(-1, 500, { costMinor: 40000 }),
    ]);
    expect(screen.getByText("1,000 kg · €400.00 · £300.00")).toBeOnTheScreen();
  });

  test("editing a past reading recomputes the burn rate", async () => {
    await openHistory("Readings", [buildReading(-5, 150), buildReading(0, 120)]);
    await pressButton("120 kg");
    await selectSegment("kg");
    await typeText("Hopper level", "100");
    await pressButton("Save level");
    await openTab("Dashboard");

    expect(getFigure("Burn rate")).toHaveTextContent(/rate10 kg/);
  });

  test("saving in pounds does not round an untouched amount", async () => {
    const services = await openHistory("Refills", [buildRefill(-1, 20)], { unit: "lb" });
    await pressButton(/44\.1 lb/);
    await selectSegment("Bags");
    await pressButton("Save refill");

    expect((await readStoredDataset(services)).refills[0].amount).toBe(20);
  });

  test("a storage count can be edited", async () => {
    const services = await openHistory("Readings", [buildStorageCount(-1, 300)]);
    await pressButton("Storage counted");
    await pressButton("Less");
    await pressButton("Save count");

    expect((await readStoredDataset(services)).storageCounts[0].amountKg).toBe(285);
  });

  test("a pause cannot end before it starts", async () => {
    await openHistory("Readings", [buildBoilerPause(-3, null)]);
    await pressButton("Boiler off");
    await pickDate("Turned on", getDayInstant(-4));
    await pressButton("Save");

    expect(screen.getByText("This must be after the boiler was turned off.")).toBeOnTheScreen();
  });
});
