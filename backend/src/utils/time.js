export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;

export const systemClock = { getNow: () => new Date() };

export function addMilliseconds(date, durationMs) {
  return new Date(date.getTime() + durationMs);
}
