import { HttpError } from "../errors/HttpError.js";
import { resumeSession } from "../services/sessionService.js";

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Sets `request.session` to `{ tokenHash, userId, role, household }`. */
export async function requireSession(request, response, next) {
  const token = request.get("Authorization")?.match(BEARER_PATTERN)?.[1];
  const session = token && (await resumeSession(request.app.locals, token));
  if (!session) throw new HttpError("unauthorized", "Bearer token is missing, unknown or expired");
  request.session = session;
  next();
}

/** Requires a household, which must be the one in the path if the path names one. */
export function requireMember({ session: { household }, params }, response, next) {
  if (!household || (params.householdId && params.householdId !== household.id)) {
    throw new HttpError("notMember", "The user is not a member of this household");
  }
  next();
}

function requireOwnerRole({ session }, response, next) {
  if (session.role !== "owner") {
    throw new HttpError("ownerOnly", `role must be owner, received ${session.role}`);
  }
  next();
}

export const requireOwner = [requireMember, requireOwnerRole];
