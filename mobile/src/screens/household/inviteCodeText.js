import { INVITE_CODE_LENGTH } from "@hopperwise/core";

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const GROUP_PATTERN = `[A-Z0-9]{${GROUP_LENGTH}}`;
const FORMATTED_CODE_PATTERN = new RegExp(`\\b${GROUP_PATTERN} ${GROUP_PATTERN}\\b`);

export function formatInviteCode(code) {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`;
}

/**
 * Returns the code in typed text or in a pasted invitation. It keeps the case, because Android
 * keyboards duplicate characters when a controlled input changes it.
 */
export function extractInviteCode(text) {
  const codeText = FORMATTED_CODE_PATTERN.exec(text)?.[0] ?? text;
  return codeText.replace(/[^a-z0-9]/gi, "").slice(0, INVITE_CODE_LENGTH);
}
