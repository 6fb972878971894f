import { clipboard as systemClipboard } from "@hopperwise/mobile/src/services/clipboard.js";
import { createFakeClipboard } from "../fakes/fakeClipboard.js";

/** Records like the fake, and copies too, so that an invite code pastes into a second window. */
export function createPreviewClipboard() {
  const clipboard = createFakeClipboard();
  return {
    ...clipboard,
    async copyText(text) {
      await clipboard.copyText(text);
      await systemClipboard.copyText(text);
    },
  };
}
