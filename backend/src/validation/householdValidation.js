import { FIELD_SCHEMAS, normalizeInviteCode } from "@hopperwise/core";
import Joi from "joi";
import { changesSchema } from "./syncValidation.js";

export const createHouseholdSchema = Joi.object({ changes: changesSchema });

export const joinHouseholdSchema = Joi.object({
  code: FIELD_SCHEMAS.name.custom(normalizeInviteCode).required(),
});

export const activateProSchema = Joi.object({
  store: Joi.valid("appStore", "playStore").required(),
  receipt: Joi.string()
    .pattern(/^[!-~]+$/)
    .message('"receipt" must be printable ASCII without spaces')
    .required(),
});
