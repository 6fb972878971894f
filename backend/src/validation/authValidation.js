import { LOGIN_CODE_LENGTH } from "@hopperwise/core";
import Joi from "joi";
import { EMAIL_TEXTS } from "../mail/emailTexts.js";

const email = Joi.string().trim().lowercase().max(254).email({ tlds: false }).required();

export const requestLoginCodeSchema = Joi.object({
  email,
  language: Joi.valid(...Object.keys(EMAIL_TEXTS)).default("en"),
});

export const verifyLoginCodeSchema = Joi.object({
  email,
  code: Joi.string().trim().length(LOGIN_CODE_LENGTH).pattern(/^\d+$/, "digits").required(),
});
