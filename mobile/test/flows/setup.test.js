import { createFakeServices } from "@hopperwise/dev/fakes/createFakeServices.js";
import { screen, within } from "@testing-library/react-native";
import { readStoredDataset, renderApp } from "../renderApp.jsx";
import { pickDate, pressButton, selectOption, selectSegment, typeText } from "../userActions.js";

async function openStep(stepNumber, services = createFakeServices()) {
  await renderApp({ services });
  await pressButton("Get started");
  for (let step = 1; step < stepNumber; step += 1) await pressButton("Next");
  return services;
}

test("setup ends on a Dashboard that shows the entered fuel and collects data", async () => {
  await openStep(1);
  await selectOption("Kilograms");
  await pressButton("Next");
  await selectOption("15 kg");
  await pressButton("Next");
  await typeText("It holds", "150");
  await selectSegment("kg");
  await typeText("Hopper level", "90");
  await pressButton("Next");
  await selectSegment("kg");
  await typeText("Pellets in storage", "1,000");
  await pressButton("Finish");

  expect(screen.getByRole("button", { name: "In the hopper" })).toHaveTextContent(
    /60%.*Collecting data/,
  );
  expect(screen.getByRole("button", { name: "Total" })).toHaveTextContent(/1,090 kg/);
});

test("a phone in the United States defaults to 40 lb bags", async () => {
  const services = createFakeServices();
  services.deviceLocale.setLocale({ languageTag: "en-US", regionCode: "US" });
  await openStep(2, services);

  expect(screen.getByRole("radio", { name: "40 lb" })).toBeChecked();
});

test("a phone in New Zealand starts its season in March", async () => {
  const services = createFakeServices();
  services.deviceLocale.setLocale({ languageTag: "en-NZ", regionCode: "NZ" });
  await openStep(4, services);
  await pressButton("Finish");

  expect((await readStoredDataset(services)).settings.seasonStartMonth).toBe(3);
});

test("amounts entered in pounds are stored in kilograms", async () => {
  const services = await openStep(1);
  await selectOption("Pounds");
  for (const label of ["Next", "Next", "Next", "Finish"]) await pressButton(label);

  const { settings } = await readStoredDataset(services);
  expect(settings.bagSize).toBeCloseTo(18.1437, 4);
});

test.each([
  ["", "Enter a number."],
  ["abc", "Enter a number."],
  ["1,2,3", "Enter a number."],
  ["1e9", "Enter a number."],
  ["0", "Enter more than 0."],
  ["100001", "Enter 100,000 kg or less."],
])("the bag size %j is refused at the field", async (text, expectedMessage) => {
  await openStep(2);
  await typeText("One bag weighs", text);
  await pressButton("Next");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText("One bag weighs")).toHaveDisplayValue(text);
});

test("correcting a refused value lets setup continue", async () => {
  await openStep(2);
  await typeText("One bag weighs", "0");
  await pressButton("Next");
  await typeText("One bag weighs", "12,5");
  await pressButton("Next");

  expect(screen.getByText("Step 3 of 4")).toBeOnTheScreen();
});

test("a level above the capacity is refused", async () => {
  await openStep(3);
  await typeText("It holds", "80");
  await typeText("Hopper level", "101");
  await pressButton("Next");

  expect(screen.getByText("Your hopper only holds 80 kg.")).toBeOnTheScreen();
});

test("a field error is in a live region that has a native view", async () => {
  await openStep(3);
  await typeText("Hopper level", "101");
  await pressButton("Next");

  const liveRegions = screen.UNSAFE_getAllByProps({ "aria-live": "polite", collapsable: false });
  expect(within(liveRegions.at(-1)).getByText(/Your hopper only holds/)).toBeOnTheScreen();
});

test("raising the capacity clears the level's error", async () => {
  await openStep(3);
  await selectSegment("kg");
  await typeText("Hopper level", "120");
  await pressButton("Next");
  await typeText("It holds", "200");

  expect(screen.queryByText(/Your hopper only holds/)).toBeNull();
});

test("a percentage level follows a changed capacity", async () => {
  await openStep(3);
  await typeText("Hopper level", "25");
  await typeText("It holds", "");
  await typeText("It holds", "400");

  expect(screen.getByText("100 kg")).toBeOnTheScreen();
});

test("Back keeps the values of the step that it leaves", async () => {
  await openStep(3);
  await typeText("It holds", "220");
  await pressButton("Back");
  await pressButton("Next");

  expect(screen.getByLabelText("It holds")).toHaveDisplayValue("220");
});

test("Finish stores the chosen alert time", async () => {
  const services = await openStep(4);
  await pickDate("Alert time", new Date(2027, 0, 4, 18, 30));
  await pressButton("Finish");

  const { settings } = await readStoredDataset(services);
  expect(settings).toMatchObject({ preferredAlertHour: 18, preferredAlertMinute: 30 });
});

test("the notification prompt appears only after Finish", async () => {
  const services = await openStep(4);
  expect(services.notifier.calls).toEqual([]);

  await pressButton("Finish");
  expect(services.notifier.calls).toContainEqual({ method: "requestPermission" });
});

test("a failed write keeps the last step open with an error", async () => {
  const services = await openStep(4);
  services.keyValueStorage.failWrites();
  await pressButton("Finish");

  expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.getByText("Step 4 of 4")).toBeOnTheScreen();
});
