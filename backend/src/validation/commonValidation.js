import Joi from "joi";

export const UUID_PATTERN_SOURCE = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";

export const uuidSchema = Joi.string()
  .pattern(new RegExp(`^${UUID_PATTERN_SOURCE}$`), "UUID")
  .required();
