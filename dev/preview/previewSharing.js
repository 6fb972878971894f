import { createFakeSharing } from "../fakes/fakeSharing.js";

function downloadFile({ fileName, mimeType, text }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Records like the fake, and downloads what a phone would pass to its share sheet. */
export function createPreviewSharing() {
  const sharing = createFakeSharing();
  return {
    ...sharing,
    async shareText(text) {
      await sharing.shareText(text);
      downloadFile({ fileName: "message.txt", mimeType: "text/plain", text });
    },
    async shareFile(file) {
      await sharing.shareFile(file);
      downloadFile(file);
    },
  };
}
