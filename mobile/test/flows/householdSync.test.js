import { screen } from "@testing-library/react-native";
import {
  createInvitedMember,
  createSharedHousehold,
  MEMBER_EMAIL,
  rejectNextPush,
  removeMember,
} from "../../src/sync/test/devices.js";
import {
  buildReadingDraft,
  completeSignIn,
  getSyncChip,
  HOUSEHOLD_DRAFTS,
  HOUSEHOLD_LEVELS,
  logRefill,
  openHousehold,
  pressAndConfirm,
  pressSyncChip,
  readStoredLevels,
  waitForPoll,
} from "../householdActions.js";
import { findScheduledNotification, getFigure } from "../queries.js";
import { renderApp, runAndSettle } from "../renderApp.jsx";
import { openTab, pressButton, selectSegment, typeText } from "../userActions.js";

/** Starts the app of `role` in a shared household, after `prepareHousehold(participants)`. */
async function renderAppAs(role, prepareHousehold) {
  const participants = await createSharedHousehold(HOUSEHOLD_DRAFTS);
  await prepareHousehold?.(participants);
  const { services } = await renderApp({ services: participants[role].services });
  return { ...participants, services };
}

async function restartApp(services) {
  screen.unmount();
  await renderApp({ services });
}

const expirePro = ({ server }) => server.expirePro();
const revokeSessions = ({ server }) => server.revokeSessions();
const enterForeground = ({ appState }) => runAndSettle(() => appState.setActive(true));
const listRecordTypes = (server) => server.listRecords().map(({ type }) => type);

async function openReadings() {
  await openTab("History");
  await selectSegment("Readings");
}

test("an offline refill shows Pending 1, and Synced after reconnecting", async () => {
  const { server, services } = await renderAppAs("owner");
  services.network.setOnline(false);
  await logRefill();
  expect(getSyncChip()).toHaveTextContent("Pending 1");

  await runAndSettle(() => services.network.setOnline(true));
  expect(getSyncChip()).toHaveTextContent("Synced");
  expect(listRecordTypes(server)).toContain("refill");
});

test("Household shows the stored members while offline", async () => {
  await renderAppAs("member", ({ member }) => member.network.setOnline(false));
  await pressSyncChip();

  expect(screen.getByText("Can’t sync right now")).toBeOnTheScreen();
  expect(screen.getByText("downstairs")).toBeOnTheScreen();
});

test("pressing the sync status retries at once", async () => {
  const { services } = await renderAppAs("member", ({ member }) => member.api.failAll());
  await pressSyncChip();
  services.api.stopFailing();
  await pressButton("Can’t sync right now");

  expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
});

test("Household reports an entry that the server rejected", async () => {
  const { services } = await renderAppAs("member");
  rejectNextPush(services, "recordLimit");
  await logRefill();
  await pressSyncChip();

  expect(screen.getByText("1 entry couldn’t be shared")).toBeOnTheScreen();
});

test("a reading by a member who joined with the code appears on the owner's device", async () => {
  const { owner, member, code } = await createInvitedMember(HOUSEHOLD_DRAFTS);
  await openHousehold(member.services);
  await pressButton("Join with a code");
  await typeText("Invite code", code);
  await pressAndConfirm(member.services, "Join household", "Replace and join");
  await restartApp(member.services);
  await pressButton("Record level");
  await typeText("Hopper level", "40");
  await pressButton("Save level");
  await restartApp(owner.services);

  expect(getFigure("In the hopper")).toHaveTextContent(/40%/);
});

test("History names who logged each entry", async () => {
  await renderAppAs("owner", async ({ member }) => {
    await member.saveRecord(buildReadingDraft(0, 60));
    await member.syncNow();
  });
  await openReadings();

  expect(screen.getByRole("button", { name: /^60\skg/ })).toHaveTextContent(/upstairs/);
  expect(screen.getByRole("button", { name: /^150\skg/ })).toHaveTextContent(/You/);
});

test("a received refill postpones the scheduled hopper alert", async () => {
  const { member, services } = await renderAppAs("owner");
  const getAlertTimeMs = () => findScheduledNotification(services, "hopperNow").fireAt.getTime();
  const previousAlertTimeMs = getAlertTimeMs();
  await member.logRefill(30);
  await member.syncNow();
  await waitForPoll();

  expect(getAlertTimeMs()).toBeGreaterThan(previousAlertTimeMs);
});

describe("after Pro lapses", () => {
  test.each(["owner", "member"])("the %s keeps all data and the chip shows Local", async (role) => {
    const { server, services } = await renderAppAs(role);
    server.expirePro();
    await waitForPoll();

    expect(getSyncChip()).toHaveTextContent("Local");
    expect(await readStoredLevels(services)).toEqual(HOUSEHOLD_LEVELS);
  });

  test("the owner's banner leads to Renew Pro", async () => {
    await renderAppAs("owner", expirePro);
    await pressButton("Pro has ended");

    expect(screen.getByText("Renew Pro")).toBeOnTheScreen();
  });

  test("a dismissed banner stays hidden after a restart", async () => {
    const { services } = await renderAppAs("member", expirePro);
    await pressButton("Got it");
    await restartApp(services);

    expect(screen.queryByText("Sharing is paused")).toBeNull();
  });

  test("a dismissed banner returns on a second lapse", async () => {
    const { server, services } = await renderAppAs("member", expirePro);
    await pressButton("Got it");
    server.renewPro();
    await enterForeground(services);
    server.expirePro();
    await enterForeground(services);

    expect(screen.getByText("Sharing is paused")).toBeOnTheScreen();
  });

  test("a member's Check again resumes sharing only after the renewal", async () => {
    const { server } = await renderAppAs("member", expirePro);
    await pressSyncChip();
    await pressButton("Check again");
    expect(screen.getByText("Pro hasn’t been renewed yet")).toBeOnTheScreen();

    server.renewPro();
    await pressButton("Check again");
    expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
  });
});

describe("after removal", () => {
  test("the Dashboard explains it until dismissed", async () => {
    await renderAppAs("member", removeMember);
    await pressButton("No longer in the household");

    expect(screen.queryByText("No longer in the household")).toBeNull();
    expect(getSyncChip()).toHaveTextContent("Local");
  });

  test("the member continues solo with the data", async () => {
    const { services } = await renderAppAs("member", removeMember);
    await pressSyncChip();
    await pressButton("Continue on my own");

    expect(await screen.findByText("Track pellets together")).toBeOnTheScreen();
    expect(await readStoredLevels(services)).toEqual(HOUSEHOLD_LEVELS);
  });
});

describe("after the session expires", () => {
  async function signInAgain(services, email) {
    await pressButton("Sign in again");
    await pressButton("Sign in");
    await completeSignIn(services, email);
  }

  test("signing in again uploads what was logged in the meantime", async () => {
    const { server, services } = await renderAppAs("member", revokeSessions);
    await logRefill();
    await signInAgain(services, MEMBER_EMAIL);

    expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
    expect(listRecordTypes(server)).toContain("refill");
  });

  test("an account outside the household is refused with the reason", async () => {
    const { services } = await renderAppAs("member", revokeSessions);
    await signInAgain(services, "annex@example.com");

    expect(screen.getByText(/a household that this account isn’t in/)).toBeOnTheScreen();
  });

  test("choosing solo use removes the banner", async () => {
    const { services } = await renderAppAs("member", revokeSessions);
    await pressButton("Sign in again");
    await pressAndConfirm(services, "Use this phone on its own", "Use on its own");
    await restartApp(services);

    expect(screen.queryByText("Sign in again")).toBeNull();
  });
});
