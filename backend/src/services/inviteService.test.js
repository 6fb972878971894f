import { expect, test } from "vitest";
import {
  activatePro,
  createMember,
  createOwner,
  createOwnerWithoutPro,
  formatOutcome,
  joinHousehold,
  removeMember,
  signIn,
} from "../../test/apiClient.js";
import { countOverlappingOutcomes } from "../../test/concurrency.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";
import { generateInviteCode } from "../utils/secrets.js";
import { MS_PER_HOUR } from "../utils/time.js";

const backend = setUpTestBackend();

async function joinAsNewUser(code) {
  return joinHousehold(await signIn(backend), code);
}

test("invite codes have 8 characters and none of 0, O, 1, I and L", () => {
  const codes = Array.from({ length: 200 }, generateInviteCode);
  expect(codes.filter((code) => !/^[2-9A-HJKMNP-Z]{8}$/.test(code))).toEqual([]);
});

test("joining returns the household with the new member", async () => {
  const owner = await createOwner(backend);
  const user = await signIn(backend);
  const { body } = await joinHousehold(user, owner.invite.code).expect(200);
  expect(body.household).toMatchObject({
    id: owner.householdId,
    members: [{ userId: owner.id }, { userId: user.id, role: "member" }],
  });
});

test("a code is accepted in lower case and with spaces", async () => {
  const { code } = (await createOwner(backend)).invite;
  const typedCode = ` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase();
  expect(formatOutcome(await joinAsNewUser(typedCode))).toBe("200");
});

test.each(["AAAAAAAA", "ABC", " "])("the unknown code %j is not valid", async (code) => {
  const { status, body } = await joinAsNewUser(code);
  expect([status, body]).toEqual([404, { code: "inviteInvalid", message: "Invite not valid" }]);
});

test.each([
  [47, "200"],
  [48, "404 inviteInvalid"],
])("joining after %i hours returns %s", async (hourCount, expectedOutcome) => {
  const { invite } = await createOwner(backend);
  backend.clock.advance(hourCount * MS_PER_HOUR);
  expect(formatOutcome(await joinAsNewUser(invite.code))).toBe(expectedOutcome);
});

test("a used code is not valid", async () => {
  const { invite } = await createOwner(backend);
  await joinAsNewUser(invite.code);
  expect(formatOutcome(await joinAsNewUser(invite.code))).toBe("404 inviteInvalid");
});

test("concurrent joins with one code admit one member", async () => {
  const { invite } = await createOwner(backend);
  const users = await Promise.all(Array.from({ length: 4 }, () => signIn(backend)));
  const requests = users.map((user) => joinHousehold(user, invite.code));
  const outcomes = await countOverlappingOutcomes(backend, "invites", requests);
  expect(outcomes).toEqual({ 200: 1, "404 inviteInvalid": 3 });
});

test("concurrent joins by one user admit the user to one household", async () => {
  const owners = [await createOwner(backend), await createOwner(backend)];
  const user = await signIn(backend);
  const requests = owners.map(({ invite }) => joinHousehold(user, invite.code));
  const outcomes = await countOverlappingOutcomes(backend, "invites", requests);
  expect(outcomes).toEqual({ 200: 1, "409 alreadyInHousehold": 1 });
});

test("a repeated join reports the existing membership", async () => {
  const { invite } = await createOwner(backend);
  const user = await signIn(backend);
  await joinHousehold(user, invite.code).expect(200);
  expect(formatOutcome(await joinHousehold(user, invite.code))).toBe("409 alreadyInHousehold");
});

test("joining a household without Pro returns proRequired", async () => {
  const { invite } = await createOwnerWithoutPro(backend);
  expect(formatOutcome(await joinAsNewUser(invite.code))).toBe("402 proRequired");
});

test("joining a household without Pro leaves the invite unused", async () => {
  const owner = await createOwnerWithoutPro(backend);
  await joinAsNewUser(owner.invite.code);
  await activatePro(owner).expect(200);
  expect(formatOutcome(await joinAsNewUser(owner.invite.code))).toBe("200");
});

test("removing a member revokes unused invites", async () => {
  const owner = await createOwner(backend);
  const member = await createMember(backend, owner);
  await removeMember(owner, member).expect(204);
  expect(formatOutcome(await joinHousehold(member, owner.invite.code))).toBe("404 inviteInvalid");
});
