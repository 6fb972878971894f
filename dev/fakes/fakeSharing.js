export function createFakeSharing() {
  const sharedTexts = [];
  const sharedFiles = [];
  return {
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile({ fileName, mimeType, text }) {
      sharedFiles.push({ fileName, mimeType, text });
    },

    sharedTexts,
    sharedFiles,
  };
}
