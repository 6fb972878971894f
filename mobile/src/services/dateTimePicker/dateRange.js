// The largest time value that a JavaScript Date holds.
const MAX_TIME_MS = 8.64e15;

/** Returns the picker's optional limits as a date-fns interval. */
export function createDateRange({ minimumDate, maximumDate }) {
  return {
    start: minimumDate ?? new Date(-MAX_TIME_MS),
    end: maximumDate ?? new Date(MAX_TIME_MS),
  };
}
