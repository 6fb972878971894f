import { FIELD_SCHEMAS } from "@hopperwise/core";
import Joi from "joi";

export const updateAccountSchema = Joi.object({
  displayName: FIELD_SCHEMAS.name.trim().required(),
});
