import { Router } from "express";
import {
  activatePro,
  createHousehold,
  createInvite,
  deleteHousehold,
  getHousehold,
  joinHousehold,
  leaveHousehold,
  removeMember,
} from "../controllers/householdController.js";
import { requireMember, requireOwner, requireSession } from "../middlewares/authorization.js";
import { validateBody, validateParameter } from "../middlewares/validator.js";
import { uuidSchema } from "../validation/commonValidation.js";
import {
  activateProSchema,
  createHouseholdSchema,
  joinHouseholdSchema,
} from "../validation/householdValidation.js";
import { BATCH_BODY_OPTIONS } from "../validation/syncValidation.js";

export const householdRoutes = Router()
  .use(requireSession)
  .param("householdId", validateParameter(uuidSchema))
  .param("userId", validateParameter(uuidSchema))
  .post("/", validateBody(createHouseholdSchema, BATCH_BODY_OPTIONS), createHousehold)
  .post("/join", validateBody(joinHouseholdSchema), joinHousehold)
  .get("/:householdId", requireMember, getHousehold)
  .delete("/:householdId", requireOwner, deleteHousehold)
  .post("/:householdId/invites", requireOwner, createInvite)
  .post("/:householdId/pro", requireOwner, validateBody(activateProSchema), activatePro)
  .post("/:householdId/leave", requireMember, leaveHousehold)
  .delete("/:householdId/members/:userId", requireOwner, removeMember);
