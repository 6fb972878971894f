import { assertDatabaseAvailable } from "../services/healthService.js";

export async function getHealth({ app }, response) {
  await assertDatabaseAvailable(app.locals);
  response.json({ status: "ok" });
}
