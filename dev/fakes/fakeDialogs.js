import { createEmitter } from "./emitter.js";

// Android draws three buttons and silently drops the rest.
const MAX_BUTTON_COUNT = 3;

/** Shows one dialog at a time, in the order of the `showDialog` calls. */
export function createFakeDialogs() {
  const emitter = createEmitter();
  const queue = [];

  function getOpenDialog() {
    return queue[0]?.dialog ?? null;
  }

  function closeDialog(value) {
    queue.shift().resolve(value);
    emitter.emit();
  }

  return {
    showDialog(dialog) {
      const buttonCount = dialog.buttons.length;
      if (buttonCount > MAX_BUTTON_COUNT) {
        throw new Error(
          `A dialog has at most ${MAX_BUTTON_COUNT} buttons, received ${buttonCount}`,
        );
      }
      return new Promise((resolve) => {
        queue.push({ dialog, resolve });
        emitter.emit();
      });
    },

    getOpenDialog,
    subscribe: emitter.subscribe,
    pressButton(label) {
      const dialog = getOpenDialog();
      const button = dialog?.buttons.find((candidate) => candidate.label === label);
      if (!button) throw new Error(`No button "${label}" in dialog ${JSON.stringify(dialog)}`);
      closeDialog(button.value);
    },
    dismissDialog: () => closeDialog(null),
  };
}
