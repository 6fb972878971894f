import { MS_PER_DAY } from "@hopperwise/core";
import {
  buildBoilerPause,
  buildDataset,
  buildReading,
  buildRefill,
} from "@hopperwise/core/test/builders.js";
import { screen } from "@testing-library/react-native";
import { getFigure } from "../queries.js";
import { renderApp, runAndSettle } from "../renderApp.jsx";
import { pressButton, toggleSwitch, typeText } from "../userActions.js";

const SIX_KG_PER_DAY = [buildReading(-5, 150), buildReading(0, 120)];

describe("figures", () => {
  test("150 kg and then 120 kg five days later give 6 kg per day and 20 hopper days", async () => {
    await renderApp({ dataset: buildDataset(SIX_KG_PER_DAY) });

    expect(getFigure("Burn rate")).toHaveTextContent(/rate6 kg/);
    expect(getFigure("In the hopper")).toHaveTextContent(/20 days left/);
  });

  test("the level falls as the clock advances", async () => {
    const { services } = await renderApp({ dataset: buildDataset(SIX_KG_PER_DAY) });
    await runAndSettle(() => services.clock.advance(5 * MS_PER_DAY));

    expect(getFigure("In the hopper")).toHaveTextContent(/90 of 150 kg/);
  });

  test("a burn rate of 0 reads Not burning", async () => {
    await renderApp({ dataset: buildDataset([buildReading(-5, 150), buildReading(0, 150)]) });

    expect(getFigure("In the hopper")).toHaveTextContent(/Not burning/);
  });

  test("the Dashboard renders after every reading has been deleted", async () => {
    await renderApp({ dataset: buildDataset([buildReading(0, 90, { deleted: true })]) });

    expect(screen.getByText("No level recorded")).toBeOnTheScreen();
  });

  test("pressing a figure explains it", async () => {
    await renderApp({ dataset: buildDataset(SIX_KG_PER_DAY) });
    await pressButton("Burn rate");

    expect(screen.getByText(/over the 14 days up to your last check/)).toBeOnTheScreen();
  });

  test("a storage count replaces the calculated storage", async () => {
    await renderApp({ dataset: buildDataset(SIX_KG_PER_DAY) });
    await pressButton("Count storage");
    await typeText("Pellets in storage", "300");
    await pressButton("Save count");

    expect(getFigure("Storage")).toHaveTextContent(/300 kg/);
  });

  test("adding the suggested missing refill clears the prompt", async () => {
    const readings = [buildReading(-6, 100), buildReading(-2, 60), buildReading(0, 120)];
    await renderApp({ dataset: buildDataset(readings) });
    await pressButton("Is a refill missing?");
    await typeText("Amount", "5");
    await pressButton("Save refill");

    expect(screen.queryByText("Is a refill missing?")).not.toBeOnTheScreen();
  });
});

describe("after 13 days without a logged refill", () => {
  // 20 kg per day, and then 20 kg in 13 days.
  const readings = [buildReading(-16, 150), buildReading(-13, 90), buildReading(0, 70)];

  async function saveSuggestedRefill() {
    await renderApp({ dataset: buildDataset(readings) });
    await pressButton(/about 16 bags more/);
    await pressButton("Save refill");
  }

  test("the suggested refill restores the burn rate", async () => {
    await saveSuggestedRefill();

    expect(getFigure("Burn rate")).toHaveTextContent(/rate20 kg/);
  });

  test("the suggested refill does not become the default amount", async () => {
    await saveSuggestedRefill();
    await pressButton("Refill hopper");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("1");
  });
});

test("opening a sheet hides the snackbar", async () => {
  await renderApp({ dataset: buildDataset(SIX_KG_PER_DAY) });
  await pressButton("Refill hopper");
  await pressButton("Save refill");
  await pressButton("Record level");
  await runAndSettle(undefined, 500);

  expect(screen.queryByText("Refill saved")).not.toBeOnTheScreen();
});

describe("boiler pause", () => {
  const buildPausedDataset = () =>
    buildDataset([buildReading(-9, 130), buildReading(-4, 80), buildBoilerPause(-4, null)]);
  const getPauseSwitch = () => screen.getByRole("switch", { name: "Boiler is off" });

  test("the level holds while the boiler is off", async () => {
    const { services } = await renderApp({ dataset: buildDataset(SIX_KG_PER_DAY) });
    await toggleSwitch("Boiler is off");
    await runAndSettle(() => services.clock.advance(30 * MS_PER_DAY));

    expect(getFigure("In the hopper")).toHaveTextContent(/120 of 150 kg/);
  });

  test("the switch ends a pause", async () => {
    await renderApp({ dataset: buildPausedDataset() });
    await toggleSwitch("Boiler is off");

    expect(getPauseSwitch()).not.toBeChecked();
  });

  test("a refill ends a pause", async () => {
    await renderApp({ dataset: buildPausedDataset() });
    await pressButton("Refill hopper");
    await pressButton("Save refill");

    expect(screen.getByText("Refill saved. The boiler is back on.")).toBeOnTheScreen();
    expect(getPauseSwitch()).not.toBeChecked();
  });

  test("undoing that refill restores the pause", async () => {
    await renderApp({ dataset: buildPausedDataset() });
    await pressButton("Refill hopper");
    await pressButton("Save refill");
    await pressButton("Undo");

    expect(getPauseSwitch()).toBeChecked();
  });
});

describe("stored data", () => {
  async function restartWithFailingReads() {
    const { services, unmount } = await renderApp({ dataset: buildDataset(SIX_KG_PER_DAY) });
    unmount();
    services.keyValueStorage.failReads();
    return renderApp({ services });
  }

  async function restartWithDamagedKey(dataset, keySuffix) {
    const { services, unmount } = await renderApp({ dataset });
    unmount();
    const keys = await services.keyValueStorage.getAllKeys();
    await services.keyValueStorage.setItem(
      keys.find((key) => key.endsWith(keySuffix)),
      "{damaged",
    );
    return renderApp({ services });
  }

  test("a failed read shows recovery instead of setup", async () => {
    await restartWithFailingReads();

    expect(screen.getByText("Your data can’t be opened")).toBeOnTheScreen();
    expect(screen.queryByText("Get started")).not.toBeOnTheScreen();
  });

  test("Try again opens the data once it is readable", async () => {
    const { services } = await restartWithFailingReads();
    services.keyValueStorage.stopFailing();
    await pressButton("Try again");

    expect(getFigure("In the hopper")).toHaveTextContent(/120 of 150 kg/);
  });

  test("recovery shares the raw data", async () => {
    const { services } = await restartWithDamagedKey(buildDataset(SIX_KG_PER_DAY), "settings");
    const shareFile = jest.spyOn(services.sharing, "shareFile");
    await pressButton("Save the raw data");

    expect(shareFile.mock.lastCall[0].text).toContain("{damaged");
  });

  test("an unreadable record is reported while the others load", async () => {
    const refill = buildRefill(-2, 15);
    await restartWithDamagedKey(buildDataset([...SIX_KG_PER_DAY, refill]), refill.id);

    expect(screen.getByText("1 entry can’t be read")).toBeOnTheScreen();
    expect(getFigure("In the hopper")).toHaveTextContent(/120 of 150 kg/);
  });
});
