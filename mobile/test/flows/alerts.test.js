import { MS_PER_DAY, parseCalendarDate } from "@hopperwise/core";
import {
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  buildSupplier,
  getDayDate,
} from "@hopperwise/core/test/builders.js";
import { createFakeServices } from "@hopperwise/dev/fakes/createFakeServices.js";
import { screen } from "@testing-library/react-native";
import { SCHEDULED_ALERTS_KEY } from "../../src/alerts/alertScheduler.js";
import { runBackgroundRefresh } from "../../src/runtime/backgroundRefresh.js";
import { findScheduledNotification } from "../queries.js";
import { readStoredDataset, renderApp, runAndSettle } from "../renderApp.jsx";
import { answerDialog, openTab, pressButton, selectSegment, typeText } from "../userActions.js";

/** A boiler that burns 10 kg per day, with `levelKg` in the hopper now. */
function buildBurningDataset(levelKg, settings, records = []) {
  return buildDataset(
    [buildReading(-5, levelKg + 50), buildReading(0, levelKg), ...records],
    settings,
  );
}

const getAlertTime = (dayIndex) => parseCalendarDate(getDayDate(dayIndex), 8, 0);

async function renderWithPermission(permission) {
  const services = createFakeServices();
  services.notifier.setPermission(permission);
  await renderApp({ services, dataset: buildBurningDataset(100) });
  return services;
}

describe("scheduling", () => {
  test("saving a threshold that is already reached shows Order soon and schedules it", async () => {
    const dataset = buildBurningDataset(100, { startingInventoryKg: 100, orderSoonDays: 14 });
    const { services } = await renderApp({ dataset });
    await openTab("Settings");
    await pressButton("When to warn me");
    await typeText("Order soon", "21");
    await pressButton("Save");
    await openTab("Dashboard");

    expect(screen.getByRole("button", { name: "Order soon" })).toHaveTextContent(
      /20 days of pellets left/,
    );
    expect(findScheduledNotification(services, "orderSoon").fireAt).toEqual(getAlertTime(1));
  });

  test("a hopper alert projected for tomorrow is delivered while the app is closed", async () => {
    const { services, unmount } = await renderApp({ dataset: buildBurningDataset(40) });
    unmount();
    services.clock.setNow(getAlertTime(1));

    expect(services.notifier.getDeliveredNotifications()).toMatchObject([
      { title: "Refill soon", body: "Your hopper has about 3 days left." },
    ]);
  });

  test("a refill moves the hopper alert later", async () => {
    const { services } = await renderApp({ dataset: buildBurningDataset(40) });
    await pressButton("Refill hopper");
    await typeText("Amount", "2");
    await pressButton("Save refill");

    expect(findScheduledNotification(services, "hopperSoon").fireAt).toEqual(getAlertTime(4));
  });

  test("the background task schedules an alert that has entered the 60-day horizon", async () => {
    const { services, unmount } = await renderApp({ dataset: buildBurningDataset(100) });
    unmount();
    expect(findScheduledNotification(services, "orderSoon")).toBeUndefined();

    services.clock.advance(40 * MS_PER_DAY);
    await runBackgroundRefresh({ ...services });
    expect(findScheduledNotification(services, "orderSoon")).toBeDefined();
  });

  test("a request during a slow run schedules no notification twice", async () => {
    const { services } = await renderApp({ dataset: buildBurningDataset(100) });
    const { notifier, appState } = services;
    const listKeys = () => notifier.getScheduledNotifications().map(({ key }) => key);
    const expectedKeys = listKeys();
    const { schedule } = notifier;
    notifier.schedule = (...parameters) =>
      new Promise((resolve) => setTimeout(() => resolve(schedule(...parameters)), 100));

    await runAndSettle(() => appState.setActive(true));
    await runAndSettle(() => appState.setActive(true), 2000);
    expect(listKeys()).toEqual(expectedKeys);
  });

  test("each pending notification is stored as a ScheduledAlert", async () => {
    const { services } = await renderApp({ dataset: buildBurningDataset(40) });
    const [storedAlert] = JSON.parse(await services.keyValueStorage.getItem(SCHEDULED_ALERTS_KEY));

    const { osId } = findScheduledNotification(services, "hopperSoon");
    expect(storedAlert).toMatchObject({
      key: "hopperSoon",
      kind: "hopperSoon",
      fireAt: getAlertTime(1).toISOString(),
      osId,
    });
  });

  test("Settings lists the next alerts", async () => {
    await renderApp({ dataset: buildBurningDataset(40) });
    await openTab("Settings");
    await pressButton("Notifications");

    expect(screen.getByText("Tomorrow, 08:00")).toBeOnTheScreen();
  });

  test("a scheduling failure is shown on the Dashboard", async () => {
    const services = createFakeServices();
    jest.spyOn(services.notifier, "schedule").mockRejectedValue(new Error("Simulated failure"));
    await renderApp({ services, dataset: buildBurningDataset(100) });

    expect(screen.getByText("Alerts may be out of date")).toBeOnTheScreen();
  });
});

