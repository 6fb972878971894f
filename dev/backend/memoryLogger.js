/** A logger that prints nothing and keeps each call in `entries`. */
export function createMemoryLogger() {
  const entries = [];
  const createLogMethod =
    (level) =>
    (...values) =>
      entries.push({ level, values });
  return {
    entries,
    info: createLogMethod("info"),
    warn: createLogMethod("warn"),
    error: createLogMethod("error"),
  };
}
