import { FIELD_SCHEMAS, LOGIN_CODE_LENGTH } from "@hopperwise/core";
import { createApiError } from "./errors.js";

const LOGIN_CODE_LIFETIME_MS = 10 * 60_000;
const MAX_LOGIN_ATTEMPT_COUNT = 5;

export const normalizeEmail = (email) => email.trim().toLowerCase();

export function createAccountRoutes(database) {
  const { usersByEmail, usersByToken, loginCodesByEmail } = database;

  function getAccount({ user }) {
    const household = database.findHouseholdOfUser(user);
    return { user, household: household ? database.serializeHousehold(household) : null };
  }

  function consumeLoginCode(email, code) {
    const loginCode = loginCodesByEmail.get(email);
    if (!loginCode || !database.isInFuture(loginCode.expiresAt)) {
      throw createApiError("loginCodeExpired");
    }
    loginCode.attemptCount += 1;
    if (loginCode.attemptCount > MAX_LOGIN_ATTEMPT_COUNT) throw createApiError("loginCodeExpired");
    if (loginCode.code !== code) throw createApiError("loginCodeInvalid");
    loginCodesByEmail.delete(email);
  }

  function findOrCreateUser(email) {
    if (!usersByEmail.has(email)) {
      const id = `user-${database.getNextSequenceNumber()}`;
      usersByEmail.set(email, { id, email, displayName: email.split("@")[0] });
    }
    return usersByEmail.get(email);
  }

  return {
    requestLoginCode(session, { email }) {
      loginCodesByEmail.set(normalizeEmail(email), {
        code: String(database.getNextSequenceNumber()).padStart(LOGIN_CODE_LENGTH, "48291"),
        expiresAt: database.getInstant(LOGIN_CODE_LIFETIME_MS),
        attemptCount: 0,
      });
    },
    verifyLoginCode(session, { email, code }) {
      consumeLoginCode(normalizeEmail(email), code);
      const user = findOrCreateUser(normalizeEmail(email));
      const token = `token-${database.getNextSequenceNumber()}`;
      usersByToken.set(token, user);
      return { token, ...getAccount({ user }) };
    },
    logOut({ token }) {
      usersByToken.delete(token);
    },
    getAccount,
    updateAccount({ user }, { displayName }) {
      const { value, error } = FIELD_SCHEMAS.name.trim().required().validate(displayName);
      if (error) throw createApiError("invalidRequest");
      user.displayName = value;
      return getAccount({ user });
    },
    deleteAccount({ user }) {
      const household = database.findHouseholdOfUser(user);
      if (household?.ownerUserId === user.id) database.households.delete(household);
      else if (household) database.deleteMember(household, user.id);
      usersByEmail.delete(user.email);
      for (const [token, tokenUser] of usersByToken) {
        if (tokenUser === user) usersByToken.delete(token);
      }
    },
  };
}
