import { Router } from "express";
import { syncRecords } from "../controllers/syncController.js";
import { requireMember, requireSession } from "../middlewares/authorization.js";
import { validateBody } from "../middlewares/validator.js";
import { BATCH_BODY_OPTIONS, syncSchema } from "../validation/syncValidation.js";

export const syncRoutes = Router().post(
  "/",
  requireSession,
  requireMember,
  validateBody(syncSchema, BATCH_BODY_OPTIONS),
  syncRecords,
);
