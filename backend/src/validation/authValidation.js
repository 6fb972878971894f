import { LOGIN_CODE_LENGTH } from "@hopperwise/core";
import Joi from "joi";
import { EMAIL_TEXTS } from "../mail/emailTexts.js";
import { emailSchema } from "./emailValidation.js";

export const requestLoginCodeSchema = Joi.object({
  email: emailSchema,
  language: Joi.valid(...Object.keys(EMAIL_TEXTS)).default("en"),
});

export const verifyLoginCodeSchema = Joi.object({
  email: emailSchema,
  code: Joi.string().trim().length(LOGIN_CODE_LENGTH).pattern(/^\d+$/, "digits").required(),
});
