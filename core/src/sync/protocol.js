/** Maximum number of records in one sync request or response. */
export const SYNC_BATCH_SIZE = 1000;
/** Number of records that a 32 kbit/s connection uploads within the request timeout. */
export const SMALL_BATCH_SIZE = 100;
export const LOGIN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;

export function normalizeInviteCode(text) {
  return text.replace(/[\s-]/g, "").toUpperCase();
}

/** A member logs fuel and creates suppliers. Every other change requires the owner. */
export function isOwnerOnlyChange(recordType, isExistingRecord) {
  if (recordType === "supplier") return isExistingRecord;
  return recordType === "settings" || recordType === "serviceReminder";
}
