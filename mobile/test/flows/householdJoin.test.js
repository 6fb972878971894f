import { MS_PER_DAY } from "@hopperwise/core";
import { createFakeServices } from "@hopperwise/dev/fakes/createFakeServices.js";
import { screen } from "@testing-library/react-native";
import { createInvitedMember, MEMBER_EMAIL, OWNER_EMAIL } from "../../src/sync/test/devices.js";
import {
  buildReadingDraft,
  completeSignIn,
  getSyncChip,
  HOUSEHOLD_DRAFTS,
  HOUSEHOLD_LEVELS,
  openHousehold,
  openHouseholdFromWelcome,
  pressAndConfirm,
  readStoredLevels,
  waitForPoll,
} from "../householdActions.js";
import { getFigure } from "../queries.js";
import { runAndSettle } from "../renderApp.jsx";
import { pressButton, typeText } from "../userActions.js";

const LOCAL_LEVEL = 33;
const ANY_INVITE_LABEL = /^Invite code /;

const submitJoin = (services) => pressAndConfirm(services, "Join household", "Replace and join");

describe("invite", () => {
  async function openInvite() {
    const participants = await createInvitedMember();
    await openHousehold(participants.owner.services);
    return participants;
  }

  test("shows when the code expires", async () => {
    await openInvite();

    expect(screen.getByText("Works once · expires Wednesday at 12:00")).toBeOnTheScreen();
  });

  test("Copy puts the code on the clipboard", async () => {
    const { owner, code } = await openInvite();
    await pressButton("Copy");

    expect(owner.clipboard.copiedTexts).toEqual([code]);
  });

  test("Share sends a message that can be pasted whole into the join form", async () => {
    const { owner, member, code } = await openInvite();
    await pressButton("Share");
    screen.unmount();
    await openHousehold(member.services);
    await pressButton("Join with a code");
    await typeText("Invite code", owner.sharing.sharedTexts[0]);

    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue(code);
  });

  test("an expired code is hidden until New code replaces it", async () => {
    const { owner } = await openInvite();
    await runAndSettle(() => owner.clock.advance(2 * MS_PER_DAY));
    expect(screen.queryByLabelText(ANY_INVITE_LABEL)).toBeNull();

    await pressButton("New code");
    expect(screen.getByText("Works once · expires Friday at 12:00")).toBeOnTheScreen();
  });

  test("a used code gives way to the new member while the screen is open", async () => {
    const { member, code } = await openInvite();
    await member.actions.joinHousehold({ code });
    await waitForPoll();

    expect(screen.getByText("upstairs")).toBeOnTheScreen();
    expect(screen.queryByLabelText(ANY_INVITE_LABEL)).toBeNull();
  });
});

describe("joining on a phone that has data", () => {
  async function enterInviteCode(transformCode = (code) => code) {
    const { member, code, ...participants } = await createInvitedMember(HOUSEHOLD_DRAFTS);
    await member.saveRecord(buildReadingDraft(0, LOCAL_LEVEL));
    await openHousehold(member.services);
    await pressButton("Join with a code");
    await typeText("Invite code", transformCode(code));
    return { ...participants, services: member.services };
  }

  test("a confirmed join with a lower-case code replaces the data", async () => {
    const { services } = await enterInviteCode((code) => code.toLowerCase());
    await submitJoin(services);

    expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
    expect(await readStoredLevels(services)).toEqual(HOUSEHOLD_LEVELS);
  });

  test("Cancel in the replace warning keeps the data", async () => {
    const { services } = await enterInviteCode();
    await pressAndConfirm(services, "Join household", "Cancel");

    expect(await readStoredLevels(services)).toEqual([LOCAL_LEVEL]);
  });

  test("the replace warning saves a backup and then asks again", async () => {
    const { services } = await enterInviteCode();
    await pressAndConfirm(services, "Join household", "Save a backup first");

    const { records } = JSON.parse(services.sharing.sharedFiles[0].text);
    expect(records).toContainEqual(expect.objectContaining({ level: LOCAL_LEVEL }));
    expect(services.dialogs.getOpenDialog().title).toBe("Replace the data on this phone?");
  });

  test("a failed backup ends the join", async () => {
    const { services } = await enterInviteCode();
    jest.spyOn(services.sharing, "shareFile").mockRejectedValue(new Error("No space left"));
    await pressAndConfirm(services, "Join household", "Save a backup first");

    expect(services.dialogs.getOpenDialog()).toBeNull();
    expect(await readStoredLevels(services)).toEqual([LOCAL_LEVEL]);
  });

  test("an incomplete code is refused at the field", async () => {
    await enterInviteCode((code) => code.slice(1));
    await pressButton("Join household");

    expect(screen.getByText("Enter all 8 characters.")).toBeOnTheScreen();
  });

  test("an expired code shows Invite not valid and keeps the data", async () => {
    const { owner, services } = await enterInviteCode();
    owner.clock.advance(2 * MS_PER_DAY);
    await submitJoin(services);

    expect(screen.getByText("Invite not valid")).toBeOnTheScreen();
    expect(await readStoredLevels(services)).toEqual([LOCAL_LEVEL]);
  });

  test("a join whose download failed succeeds with the same code", async () => {
    const { services } = await enterInviteCode();
    services.api.failNext("syncRecords");
    await submitJoin(services);
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();

    await submitJoin(services);
    expect(await readStoredLevels(services)).toEqual(HOUSEHOLD_LEVELS);
  });

  test("an interrupted join resumes as a download, after the replace warning", async () => {
    const { member, code } = await createInvitedMember(HOUSEHOLD_DRAFTS);
    await member.api.joinHousehold({ code });
    await openHousehold(member.services);
    await pressAndConfirm(member.services, "Get household data", "Replace my data");

    expect(await readStoredLevels(member.services)).toEqual(HOUSEHOLD_LEVELS);
  });
});

describe("from Welcome", () => {
  async function openNewPhone() {
    const { server, code } = await createInvitedMember(HOUSEHOLD_DRAFTS);
    const services = createFakeServices({ fakeServer: server });
    await openHouseholdFromWelcome(services);
    return { server, services, code };
  }

  async function signInAs(services, email) {
    await pressButton(/Sign in/);
    await completeSignIn(services, email);
  }

  test("a member joins and reaches the Dashboard without setup", async () => {
    const { services, code } = await openNewPhone();
    await pressButton("Join with a code");
    await completeSignIn(services, MEMBER_EMAIL);
    await typeText("Invite code", code);
    await pressButton("Join household");

    expect(getFigure("In the hopper")).toHaveTextContent(/80%/);
  });

  test("an owner gets the data back on a new phone without setup", async () => {
    const { services } = await openNewPhone();
    await signInAs(services, OWNER_EMAIL);
    await pressButton("Get household data");

    expect(getSyncChip()).toHaveTextContent("Synced");
    expect(await readStoredLevels(services)).toEqual(HOUSEHOLD_LEVELS);
  });

  test("an owner whose Pro has lapsed gets the data back after renewing", async () => {
    const { server, services } = await openNewPhone();
    server.expirePro();
    await signInAs(services, OWNER_EMAIL);
    for (const label of ["Renew Pro", "Renew Pro", "Get household data"]) await pressButton(label);

    expect(await readStoredLevels(services)).toEqual(HOUSEHOLD_LEVELS);
  });

  test("an account without a household is told how to continue", async () => {
    const { services } = await openNewPhone();
    await signInAs(services, MEMBER_EMAIL);

    expect(screen.getByText(/This account has no household/)).toBeOnTheScreen();
  });
});
