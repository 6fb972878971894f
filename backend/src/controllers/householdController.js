import * as householdService from "../services/householdService.js";
import * as inviteService from "../services/inviteService.js";
import * as proService from "../services/proService.js";

export async function createHousehold({ app, session, body }, response) {
  response.status(201).json(await householdService.createHousehold(app.locals, session, body));
}

export async function getHousehold({ app, session }, response) {
  response.json(await householdService.getHousehold(app.locals, session));
}

export async function deleteHousehold({ app, session }, response) {
  await householdService.deleteHousehold(app.locals, session);
  response.sendStatus(204);
}

export async function createInvite({ app, session }, response) {
  response.status(201).json({ invite: await inviteService.createInvite(app.locals, session) });
}

export async function joinHousehold({ app, session, body }, response) {
  response.json({ household: await inviteService.redeemInvite(app.locals, session, body) });
}

export async function activatePro({ app, session, body }, response) {
  response.json({ household: await proService.activatePro(app.locals, session, body) });
}

export async function leaveHousehold({ app, session }, response) {
  await householdService.leaveHousehold(app.locals, session);
  response.sendStatus(204);
}

export async function removeMember({ app, session, params }, response) {
  await householdService.removeMember(app.locals, session, params.userId);
  response.sendStatus(204);
}
