import { HttpError } from "../errors/HttpError.js";
import { UUID_PATTERN_SOURCE as UUID } from "../validation/commonValidation.js";

const CURSOR_PATTERN = new RegExp(`^v1:(${UUID}):(\\d{1,9}):(\\d{1,9}):(${UUID})$`);

/**
 * `pulledRevision` is how far the device has read. The cursor also names the household's newest
 * revision, which covers the device's own pushes: a restore that loses them is detected even if
 * the device was still reading older pages.
 */
export function formatCursor({ id, revision, revisionToken }, pulledRevision = revision) {
  return `v1:${id}:${pulledRevision}:${revision}:${revisionToken}`;
}

export function parseCursor(text) {
  const match = CURSOR_PATTERN.exec(text);
  if (!match) throw new HttpError("invalidRequest", "since must be null or a cursor from /sync");
  const [, householdId, pulledRevision, revision, revisionToken] = match;
  return {
    householdId,
    pulledRevision: Number(pulledRevision),
    revision: Number(revision),
    revisionToken,
  };
}
