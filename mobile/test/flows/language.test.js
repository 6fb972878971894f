import { buildDataset, buildReading } from "@hopperwise/core/test/builders.js";
import { createFakeServices } from "@hopperwise/dev/fakes/createFakeServices.js";
import { screen, within } from "@testing-library/react-native";
import { TRANSLATIONS } from "../../src/constants/locales/index.js";
import { getAccessibleGroup, pressAndWait } from "../dataActions.js";
import { findScheduledNotification, getFigure } from "../queries.js";
import { readStoredDataset, renderApp, runAndSettle } from "../renderApp.jsx";
import { openTab, pressButton, selectOption, selectSegment, typeText } from "../userActions.js";

/** A boiler that burns 10 kg per day, with 100 kg in the hopper now. */
const READINGS = [buildReading(-5, 150), buildReading(0, 100)];

function setDeviceLocale(services, languageTag) {
  const [languageCode, regionCode] = languageTag.split("-");
  services.deviceLocale.setLocale({ languageTag, languageCode, regionCode });
}

function renderWithDeviceLocale(languageTag, records = READINGS) {
  const services = createFakeServices();
  setDeviceLocale(services, languageTag);
  return renderApp({ services, dataset: buildDataset(records) });
}

/** Starts the app in English and selects `languageName` on the language screen. */
async function selectLanguage(languageName) {
  const app = await renderWithDeviceLocale("en-GB");
  await openTab("Settings");
  await pressButton("Language");
  await selectOption(languageName);
  return app;
}

describe("the language screen", () => {
  test("switches the text at once", async () => {
    await selectLanguage("Français");

    expect(screen.getByRole("radio", { name: "Système" })).toBeOnTheScreen();
  });

  test("keeps the language after a restart", async () => {
    const { services, unmount } = await selectLanguage("Deutsch");
    unmount();
    await renderApp({ services });

    expect(getFigure("Im Behälter")).toHaveTextContent(/Noch 10 Tage/);
  });

  test("reschedules notifications in the new language", async () => {
    const { services } = await selectLanguage("Deutsch");

    expect(findScheduledNotification(services, "hopperSoon")).toMatchObject({
      title: "Bald nachfüllen",
      body: expect.stringMatching(/^Die Pellets im Behälter reichen noch etwa \d Tage\.$/),
    });
  });

  test("sets the language of the sign-in request", async () => {
    const { services, unmount } = await selectLanguage("Français");
    unmount();
    await renderApp({ services });
    await openTab(TRANSLATIONS.fr.tabs.Settings);
    await pressButton("Foyer");
    await pressButton(/Se connecter/);
    await typeText("Adresse e-mail", "upstairs@example.com");
    await pressButton("Envoyer le code");

    expect(services.api.calls[0].args).toEqual([{ email: "upstairs@example.com", language: "fr" }]);
  });
});

describe("the phone's language", () => {
  test.each([
    ["de-AT", "Im Behälter"],
    ["fr-BE", "Dans la trémie"],
    ["it-IT", "In the hopper"],
  ])("%s shows %j by default", async (languageTag, expectedLabel) => {
    await renderWithDeviceLocale(languageTag);

    expect(getFigure(expectedLabel)).toBeOnTheScreen();
  });

  test("applies when the app returns to the foreground", async () => {
    const { services } = await renderWithDeviceLocale("en-GB");
    await runAndSettle(() => services.appState.setActive(false));
    setDeviceLocale(services, "de-DE");
    await runAndSettle(() => services.appState.setActive(true));

    expect(getFigure("Im Behälter")).toBeOnTheScreen();
  });
});

test.each([
  ["1.000", 1000],
  ["12,5", 12.5],
])("%j typed in German is stored as %d kg", async (text, expectedKg) => {
  const { services } = await renderWithDeviceLocale("de-DE");
  await pressButton("Lager zählen");
  await selectSegment("kg");
  await typeText("Pellets im Lager", text);
  await pressButton("Zählung speichern");

  const { storageCounts } = await readStoredDataset(services);
  expect(storageCounts).toMatchObject([{ amountKg: expectedKg }]);
});

describe.each(["en-GB", "de-DE", "fr-FR"])("the import's example table in %s", (languageTag) => {
  const messages = TRANSLATIONS[languageTag.split("-")[0]];

  /** Returns the displayed row that contains `cellText` as a CSV line. */
  function readExampleRow(cellText) {
    const cells = within(getAccessibleGroup(cellText)).getAllByText(/./);
    return cells.map((cell) => cell.props.children).join(";");
  }

  /** Imports the displayed header and the rows that contain `cellTexts`. Returns the dataset. */
  async function importExample(recordType, cellTexts) {
    const { services } = await renderWithDeviceLocale(languageTag, []);
    await openTab(messages.tabs.Settings);
    await pressButton(messages.data.import.title);
    await selectOption(messages.history[recordType].tab);

    const text = [messages.import.fields.date, ...cellTexts].map(readExampleRow).join("\n");
    services.documentPicker.setNextFile({ name: "example.csv", text });
    await pressAndWait(messages.data.chooseFile);
    await pressAndWait(messages.common.next);
    await pressAndWait(messages.import.preview.confirm.other.replace("%{count}", cellTexts.length));
    return readStoredDataset(services);
  }

  test("imports as deliveries", async () => {
    const { deliveries } = await importExample("delivery", ["65", "10"]);

    expect(deliveries).toMatchObject([
      { amount: 975, costMinor: 38000 },
      { amount: 150, costMinor: 6495 },
    ]);
  });

  test("imports as refills, with their time", async () => {
    const { refills } = await importExample("refill", ["07:30", "18:00"]);

    expect(refills).toMatchObject([{ amount: 30 }, { amount: 22.5 }]);
    expect(refills.map(({ at }) => new Date(at).getHours())).toEqual([7, 18]);
  });

  test("imports as readings", async () => {
    const { readings } = await importExample("reading", ["07:30", "18:00"]);

    expect(readings).toMatchObject([{ level: 135 }, { level: 67.5 }]);
  });
});
