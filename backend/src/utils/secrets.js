import { hash, randomBytes, randomInt } from "node:crypto";
import { INVITE_CODE_LENGTH, LOGIN_CODE_LENGTH } from "@hopperwise/core";

// Omits 0, O, 1, I and L, which look alike.
const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

function generateCode(alphabet, length) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");
}

export const generateLoginCode = () => generateCode("0123456789", LOGIN_CODE_LENGTH);

export const generateInviteCode = () => generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);

export const generateSessionToken = () => randomBytes(32).toString("base64url");

export const hashSecret = (secret) => hash("sha256", secret);
