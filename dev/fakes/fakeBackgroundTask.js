export function createFakeBackgroundTask() {
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },

    isRegistered: () => isRegistered,
  };
}
