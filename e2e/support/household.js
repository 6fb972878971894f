import { pressButton, typeText } from "./app.js";

export const OWNER_EMAIL = "downstairs@example.com";
export const MEMBER_EMAIL = "upstairs@example.com";
export const BUY_LABEL = "Buy Pro and create household";

/** Calls a method or a test control of one of the preview's fake services. */
export function callService(page, serviceName, methodName, ...args) {
  return page.evaluate(
    (call) => globalThis.hopperwise[call.serviceName][call.methodName](...call.args),
    { serviceName, methodName, args },
  );
}

export const getSyncChip = (page) =>
  page.getByRole("button", { name: /^(Local|Synced|Pending \d+)$/ });

export const openHousehold = (page) => getSyncChip(page).click();

export const goBack = (page) => page.getByLabel(/back$/i).filter({ visible: true }).last().click();

export const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export async function requestLoginCode(page, email) {
  await typeText(page, "Email address", email);
  await pressButton(page, "Send code");
  await waitForText(page, "Check your email");
}

/** Completes the open sign-in form. Without `backend`, the page's fake server has the code. */
export async function completeSignIn(page, email, backend) {
  await requestLoginCode(page, email);
  const code = await (backend
    ? backend.waitForLoginCode(email)
    : callService(page, "fakeServer", "getLoginCode", email));
  await typeText(page, "Sign-in code", code);
}

/** Goes from the Dashboard through sign-in to the purchase screen. */
export async function openProScreen(page, backend) {
  await openHousehold(page);
  await pressButton(page, "Create household");
  await completeSignIn(page, OWNER_EMAIL, backend);
  await waitForText(page, "One plan for everyone");
}

/** Goes from the Dashboard to a new, synced household, and returns its invite code. */
export async function createHousehold(page, backend) {
  await openProScreen(page, backend);
  await pressButton(page, BUY_LABEL);
  await waitForText(page, "Everything is synced");
  return page.getByLabel(/^Invite code /).innerText();
}

/** Goes from Household's introduction through sign-in to the filled-in join form. */
export async function enterInviteCode(page, inviteCode, backend) {
  await pressButton(page, "Join with a code");
  await completeSignIn(page, MEMBER_EMAIL, backend);
  await typeText(page, "Invite code", inviteCode);
}

/** Goes from Welcome to the household's Dashboard. */
export async function joinFromWelcome(page, inviteCode, backend) {
  await pressButton(page, "Join a household or sign in");
  await enterInviteCode(page, inviteCode, backend);
  await pressButton(page, "Join household");
  await getSyncChip(page).waitFor();
}

export async function logRefill(page) {
  await pressButton(page, "Refill hopper");
  await pressButton(page, "Save refill");
  await waitForText(page, "Refill saved");
}
