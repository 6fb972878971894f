import { appState } from "./appState.js";

const TICK_INTERVAL_MS = 60_000;

export const clock = {
  getNow: () => new Date(),
  subscribe(listener) {
    const intervalId = setInterval(listener, TICK_INTERVAL_MS);
    // Timers are suspended in the background, so also tick on return to the foreground.
    const unsubscribeFromAppState = appState.subscribe((isActive) => {
      if (isActive) listener();
    });
    return () => {
      clearInterval(intervalId);
      unsubscribeFromAppState();
    };
  },
};
