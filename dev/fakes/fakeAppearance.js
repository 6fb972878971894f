import { createEmitter } from "./emitter.js";

export function createFakeAppearance() {
  const emitter = createEmitter();
  let colorScheme = "system";
  let backgroundColor = null;
  return {
    setColorScheme(nextColorScheme) {
      colorScheme = nextColorScheme;
      emitter.emit();
    },
    setBackgroundColor(color) {
      backgroundColor = color;
      emitter.emit();
    },

    getColorScheme: () => colorScheme,
    getBackgroundColor: () => backgroundColor,
    subscribe: emitter.subscribe,
  };
}
