import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  createSharedHousehold,
  createSignedInDevice,
  MEMBER_EMAIL,
  OWNER_EMAIL,
} from "../../src/sync/test/devices.js";
import {
  completeSignIn,
  HOUSEHOLD_DRAFTS,
  HOUSEHOLD_LEVELS,
  openHousehold,
  pressAndConfirm,
  pressLink,
  readStoredLevels,
} from "../householdActions.js";
import { pressButton, typeText } from "../userActions.js";

async function openHouseholdAs(role) {
  const participants = await createSharedHousehold(HOUSEHOLD_DRAFTS);
  const { services } = await openHousehold(participants[role].services);
  return { ...participants, services };
}

async function openAccountAs(role) {
  const participants = await openHouseholdAs(role);
  await pressButton("Account");
  return participants;
}

async function listMemberNames({ api }) {
  const { household } = await api.getAccount();
  return household.members.map(({ displayName }) => displayName);
}

async function saveDisplayName(displayName) {
  await pressButton("Your name");
  await typeText("Name", displayName);
  await pressButton("Save");
}

describe("members", () => {
  test("the owner removes a member after confirming", async () => {
    const { services } = await openHouseholdAs("owner");
    await pressAndConfirm(services, "Remove upstairs", "Remove");

    expect(screen.queryByText("upstairs")).toBeNull();
    expect(await listMemberNames(services)).toEqual(["downstairs"]);
  });

  test("a failed removal is reported and keeps the member listed", async () => {
    const { services } = await openHouseholdAs("owner");
    services.network.setOnline(false);
    await pressAndConfirm(services, "Remove upstairs", "Remove");

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByText("upstairs")).toBeOnTheScreen();
  });

  test("a member sees the owner but none of the owner's controls", async () => {
    await openHouseholdAs("member");

    expect(screen.getByText("downstairs")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Remove|New code)/ })).toBeNull();
  });

  test("a member who leaves keeps the data", async () => {
    const { owner, services } = await openHouseholdAs("member");
    await pressAndConfirm(services, "Leave household");

    expect(screen.getByText("Track pellets together")).toBeOnTheScreen();
    expect(await listMemberNames(owner)).toEqual(["downstairs"]);
    expect(await readStoredLevels(services)).toEqual(HOUSEHOLD_LEVELS);
  });
});

describe("account", () => {
  test("a new display name reaches the household", async () => {
    const { owner } = await openAccountAs("member");
    await saveDisplayName(" Top floor ");

    expect(screen.getByText("Top floor")).toBeOnTheScreen();
    expect(await listMemberNames(owner)).toContain("Top floor");
  });

  test("a blank display name is refused at the field", async () => {
    await openAccountAs("member");
    await saveDisplayName("  ");

    expect(screen.getByText("Please fill this in.")).toBeOnTheScreen();
  });

  test("a failed save keeps the typed display name", async () => {
    const { services } = await openAccountAs("member");
    services.api.failNext("updateAccount");
    await saveDisplayName("Top floor");

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Top floor");
  });

  test("Manage subscription opens this platform's store", async () => {
    const { services } = await openAccountAs("owner");
    await pressLink("Manage subscription");

    const expectedHost = Platform.OS === "ios" ? "apps.apple.com" : "play.google.com";
    expect(services.links.openedUrls).toEqual([expect.stringContaining(expectedHost)]);
  });

  test("signing out works offline and keeps the data", async () => {
    const { services } = (await createSharedHousehold(HOUSEHOLD_DRAFTS)).member;
    services.network.setOnline(false);
    await openHousehold(services);
    await pressButton("Account");
    await pressAndConfirm(services, "Sign out");

    expect(screen.getByText("Sign in again")).toBeOnTheScreen();
    expect(await readStoredLevels(services)).toEqual(HOUSEHOLD_LEVELS);
  });

  test("the next account sees nothing of the previous one", async () => {
    const { services } = await createSignedInDevice(OWNER_EMAIL);
    await openHousehold(services);
    await pressButton("Account");
    await pressAndConfirm(services, "Sign out");
    await pressButton(/Sign in/);
    await completeSignIn(services, MEMBER_EMAIL);

    expect(screen.getByText(MEMBER_EMAIL)).toBeOnTheScreen();
    expect(screen.queryByText(OWNER_EMAIL)).toBeNull();
  });

  test("Stop sharing deletes the household and keeps the data", async () => {
    const { member, services } = await openAccountAs("owner");
    await pressAndConfirm(services, "Stop sharing");

    expect((await member.api.getAccount()).household).toBeNull();
    expect(await readStoredLevels(services)).toEqual(HOUSEHOLD_LEVELS);
  });

  test.each(["Stop sharing", "Delete account"])("%s warns that Pro continues", async (label) => {
    const { services } = await openAccountAs("owner");
    await pressButton(label);

    expect(services.dialogs.getOpenDialog().message).toContain("This doesn’t cancel Pro.");
  });

  test("Cancel in the confirmation keeps the account", async () => {
    const { services } = await openAccountAs("owner");
    await pressAndConfirm(services, "Delete account", "Cancel");

    expect(await listMemberNames(services)).toEqual(["downstairs", "upstairs"]);
  });

  test("deleting the account returns to the introduction with the data kept", async () => {
    const { services } = await openAccountAs("owner");
    await pressAndConfirm(services, "Delete account");

    expect(screen.getByText("Already in a household? Sign in")).toBeOnTheScreen();
    expect(await readStoredLevels(services)).toEqual(HOUSEHOLD_LEVELS);
  });
});
