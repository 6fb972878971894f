import { createAccountRoutes, normalizeEmail } from "./accountRoutes.js";
import { createDatabase } from "./database.js";
import { createApiError } from "./errors.js";
import { createHouseholdRoutes, PRO_PERIOD_MS } from "./householdRoutes.js";

const PUBLIC_METHODS = ["requestLoginCode", "verifyLoginCode"];

// As over HTTP, the server and a device never share an object.
const copyAsJson = (value) => (value === undefined ? undefined : JSON.parse(JSON.stringify(value)));

/** An in-memory backend with one route for each `services.api` method. */
export function createFakeServer({ clock }) {
  const database = createDatabase(clock);
  const routes = { ...createAccountRoutes(database), ...createHouseholdRoutes(database) };

  const listRecordTables = () => [...database.households].map(({ recordTable }) => recordTable);

  function setProExpiry(offsetMs) {
    for (const household of database.households) {
      household.proExpiresAt = database.getInstant(offsetMs);
    }
  }

  return {
    methods: Object.keys(routes),
    handleRequest({ method, args, token }) {
      const user = database.usersByToken.get(token);
      if (!user && !PUBLIC_METHODS.includes(method)) throw createApiError("unauthorized");
      return copyAsJson(routes[method]({ user, token }, ...copyAsJson(args)));
    },

    getLoginCode: (email) => database.loginCodesByEmail.get(normalizeEmail(email))?.code,
    expirePro: () => setProExpiry(0),
    renewPro: () => setProExpiry(PRO_PERIOD_MS),
    revokeSessions: () => database.usersByToken.clear(),
    listRecords: () => listRecordTables().flatMap((recordTable) => recordTable.listRecords()),
    /** Returns a function that restores every household's records to their present state. */
    createBackup() {
      const restoreFunctions = listRecordTables().map((recordTable) => recordTable.createBackup());
      return () => restoreFunctions.forEach((restoreBackup) => restoreBackup());
    },
  };
}
