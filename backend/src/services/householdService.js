import { findRecordError } from "@hopperwise/core";
import { HttpError } from "../errors/HttpError.js";
import {
  deleteHouseholdById,
  findHouseholdOfUser,
  insertHousehold,
} from "../repositories/householdRepository.js";
import { deleteUnusedInvites, findNewestUsableInvite } from "../repositories/inviteRepository.js";
import { deleteMember } from "../repositories/memberRepository.js";
import { runWithUserLock } from "./accountService.js";
import { validateChanges } from "./changeRules.js";
import { addMember, runWithHouseholdLock, runWithHouseholdSnapshot } from "./householdAccess.js";
import { issueInvite } from "./inviteService.js";
import { pushRecords } from "./syncService.js";

// A device that joins replaces its data with the household's, which is unusable without settings.
function assertSettingsFirst([firstChange]) {
  if (firstChange?.type !== "settings") {
    throw new HttpError("invalidRequest", "changes[0] must be the settings record");
  }
  const message = findRecordError(firstChange);
  if (message) throw new HttpError("invalidRequest", `changes[0]: ${message}`);
}

export async function createHousehold({ database, clock }, { userId }, { changes }) {
  assertSettingsFirst(changes);
  const { records, invalidChanges } = validateChanges(changes);
  const now = clock.getNow();
  return runWithUserLock(database, userId, async (transaction) => {
    const household = await insertHousehold(transaction, { ownerUserId: userId, now });
    await addMember(transaction, { householdId: household.id, userId, role: "owner", now });
    const push = await pushRecords(transaction, household, { records, role: "owner" });
    return {
      household: await findHouseholdOfUser(transaction, userId),
      invite: await issueInvite(transaction, household.id, now),
      rejectedChanges: [...invalidChanges, ...push.rejectedChanges],
    };
  });
}

export function getHousehold({ database, clock }, session) {
  return runWithHouseholdSnapshot(database, session, async (transaction) => {
    const household = await findHouseholdOfUser(transaction, session.userId);
    if (session.role !== "owner") return { household, invite: null };
    const invite = await findNewestUsableInvite(transaction, household.id, clock.getNow());
    return { household, invite: invite ?? null };
  });
}

export async function deleteHousehold({ database }, { household }) {
  await deleteHouseholdById(database, household.id);
}

function createOwnerCannotLeaveError() {
  return new HttpError("ownerCannotLeave", "The owner must delete the household instead");
}

export async function leaveHousehold({ database }, { userId, role, household }) {
  if (role === "owner") throw createOwnerCannotLeaveError();
  await deleteMember(database, household.id, userId);
}

export async function removeMember({ database }, session, memberUserId) {
  const { userId, household } = session;
  if (memberUserId === userId) throw createOwnerCannotLeaveError();
  await runWithHouseholdLock(database, session, async (transaction) => {
    if (!(await deleteMember(transaction, household.id, memberUserId))) {
      throw new HttpError("notFound", `userId ${memberUserId} is not a member of this household`);
    }
    // The removed member may know a code that is still unused.
    await deleteUnusedInvites(transaction, household.id);
  });
}
