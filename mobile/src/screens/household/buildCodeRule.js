import Joi from "joi";

/** The form rule for a CodeInput: `message` is the error until all `length` cells are filled. */
export function buildCodeRule(length, message) {
  return Joi.string()
    .length(length)
    .messages({ "string.empty": message, "string.length": message });
}
