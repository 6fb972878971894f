import { MS_PER_DAY } from "@hopperwise/core";
import { deleteUnactivatedHouseholds } from "../repositories/householdRepository.js";
import { deleteExpiredInvites } from "../repositories/inviteRepository.js";
import { deleteLoginCodesCreatedBefore } from "../repositories/loginCodeRepository.js";
import { deleteExpiredSessions } from "../repositories/sessionRepository.js";
import { addMilliseconds, MS_PER_HOUR } from "../utils/time.js";

const ACTIVATION_TIMEOUT_MS = 48 * MS_PER_HOUR;

export async function deleteExpiredRows({ database, clock }) {
  const now = clock.getNow();
  // An expired code still counts towards its address's daily limit.
  await deleteLoginCodesCreatedBefore(database, addMilliseconds(now, -MS_PER_DAY));
  await deleteExpiredInvites(database, now);
  await deleteExpiredSessions(database, now);
  await deleteUnactivatedHouseholds(database, addMilliseconds(now, -ACTIVATION_TIMEOUT_MS));
}
