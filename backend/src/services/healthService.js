import { pingDatabase } from "../database.js";
import { HttpError } from "../errors/HttpError.js";

export async function assertDatabaseAvailable({ database }) {
  try {
    await pingDatabase(database);
  } catch (cause) {
    throw new HttpError("serviceUnavailable", "The database is unavailable", { cause });
  }
}
