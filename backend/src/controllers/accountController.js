import * as accountService from "../services/accountService.js";

export async function getAccount({ app, session }, response) {
  response.json(await accountService.getAccount(app.locals, session.userId));
}

export async function updateAccount({ app, session, body }, response) {
  response.json(await accountService.updateAccount(app.locals, session.userId, body));
}

export async function deleteAccount({ app, session }, response) {
  await accountService.deleteAccount(app.locals, session.userId);
  response.sendStatus(204);
}
