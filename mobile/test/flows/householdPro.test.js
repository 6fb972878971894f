import { screen } from "@testing-library/react-native";
import {
  createSharedHousehold,
  createSignedInDevice,
  createSoloDevice,
  OWNER_EMAIL,
} from "../../src/sync/test/devices.js";
import {
  completeSignIn,
  getSyncChip,
  openHousehold,
  pressLink,
  waitForPoll,
} from "../householdActions.js";
import { renderApp } from "../renderApp.jsx";
import { pressButton } from "../userActions.js";

const BUY_LABEL = "Buy Pro and create household";

/** `prepareDevice(device)` runs before the app starts. */
async function openProScreen(prepareDevice) {
  const device = await createSignedInDevice();
  await prepareDevice?.(device);
  const { unmount } = await openHousehold(device.services);
  await pressButton("Create household");
  return { ...device, unmount };
}

async function grantPurchase({ api, billing }) {
  const { user } = await api.getAccount();
  billing.grantPurchase({ userId: user.id });
}

test("signing in and buying Pro uploads the data and shows an invite", async () => {
  const { services } = await createSoloDevice();
  await openHousehold(services);
  await pressButton("Create household");
  await completeSignIn(services, OWNER_EMAIL);
  await pressButton(BUY_LABEL);

  expect(await screen.findByLabelText(/^Invite code( \w){8}$/)).toBeOnTheScreen();
  expect(services.fakeServer.listRecords()).toMatchObject([{ type: "settings" }]);
});

test("the offer shows the store's price, period and renewal terms", async () => {
  const offer = { displayPrice: "CHF 4.00", periodUnit: "month", periodCount: 3 };
  await openProScreen(({ billing }) => billing.setOffer(offer));

  expect(screen.getByText("CHF 4.00 every 3 months")).toBeOnTheScreen();
  expect(screen.getByText(/Renews automatically/)).toBeOnTheScreen();
});

test("the terms and privacy links open their pages", async () => {
  const { appInfo, links } = await openProScreen();
  await pressLink("Terms of use");
  await pressLink("Privacy policy");

  expect(links.openedUrls).toEqual([appInfo.termsUrl, appInfo.privacyUrl]);
});

test("Pro cannot be bought before its price has loaded", async () => {
  await openProScreen(({ billing }) => billing.setDelay(5000));

  expect(screen.getByText("Getting the price")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: BUY_LABEL })).toBeDisabled();
});

test("an unavailable store shows its offer on Try again", async () => {
  const device = await openProScreen(({ billing }) => billing.setAvailable(false));
  expect(screen.getByText("Pro can’t be bought right now")).toBeOnTheScreen();

  device.billing.setAvailable(true);
  await pressButton("Try again");
  expect(screen.getByText("€9.99 a year")).toBeOnTheScreen();
});

test.each([
  ["cancelled", /Purchase cancelled/],
  ["failed", /The purchase didn’t go through/],
  ["pending", /waiting for approval/],
])("a %s purchase is reported and creates no household", async (outcome, expectedMessage) => {
  const { api, billing } = await openProScreen();
  billing.setNextOutcome(outcome);
  await pressButton(BUY_LABEL);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect((await api.getAccount()).household).toBeNull();
});

test("Restore creates the household from an earlier purchase", async () => {
  await grantPurchase(await openProScreen());
  await pressButton("Restore purchase");

  expect(screen.getByText("Your purchase is restored")).toBeOnTheScreen();
  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

test("Restore without an earlier purchase says that there is none", async () => {
  await openProScreen();
  await pressButton("Restore purchase");

  expect(screen.getByText(/has no Pro subscription to restore/)).toBeOnTheScreen();
});

test("a subscriber is offered Create household instead of a price", async () => {
  await openProScreen(grantPurchase);
  expect(screen.getByText("You already have Pro")).toBeOnTheScreen();

  await pressButton("Create household");
  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

test("a subscription of another account is refused with the reason", async () => {
  await openProScreen(({ billing }) => billing.grantPurchase({ userId: "another-user" }));
  await pressButton("Restore purchase");

  expect(screen.getByText(/bought it with another email address/)).toBeOnTheScreen();
});

test("a purchase interrupted before activation completes on the next start", async () => {
  const { api, billing, services, unmount } = await openProScreen();
  api.interceptNext("activatePro", () => new Promise(() => {}));
  await pressButton(BUY_LABEL);
  unmount();
  await renderApp({ services });

  expect(getSyncChip()).toHaveTextContent("Synced");
  expect(billing.calls.filter(({ method }) => method === "purchasePro")).toHaveLength(1);
});

test("a paid purchase that the server missed completes while its screen is open", async () => {
  const { api } = await openProScreen();
  api.interceptNext("activatePro", (sendToServer) => {
    api.failAll();
    return sendToServer();
  });
  await pressButton(BUY_LABEL);
  expect(screen.getByText(/you won’t pay twice/)).toBeOnTheScreen();

  api.stopFailing();
  await waitForPoll();
  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

test("a household that is still being created is not offered for download", async () => {
  const { api, billing, services, unmount } = await openProScreen();
  api.interceptNext("activatePro", (sendToServer) =>
    sendToServer().then(() => new Promise(() => {})),
  );
  await pressButton(BUY_LABEL);
  unmount();
  billing.setAvailable(false);
  await openHousehold(services);

  expect(screen.getByText(/Your purchase isn’t finished yet/)).toBeOnTheScreen();
  expect(screen.queryByText("Get household data")).toBeNull();
});

test("renewing Pro resumes sharing", async () => {
  const { server, owner } = await createSharedHousehold();
  server.expirePro();
  owner.billing.revokePurchase();
  await openHousehold(owner.services);
  await pressButton("Renew Pro");
  expect(screen.getByText("€9.99 a year")).toBeOnTheScreen();

  await pressButton("Renew Pro");
  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});
