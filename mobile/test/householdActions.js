import { getDayInstant } from "@hopperwise/core/test/builders.js";
import { fireEvent, screen } from "@testing-library/react-native";
import { POLL_INTERVAL_MS } from "../src/sync/syncEngine.js";
import { readStoredDataset, renderApp, runAndSettle } from "./renderApp.jsx";
import { answerDialog, pressButton, typeText } from "./userActions.js";

const SYNC_CHIP_NAME = /^(Local|Synced|Pending \d+)$/;

export function buildReadingDraft(dayIndex, level) {
  return { type: "reading", at: getDayInstant(dayIndex).toISOString(), level };
}

/** A burn rate of 6 kg a day, and a hopper that is 80% full. */
export const HOUSEHOLD_DRAFTS = [buildReadingDraft(-5, 150), buildReadingDraft(-0.001, 120)];
export const HOUSEHOLD_LEVELS = HOUSEHOLD_DRAFTS.map(({ level }) => level);

export async function readStoredLevels(services) {
  const { readings } = await readStoredDataset(services);
  return readings.map(({ level }) => level).sort((first, second) => second - first);
}

export const getSyncChip = () => screen.getByText(SYNC_CHIP_NAME);

export const waitForPoll = () => runAndSettle(undefined, POLL_INTERVAL_MS);

export const pressSyncChip = () => pressButton(SYNC_CHIP_NAME);

/** Starts the app on a device that is set up, and opens Household. */
export async function openHousehold(services) {
  const app = await renderApp({ services });
  await pressSyncChip();
  return app;
}

export async function openHouseholdFromWelcome(services) {
  await renderApp({ services });
  await pressButton("Join a household or sign in");
}

export async function requestLoginCode(email) {
  await typeText("Email address", email);
  await pressButton("Send code");
}

/** Completes the sign-in form, which must be open. */
export async function completeSignIn({ fakeServer }, email) {
  await requestLoginCode(email);
  await typeText("Sign-in code", fakeServer.getLoginCode(email));
  // The next screen starts its own query.
  await runAndSettle();
}

/** Presses the button `label`, then `confirmLabel` in its confirmation. */
export async function pressAndConfirm(services, label, confirmLabel = label) {
  await pressButton(label);
  await answerDialog(services, confirmLabel);
  await runAndSettle();
}

export async function logRefill() {
  await pressButton("Refill hopper");
  await pressButton("Save refill");
}

export const pressLink = (name) =>
  runAndSettle(() => fireEvent.press(screen.getByRole("link", { name })));
