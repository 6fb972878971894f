import { SYNC_BATCH_SIZE } from "@hopperwise/core";
import Joi from "joi";

/** Fits SYNC_BATCH_SIZE records whose text fields are full and entirely escaped. */
export const BATCH_BODY_OPTIONS = { limit: "5mb" };

// Items are validated one by one later, so that an invalid record does not block the others.
export const changesSchema = Joi.array().max(SYNC_BATCH_SIZE).required();

export const syncSchema = Joi.object({
  since: Joi.string().allow(null).required(),
  changes: changesSchema,
});
