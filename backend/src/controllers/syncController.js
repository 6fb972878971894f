import * as syncService from "../services/syncService.js";

export async function syncRecords({ app, session, body }, response) {
  response.json(await syncService.syncRecords(app.locals, session, body));
}
