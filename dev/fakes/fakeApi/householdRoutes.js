import { INVITE_CODE_LENGTH, MS_PER_DAY, normalizeInviteCode } from "@hopperwise/core";
import { parseFakeReceipt } from "../fakeReceipt.js";
import { createApiError } from "./errors.js";
import { createRecordTable } from "./recordTable.js";

export const PRO_PERIOD_MS = 365 * MS_PER_DAY;
const INVITE_LIFETIME_MS = 2 * MS_PER_DAY;

export function createHouseholdRoutes(database) {
  const { households, serializeHousehold, isInFuture, getInstant } = database;

  const isInviteUsable = (invite) => isInFuture(invite.expiresAt);

  function requireMember(user, householdId) {
    const household = database.findHouseholdOfUser(user);
    if (!household || household.id !== householdId) throw createApiError("notMember");
    return household;
  }

  function requireOwner(user, householdId) {
    const household = requireMember(user, householdId);
    if (household.ownerUserId !== user.id) throw createApiError("ownerOnly");
    return household;
  }

  function requirePro(household) {
    if (!isInFuture(household.proExpiresAt)) throw createApiError("proRequired");
  }

  function requireNoHousehold(user) {
    if (database.findHouseholdOfUser(user)) throw createApiError("alreadyInHousehold");
  }

  function addInvite(household) {
    const code = String(database.getNextSequenceNumber()).padStart(INVITE_CODE_LENGTH, "K7MXQ4R");
    const invite = { code, expiresAt: getInstant(INVITE_LIFETIME_MS) };
    household.unusedInvitesByCode.set(code, invite);
    return invite;
  }

  return {
    createHousehold({ user }, { changes }) {
      requireNoHousehold(user);
      if (changes[0]?.type !== "settings") throw createApiError("invalidRequest");
      const id = `household-${database.getNextSequenceNumber()}`;
      const household = {
        id,
        ownerUserId: user.id,
        proExpiresAt: null,
        createdAt: getInstant(),
        members: [{ user, role: "owner", joinedAt: getInstant() }],
        unusedInvitesByCode: new Map(),
        recordTable: createRecordTable(id),
      };
      households.add(household);
      return {
        household: serializeHousehold(household),
        invite: addInvite(household),
        rejectedChanges: household.recordTable.pushChanges(changes, "owner"),
      };
    },
    joinHousehold({ user }, body) {
      requireNoHousehold(user);
      const code = normalizeInviteCode(body.code);
      const household = [...households].find((row) => row.unusedInvitesByCode.has(code));
      if (!household || !isInviteUsable(household.unusedInvitesByCode.get(code))) {
        throw createApiError("inviteInvalid");
      }
      requirePro(household);
      household.unusedInvitesByCode.delete(code);
      household.members.push({ user, role: "member", joinedAt: getInstant() });
      return { household: serializeHousehold(household) };
    },
    getHousehold({ user }, householdId) {
      const household = requireMember(user, householdId);
      const newestInvite = [...household.unusedInvitesByCode.values()].findLast(isInviteUsable);
      const invite = household.ownerUserId === user.id ? (newestInvite ?? null) : null;
      return { household: serializeHousehold(household), invite };
    },
    createInvite: ({ user }, householdId) => ({
      invite: addInvite(requireOwner(user, householdId)),
    }),
    activatePro({ user }, householdId, { receipt }) {
      const household = requireOwner(user, householdId);
      if (parseFakeReceipt(receipt)?.userId !== user.id) throw createApiError("receiptInvalid");
      household.proExpiresAt = getInstant(PRO_PERIOD_MS);
      return { household: serializeHousehold(household) };
    },
    leaveHousehold({ user }, householdId) {
      const household = requireMember(user, householdId);
      if (household.ownerUserId === user.id) throw createApiError("ownerCannotLeave");
      database.deleteMember(household, user.id);
    },
    removeMember({ user }, householdId, userId) {
      const household = requireOwner(user, householdId);
      if (userId === user.id) throw createApiError("ownerCannotLeave");
      if (!household.members.some((member) => member.user.id === userId)) {
        throw createApiError("notFound");
      }
      database.deleteMember(household, userId);
      household.unusedInvitesByCode.clear();
    },
    deleteHousehold({ user }, householdId) {
      households.delete(requireOwner(user, householdId));
    },
    syncRecords({ user }, body) {
      const household = database.findHouseholdOfUser(user);
      if (!household) throw createApiError("notMember");
      requirePro(household);
      const role = household.ownerUserId === user.id ? "owner" : "member";
      return household.recordTable.syncRecords(body, role);
    },
  };
}
