/**
 * @typedef {object} HopperEvent
 * @property {"reading" | "refill" | "pauseStart" | "pauseEnd"} kind
 * @property {object} record
 * @property {number} timeMs
 * @property {number} refillKg 0 unless the event is a refill. addRefill adds merged refills to it.
 * @property {number | null} levelKg The level observed right after the event, if any.
 * @property {number} operatingMs `timeMs` on a clock that stops during pauses.
 * @property {number} forgottenPauseCount The PauseLog's `forgottenCount` right after the event.
 * @property {number | null} rateKgPerDay The burn rate known right after the event.
 *
 * `buildTimeline` assigns the last three properties.
 */

const KIND_ORDER = ["reading", "refill", "pauseStart", "pauseEnd"];

function compareSimultaneousEvents(event, otherEvent) {
  const kindDifference = KIND_ORDER.indexOf(event.kind) - KIND_ORDER.indexOf(otherEvent.kind);
  // A pause end sorts last, so the record that ended the pause still finds it active.
  if (event.kind === "pauseEnd" || otherEvent.kind === "pauseEnd") return kindDifference;
  const { createdAt, id } = event.record;
  const { createdAt: otherCreatedAt, id: otherId } = otherEvent.record;
  if (createdAt !== otherCreatedAt) return createdAt < otherCreatedAt ? -1 : 1;
  return kindDifference || (id < otherId ? -1 : 1);
}

function compareEvents(event, otherEvent) {
  if (event.timeMs === otherEvent.timeMs) return compareSimultaneousEvents(event, otherEvent);
  return event.timeMs < otherEvent.timeMs ? -1 : 1;
}

/** @returns {HopperEvent[]} The events up to and including `untilMs`, oldest first. */
export function listEvents({ readings, refills, boilerPauses }, untilMs) {
  const events = [];
  const addEvent = (kind, record, timestamp, refillKg = 0, levelKg = null) => {
    const timeMs = Date.parse(timestamp);
    if (record.deleted || timeMs > untilMs) return;
    events.push({
      kind,
      record,
      timeMs,
      refillKg,
      levelKg,
      operatingMs: timeMs,
      forgottenPauseCount: 0,
      rateKgPerDay: null,
    });
  };
  readings.forEach((reading) => addEvent("reading", reading, reading.at, 0, reading.level));
  refills.forEach((refill) =>
    addEvent("refill", refill, refill.at, refill.amount, refill.levelAfterKg),
  );
  for (const pause of boilerPauses) {
    // Another device with a slow clock can end a pause before its start.
    if (pause.endedAt && pause.endedAt <= pause.startedAt) continue;
    addEvent("pauseStart", pause, pause.startedAt);
    if (pause.endedAt) addEvent("pauseEnd", pause, pause.endedAt);
  }
  return events.sort(compareEvents);
}
