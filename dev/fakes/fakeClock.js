import { createEmitter } from "./emitter.js";

// No offset, so this is noon in every time zone that the tests run in.
const DEFAULT_NOW = "2027-01-04T12:00:00";

/** A clock that stays at `now` until `advance` or `setNow` is called. */
export function createFakeClock(now = DEFAULT_NOW) {
  const emitter = createEmitter();
  let nowMs = new Date(now).getTime();

  function setNow(date) {
    nowMs = new Date(date).getTime();
    emitter.emit();
  }

  return {
    getNow: () => new Date(nowMs),
    subscribe: emitter.subscribe,

    setNow,
    advance: (durationMs) => setNow(nowMs + durationMs),
  };
}
