import { Router } from "express";
import { deleteAccount, getAccount, updateAccount } from "../controllers/accountController.js";
import { requireSession } from "../middlewares/authorization.js";
import { validateBody } from "../middlewares/validator.js";
import { updateAccountSchema } from "../validation/accountValidation.js";

export const accountRoutes = Router()
  .use(requireSession)
  .get("/", getAccount)
  .patch("/", validateBody(updateAccountSchema), updateAccount)
  .delete("/", deleteAccount);
