import { clock as systemClock } from "@hopperwise/mobile/src/services/clock.js";
import { createEmitter } from "../fakes/emitter.js";

/** Follows real time, and has the fake clock's `advance` and `setNow`. */
export function createPreviewClock() {
  const emitter = createEmitter();
  let offsetMs = 0;
  systemClock.subscribe(emitter.emit);

  function getNow() {
    return new Date(Date.now() + offsetMs);
  }

  function advance(durationMs) {
    offsetMs += durationMs;
    emitter.emit();
  }

  return {
    getNow,
    subscribe: emitter.subscribe,

    advance,
    setNow: (date) => advance(new Date(date) - getNow()),
  };
}
