import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "sessionToken";
// The background task reads the token while the phone is locked, and no backup restores it to
// another phone. On Android, plugins/withDeviceBackup.js keeps it out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