describe("resolving an alert", () => {
  test.each([
    ["hopperNow", "Save refill"],
    ["levelCheck", "Save level"],
    ["service:reminder-1:7", "No reminders yet"],
  ])(
    "tapping the %s notification from a cold start opens its screen",
    async (key, expectedText) => {
      const services = createFakeServices();
      services.notifier.tapNotification(key);
      await renderApp({ services, dataset: buildBurningDataset(100) });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test("tapping a refill notification replaces the edit form of an earlier refill", async () => {
    const { services } = await renderApp({
      dataset: buildBurningDataset(100, {}, [buildRefill(-2, 30)]),
    });
    await openTab("History");
    await selectSegment("Refills");
    await pressButton(/2 bags/);
    await runAndSettle(() => services.notifier.tapNotification("hopperNow"));
    await pressButton("Save refill");

    expect((await readStoredDataset(services)).refills).toHaveLength(2);
  });

  test("tapping a notification asks before it discards typed input", async () => {
    const { services } = await renderApp({ dataset: buildBurningDataset(100) });
    await pressButton("Refill hopper");
    await typeText("Amount", "3");
    await runAndSettle(() => services.notifier.tapNotification("orderSoon"));
    await answerDialog(services, "Keep editing");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("3");
  });

  test("the notification for an empty hopper gives no percentage", async () => {
    const { services } = await renderApp({ dataset: buildBurningDataset(0) });

    expect(findScheduledNotification(services, "hopperNow").body).toBe("Your hopper may be empty.");
  });

  test("Order now is shown above Refill soon", async () => {
    await renderApp({ dataset: buildBurningDataset(20, { startingInventoryKg: 30 }) });

    const [firstTitle] = screen.getAllByText(/^(Order now|Refill soon)$/);
    expect(firstTitle).toHaveTextContent("Order now");
  });

  test("the order banner says when it assumes unlogged refills", async () => {
    const { services } = await renderApp({
      dataset: buildBurningDataset(100, { startingInventoryKg: 300 }),
    });
    await runAndSettle(() => services.clock.advance(21 * MS_PER_DAY));

    expect(screen.getByText("19 days left, if you’ve kept refilling")).toBeOnTheScreen();
  });

  test("the order banner calls the last supplier", async () => {
    const supplier = buildSupplier("Valley Pellets", {
      phone: "+44 (0)1632 960123, ask for sales",
    });
    const records = [supplier, buildDelivery(-9, 90, { supplierId: supplier.id })];
    const { services } = await renderApp({
      dataset: buildBurningDataset(100, { startingInventoryKg: 0 }, records),
    });
    const openUrl = jest.spyOn(services.links, "openUrl");
    await pressButton("Order soon");

    expect(openUrl).toHaveBeenCalledWith("tel:+441632960123");
  });
});

describe("permission", () => {
  test("the denied banner opens the system settings", async () => {
    const services = await renderWithPermission("denied");
    const openSystemSettings = jest.spyOn(services.links, "openSystemSettings");
    await pressButton("Notifications are off");

    expect(openSystemSettings).toHaveBeenCalled();
  });

  test("the denied banner clears on return from the system settings", async () => {
    const services = await renderWithPermission("denied");
    services.notifier.setPermission("granted");
    await runAndSettle(() => services.appState.setActive(true));

    expect(screen.queryByText("Notifications are off")).not.toBeOnTheScreen();
  });

  test("a device that skipped setup asks from the Dashboard and then schedules", async () => {
    const services = await renderWithPermission("undetermined");
    await pressButton("Get warned in time");

    expect(findScheduledNotification(services, "hopperSoon")).toBeDefined();
  });
});
