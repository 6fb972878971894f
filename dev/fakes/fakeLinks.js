export function createFakeLinks() {
  const openedUrls = [];
  let systemSettingsOpenCount = 0;
  return {
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openSystemSettings() {
      systemSettingsOpenCount += 1;
    },

    openedUrls,
    getSystemSettingsOpenCount: () => systemSettingsOpenCount,
  };
}
