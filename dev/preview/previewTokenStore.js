import { readCookie, writeCookie } from "./cookies.js";

const COOKIE_NAME = "hopperwisePreviewToken";

export const previewTokenStore = {
  getToken: async () => readCookie(COOKIE_NAME),
  saveToken: async (token) => writeCookie(COOKIE_NAME, token),
  deleteToken: async () => writeCookie(COOKIE_NAME, null),
};
