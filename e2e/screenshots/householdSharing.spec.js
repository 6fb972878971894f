import { listRecords } from "@hopperwise/core";
import {
  buildDataset,
  buildReading,
  buildRefill,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { createFakeReceipt } from "@hopperwise/dev/fakes/fakeReceipt.js";
import { openApp, pressButton, selectTab } from "../support/app.js";
import {
  callService,
  completeSignIn,
  logRefill,
  MEMBER_EMAIL,
  openHousehold,
  OWNER_EMAIL,
  waitForText,
} from "../support/household.js";
import { defineScreenshot, DENSE } from "../support/screenshots.js";

// Includes the fade in and out.
const SNACKBAR_DURATION_MS = 7000;
const EMAIL_BY_ROLE = { owner: OWNER_EMAIL, member: MEMBER_EMAIL };
const DATASET = buildDataset([
  buildReading(-10.1, 120),
  buildRefill(-8.2, 45),
  buildRefill(-2.7, 60),
  buildReading(-0.1, 105),
]);
const MEMBERS = [
  { email: MEMBER_EMAIL, displayName: "Upstairs", refillDayIndexes: [-6.15, -0.8] },
  { email: "annex@example.com", displayName: "Annex", refillDayIndexes: [-4.9] },
];

/** Signs in on the page's fake server as another phone would. */
async function createRemoteUser(page, { email, displayName }) {
  const sendRequest = (request) => callService(page, "fakeServer", "handleRequest", request);
  await sendRequest({ method: "requestLoginCode", args: [{ email }] });
  const code = await callService(page, "fakeServer", "getLoginCode", email);
  const { token, user } = await sendRequest({ method: "verifyLoginCode", args: [{ email, code }] });
  const callApi = (method, ...args) => sendRequest({ method, args, token });
  await callApi("updateAccount", { displayName });
  return { userId: user.id, callApi };
}

/** Creates a household of three with an unused invite on the page's fake server. */
async function seedHousehold(page) {
  const owner = await createRemoteUser(page, { email: OWNER_EMAIL, displayName: "Downstairs" });
  const { household } = await owner.callApi("createHousehold", { changes: listRecords(DATASET) });
  const receipt = createFakeReceipt({ userId: owner.userId, purchaseId: "purchase-1" });
  await owner.callApi("activatePro", household.id, { store: "appStore", receipt });

  for (const { refillDayIndexes, ...profile } of MEMBERS) {
    const { userId, callApi } = await createRemoteUser(page, profile);
    const { invite } = await owner.callApi("createInvite", household.id);
    await callApi("joinHousehold", invite);
    const fields = { createdBy: userId, householdId: household.id };
    const changes = refillDayIndexes.map((dayIndex) => buildRefill(dayIndex, 30, fields));
    await callApi("syncRecords", { since: null, changes });
  }
}

async function openSignInOnNewPhone(page) {
  await page.clock.install();
  await openApp(page, { now: getDayInstant(0).toISOString() });
  await seedHousehold(page);
  await pressButton(page, "Join a household or sign in");
  await pressButton(page, "Already in a household? Sign in");
}

async function waitForSnackbarToClose(page, message) {
  await waitForText(page, message);
  await page.clock.runFor(SNACKBAR_DURATION_MS);
  await page.getByText(message).waitFor({ state: "hidden" });
}

async function openDashboard(page, role) {
  await openSignInOnNewPhone(page);
  await completeSignIn(page, EMAIL_BY_ROLE[role]);
  await pressButton(page, "Get household data");
  await waitForSnackbarToClose(page, "Your household’s data is on this phone");
}

async function openMembers(page, role) {
  await openDashboard(page, role);
  await openHousehold(page);
}

async function openAccount(page, role) {
  await openMembers(page, role);
  await pressButton(page, "Account");
}

const expirePro = (page) => callService(page, "fakeServer", "expirePro");
const revokeSessions = (page) => callService(page, "fakeServer", "revokeSessions");

async function endMembership(page) {
  const { household } = await callService(page, "api", "getAccount");
  await callService(page, "api", "leaveHousehold", household.id);
}

async function logOfflineRefill(page) {
  await callService(page, "network", "setOnline", false);
  await logRefill(page);
  await waitForSnackbarToClose(page, "Refill saved");
}

defineScreenshot("household-download", async (page) => {
  await openSignInOnNewPhone(page);
  await completeSignIn(page, OWNER_EMAIL);
  await waitForText(page, "Your household is ready");
});

defineScreenshot("household-download-lapsed", async (page) => {
  await openSignInOnNewPhone(page);
  await expirePro(page);
  await completeSignIn(page, OWNER_EMAIL);
  await waitForText(page, "Pro has ended");
});

defineScreenshot("dashboard-synced", (page) => openDashboard(page, "owner"));

defineScreenshot("household-owner", (page) => openMembers(page, "owner"), DENSE);

defineScreenshot("household-member", (page) => openMembers(page, "member"));

defineScreenshot("household-invite-expired", async (page) => {
  await openMembers(page, "owner");
  await callService(page, "clock", "setNow", getDayInstant(3));
});

for (const [dashboardName, householdName, role, interruptSync] of [
  ["pending", "offline", "owner", logOfflineRefill],
  ["sign-in-again", "sign-in-again", "member", revokeSessions],
  ["lapsed-owner", "lapsed-owner", "owner", expirePro],
  ["lapsed-member", "lapsed-member", "member", expirePro],
  ["removed", "removed", "member", endMembership],
]) {
  async function openInterruptedDashboard(page) {
    await openDashboard(page, role);
    await interruptSync(page);
    await callService(page, "appState", "setActive", true);
  }

  defineScreenshot(`dashboard-${dashboardName}`, openInterruptedDashboard);

  defineScreenshot(`household-${householdName}`, async (page) => {
    await openInterruptedDashboard(page);
    await openHousehold(page);
  });
}

defineScreenshot("household-account", (page) => openAccount(page, "owner"), DENSE);

for (const [name, openScreen, role, buttonName] of [
  ["display-name", openAccount, "member", "Your name"],
  ["confirm-remove", openMembers, "owner", "Remove Upstairs"],
  ["confirm-leave", openMembers, "member", "Leave household"],
  ["confirm-sign-out", openAccount, "member", "Sign out"],
  ["confirm-stop-sharing", openAccount, "owner", "Stop sharing"],
  ["confirm-delete-account", openAccount, "owner", "Delete account"],
]) {
  defineScreenshot(`household-${name}`, async (page) => {
    await openScreen(page, role);
    await pressButton(page, buttonName);
  });
}

defineScreenshot("history-authors", async (page) => {
  await openDashboard(page, "owner");
  await selectTab(page, "History");
  await selectTab(page, "Refills");
});
