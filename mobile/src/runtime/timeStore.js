import { createStore } from "zustand/vanilla";

/** Holds the `now` that screens render with. */
export function createTimeStore({ recordStore, services: { clock, appState } }) {
  return createStore((set) => ({
    now: clock.getNow(),

    /** Keeps `now` current until the returned function is called. */
    startUpdates() {
      const updateNow = () => set({ now: clock.getNow() });
      // A save also advances `now`, or the record that was just saved would lie in the future.
      const subscriptions = [clock, appState, recordStore].map((source) =>
        source.subscribe(updateNow),
      );
      updateNow();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  }));
}
