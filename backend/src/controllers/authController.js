import * as authService from "../services/authService.js";
import { revokeSession } from "../services/sessionService.js";

export async function requestLoginCode({ app, body }, response) {
  await authService.requestLoginCode(app.locals, body);
  response.sendStatus(204);
}

export async function verifyLoginCode({ app, body }, response) {
  response.json(await authService.verifyLoginCode(app.locals, body));
}

export async function logOut({ app, session }, response) {
  await revokeSession(app.locals, session);
  response.sendStatus(204);
}
