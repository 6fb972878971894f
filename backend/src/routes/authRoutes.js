import { Router } from "express";
import { logOut, requestLoginCode, verifyLoginCode } from "../controllers/authController.js";
import { requireSession } from "../middlewares/authorization.js";
import { validateBody } from "../middlewares/validator.js";
import { requestLoginCodeSchema, verifyLoginCodeSchema } from "../validation/authValidation.js";

export const authRoutes = Router()
  .post("/request", validateBody(requestLoginCodeSchema), requestLoginCode)
  .post("/verify", validateBody(verifyLoginCodeSchema), verifyLoginCode)
  .post("/logout", requireSession, logOut);
