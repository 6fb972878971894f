import { openApp, pressButton, typeText } from "../support/app.js";
import {
  BUY_LABEL,
  callService,
  enterInviteCode,
  goBack,
  openHousehold,
  openProScreen,
  OWNER_EMAIL,
  requestLoginCode,
  waitForText,
} from "../support/household.js";
import { defineScreenshot, DENSE } from "../support/screenshots.js";
import { MIDWINTER } from "../support/states.js";

const FIRST_DAY = { ...MIDWINTER, scenario: "firstDay" };
const LONG_DELAY_MS = 600_000;

async function openIntroduction(page) {
  await openApp(page, FIRST_DAY);
  await openHousehold(page);
}

async function openEmailScreen(page) {
  await openIntroduction(page);
  await pressButton(page, "Create household");
}

async function openCodeScreen(page) {
  await openEmailScreen(page);
  await requestLoginCode(page, OWNER_EMAIL);
}

async function openOffer(page) {
  await openApp(page, FIRST_DAY);
  await openProScreen(page);
  await waitForText(page, "€9.99 a year");
}

async function openJoinForm(page) {
  await openIntroduction(page);
  await enterInviteCode(page, "K7QM4XRP");
}

async function grantPurchase(page) {
  const { user } = await callService(page, "api", "getAccount");
  await callService(page, "billing", "grantPurchase", { userId: user.id });
}

defineScreenshot("household-introduction", openIntroduction, DENSE);

defineScreenshot("household-introduction-welcome", async (page) => {
  await openApp(page);
  await pressButton(page, "Join a household or sign in");
});

defineScreenshot("household-introduction-signed-in", async (page) => {
  await openOffer(page);
  await goBack(page);
});

defineScreenshot("household-account-unavailable", async (page) => {
  await openOffer(page);
  await goBack(page);
  await goBack(page);
  await callService(page, "network", "setOnline", false);
  await openHousehold(page);
});

defineScreenshot("household-email", async (page) => {
  await openEmailScreen(page);
  await typeText(page, "Email address", OWNER_EMAIL);
});

defineScreenshot("household-code", async (page) => {
  await openCodeScreen(page);
  await typeText(page, "Sign-in code", "4829");
});

defineScreenshot(
  "household-code-wrong",
  async (page) => {
    await openCodeScreen(page);
    await typeText(page, "Sign-in code", "305718");
  },
  DENSE,
);

defineScreenshot("household-code-expired", async (page) => {
  await openCodeScreen(page);
  await callService(page, "api", "failNext", "verifyLoginCode", "loginCodeExpired");
  await typeText(page, "Sign-in code", "305718");
});

defineScreenshot("household-code-resent", async (page) => {
  await openCodeScreen(page);
  await pressButton(page, "Send a new code");
});

defineScreenshot("household-code-too-many", async (page) => {
  await openCodeScreen(page);
  const options = { retryAfterMs: LONG_DELAY_MS };
  await callService(page, "api", "failNext", "requestLoginCode", "tooManyRequests", options);
  await pressButton(page, "Send a new code");
});

defineScreenshot("household-pro", openOffer, DENSE);

for (const [name, method, value] of [
  ["loading", "setDelay", LONG_DELAY_MS],
  ["unavailable", "setAvailable", false],
]) {
  defineScreenshot(`household-pro-${name}`, async (page) => {
    await openApp(page, FIRST_DAY);
    await callService(page, "billing", method, value);
    await openProScreen(page);
  });
}

for (const outcome of ["cancelled", "failed", "pending"]) {
  defineScreenshot(`household-pro-${outcome}`, async (page) => {
    await openOffer(page);
    await callService(page, "billing", "setNextOutcome", outcome);
    await pressButton(page, BUY_LABEL);
  });
}

defineScreenshot("household-pro-purchasing", async (page) => {
  await openOffer(page);
  await callService(page, "billing", "setDelay", LONG_DELAY_MS);
  await pressButton(page, BUY_LABEL);
});

defineScreenshot("household-pro-restored", async (page) => {
  await openOffer(page);
  await grantPurchase(page);
  await pressButton(page, "Restore purchase");
  await waitForText(page, "Works once");
});

defineScreenshot("household-create", async (page) => {
  await openOffer(page);
  await grantPurchase(page);
  await goBack(page);
  await pressButton(page, /^Create household/);
  await waitForText(page, "You already have Pro");
});

defineScreenshot("household-join", openJoinForm, DENSE);

defineScreenshot("household-join-confirm", async (page) => {
  await openJoinForm(page);
  await pressButton(page, "Join household");
});

defineScreenshot("household-join-invalid", async (page) => {
  await openJoinForm(page);
  await pressButton(page, "Join household");
  await pressButton(page, "Replace and join");
  await waitForText(page, "Invite not valid");
});
