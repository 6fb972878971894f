import { screen } from "@testing-library/react-native";
import {
  createSignedInDevice,
  createSoloDevice,
  OWNER_EMAIL,
} from "../../src/sync/test/devices.js";
import {
  completeSignIn,
  logRefill,
  openHousehold,
  requestLoginCode,
  waitForPoll,
} from "../householdActions.js";
import { renderApp, runAndSettle } from "../renderApp.jsx";
import { pressButton, typeText } from "../userActions.js";

const MS_PER_MINUTE = 60_000;
const EXPIRED_MESSAGE = "This code has expired or was tried too often. Send a new one.";

async function openEmailScreen() {
  const { services } = await createSoloDevice();
  await openHousehold(services);
  await pressButton(/Sign in/);
  return services;
}

async function openCodeScreen() {
  const services = await openEmailScreen();
  await requestLoginCode(OWNER_EMAIL);
  return { ...services, code: services.fakeServer.getLoginCode(OWNER_EMAIL) };
}

test("solo use calls neither the server nor the store", async () => {
  const { services } = await renderApp({ scenario: "firstDay" });
  await logRefill();
  await runAndSettle(() => services.appState.setActive(true));
  await waitForPoll();

  expect([...services.api.calls, ...services.billing.calls]).toEqual([]);
});

test("the introduction calls neither the server nor the store while signed out", async () => {
  const { services } = await createSoloDevice();
  await openHousehold(services);
  await waitForPoll();

  expect(screen.getByText("Track pellets together")).toBeOnTheScreen();
  expect([...services.api.calls, ...services.billing.calls]).toEqual([]);
});

test("the emailed code signs the user in", async () => {
  const services = await openEmailScreen();
  await completeSignIn(services, ` ${OWNER_EMAIL} `);

  expect(screen.getByRole("button", { name: OWNER_EMAIL })).toBeOnTheScreen();
});

test("the code is requested in the app's language, not the phone's", async () => {
  const device = await createSoloDevice();
  device.deviceLocale.setLocale({ languageCode: "fr", languageTag: "fr-FR", regionCode: "FR" });
  await device.getState().savePreferences({ language: "en" });
  await openHousehold(device.services);
  await pressButton(/Sign in/);
  await requestLoginCode(OWNER_EMAIL);

  expect(device.api.calls[0].args).toEqual([{ email: OWNER_EMAIL, language: "en" }]);
});

test("a malformed address is refused without a request", async () => {
  const { api } = await openEmailScreen();
  await requestLoginCode("upstairs@example");

  expect(screen.getByText("Enter an address like name@example.com.")).toBeOnTheScreen();
  expect(api.calls).toEqual([]);
});

test("a failed code request keeps the typed address", async () => {
  const { api } = await openEmailScreen();
  api.failNext("requestLoginCode", "emailUnavailable");
  await requestLoginCode(OWNER_EMAIL);

  expect(screen.getByText(/The email couldn’t be sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email address")).toHaveDisplayValue(OWNER_EMAIL);
});

test("the code field asks for one-time-code autofill", async () => {
  await openCodeScreen();

  expect(screen.getByLabelText("Sign-in code")).toHaveProp("autoComplete", "one-time-code");
});

test("a code pasted with spaces is accepted", async () => {
  const { code, tokenStore } = await openCodeScreen();
  await typeText("Sign-in code", ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await tokenStore.getToken()).not.toBeNull();
});

test("an incomplete code is refused at the field", async () => {
  await openCodeScreen();
  await typeText("Sign-in code", "123");
  await pressButton("Sign in");

  expect(screen.getByText("Enter all 6 digits.")).toBeOnTheScreen();
});

test("a wrong code shows an error and stays in the field", async () => {
  await openCodeScreen();
  await typeText("Sign-in code", "000000");

  expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("000000");
});

test("a seventh digit does not use another attempt", async () => {
  const { api } = await openCodeScreen();
  await typeText("Sign-in code", "000000");
  await typeText("Sign-in code", "0000001");

  expect(api.calls.filter(({ method }) => method === "verifyLoginCode")).toHaveLength(1);
});

test("a code older than 10 minutes is reported as expired", async () => {
  const { clock, code } = await openCodeScreen();
  await runAndSettle(() => clock.advance(11 * MS_PER_MINUTE));
  await typeText("Sign-in code", code);

  expect(screen.getByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
});

test("the right code is refused after 5 wrong attempts", async () => {
  const { code } = await openCodeScreen();
  for (const digit of "12345") await typeText("Sign-in code", digit.repeat(6));
  await typeText("Sign-in code", code);

  expect(screen.getByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
});

test("resending issues a new code and empties the field", async () => {
  const { code, fakeServer } = await openCodeScreen();
  await typeText("Sign-in code", "000000");
  await pressButton("Send a new code");

  expect(fakeServer.getLoginCode(OWNER_EMAIL)).not.toBe(code);
  expect(screen.getByText(/A new code is on its way/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
});

test("a rate-limited resend says how long to wait", async () => {
  const { api } = await openCodeScreen();
  api.failNext("requestLoginCode", "tooManyRequests", { retryAfterMs: 42 * MS_PER_MINUTE });
  await pressButton("Send a new code");

  expect(screen.getByText("Too many attempts. Try again in 42 minutes.")).toBeOnTheScreen();
});

test("an account that failed to load loads on Try again", async () => {
  const { api, services } = await createSignedInDevice();
  api.failNext("getAccount");
  await openHousehold(services);
  expect(screen.getByText("Your account can’t be loaded")).toBeOnTheScreen();

  await pressButton("Try again");
  expect(screen.getByText(OWNER_EMAIL)).toBeOnTheScreen();
});
