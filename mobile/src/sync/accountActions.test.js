import {
  createSharedHousehold,
  createSoloDevice,
  MEMBER_EMAIL,
  OWNER_EMAIL,
  removeMember,
  signIn,
  syncInOrder,
} from "./test/devices.js";

const OTHER_EMAIL = "other@example.com";

async function createSignedOutMember() {
  const household = await createSharedHousehold();
  await household.member.actions.signOut();
  return household;
}

describe("signIn", () => {
  test("resumes sync with the changes made while signed out", async () => {
    const { owner, member } = await createSignedOutMember();
    await member.logRefill(15);

    await signIn(member, MEMBER_EMAIL);
    await syncInOrder(member, owner);

    expect(owner.listRefillAmounts()).toEqual([15]);
  });

  test("moves the link to another account of the same household", async () => {
    const { owner, member } = await createSignedOutMember();

    await signIn(member, OWNER_EMAIL);

    expect(member.getLink()).toMatchObject({ userId: owner.getLink().userId, role: "owner" });
  });

  test("refuses an account outside the linked household", async () => {
    const { member } = await createSignedOutMember();

    await expect(signIn(member, OTHER_EMAIL)).rejects.toMatchObject({ code: "differentAccount" });

    expect(await member.tokenStore.getToken()).toBeNull();
  });

  test("accepts any account after unlinkHousehold", async () => {
    const { member } = await createSignedOutMember();

    await member.actions.unlinkHousehold();

    expect(await signIn(member, OTHER_EMAIL)).toMatchObject({ user: { email: OTHER_EMAIL } });
  });

  test("finds that the member was removed while signed out", async () => {
    const household = await createSignedOutMember();
    await removeMember(household);

    await signIn(household.member, MEMBER_EMAIL);

    expect(household.member.getLink().status).toBe("removed");
  });
});

describe("signOut", () => {
  test("revokes the session", async () => {
    const { member } = await createSharedHousehold();
    const token = await member.tokenStore.getToken();

    await member.actions.signOut();

    await member.tokenStore.saveToken(token);
    await expect(member.api.getAccount()).rejects.toMatchObject({ status: 401 });
  });

  test("deletes the token while offline", async () => {
    const { member } = await createSharedHousehold();
    member.network.setOnline(false);

    await member.actions.signOut();

    expect(await member.tokenStore.getToken()).toBeNull();
  });
});

test("deleteAccount deletes the token", async () => {
  const { member } = await createSharedHousehold();

  await member.actions.deleteAccount();

  expect(await member.tokenStore.getToken()).toBeNull();
});

describe("refreshAccount", () => {
  test("resolves to null without a request when there is no token", async () => {
    const device = await createSoloDevice();

    expect(await device.actions.refreshAccount()).toBeNull();
    expect(device.api.calls).toEqual([]);
  });

  test("stores the current members", async () => {
    const { owner } = await createSharedHousehold();

    await owner.actions.refreshAccount();

    expect(owner.getLink().members).toMatchObject([{ role: "owner" }, { role: "member" }]);
  });

  test("keeps an unchanged link's identity", async () => {
    const { member } = await createSharedHousehold();
    const link = member.getLink();

    await member.actions.refreshAccount();

    expect(member.getLink()).toBe(link);
  });

  test("marks the link signedOut when the session was revoked", async () => {
    const { server, member } = await createSharedHousehold();
    server.revokeSessions();

    await member.actions.refreshAccount();

    expect(member.getLink().status).toBe("signedOut");
  });

  test("deletes a revoked token", async () => {
    const { server, member } = await createSharedHousehold();
    server.revokeSessions();

    await member.actions.refreshAccount();

    expect(await member.tokenStore.getToken()).toBeNull();
  });
});
