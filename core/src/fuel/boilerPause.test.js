import { describe, expect, test } from "vitest";
import {
  buildBoilerPause,
  buildDataset,
  buildReading,
  buildRefill,
  getDayInstant,
} from "../../test/builders.js";
import { computeFuelStatus, findPauseEndedBy } from "./index.js";

const MAY_FIRST = 117;
const OCTOBER_FIRST = 270;
// 8 kg/day
const READINGS = [buildReading(MAY_FIRST - 5, 120), buildReading(MAY_FIRST, 80)];
const OPEN_PAUSE = buildBoilerPause(MAY_FIRST, null);
const CLOSED_PAUSE = buildBoilerPause(MAY_FIRST, OCTOBER_FIRST);

const computeStatus = (records, dayIndex) =>
  computeFuelStatus(buildDataset(records), getDayInstant(dayIndex));

describe("a boiler pause", () => {
  test("burns nothing", () => {
    expect(computeStatus([...READINGS, CLOSED_PAUSE], OCTOBER_FIRST).hopperLevelKg).toBe(80);
  });

  test("is followed by burning at the previous rate", () => {
    expect(computeStatus([...READINGS, CLOSED_PAUSE], OCTOBER_FIRST + 2).hopperLevelKg).toBe(64);
  });

  test("suppresses the hopper alert", () => {
    const records = [buildReading(MAY_FIRST, 0), OPEN_PAUSE];
    expect(computeStatus(records, 200)).toMatchObject({ isPaused: true, hopperAlert: "ok" });
  });

  test("suppresses isLevelStale", () => {
    expect(computeStatus([...READINGS, OPEN_PAUSE], 200).isLevelStale).toBe(false);
  });

  test("is excluded from the burn rate", () => {
    const records = [buildReading(0, 150), buildBoilerPause(2, 12), buildReading(14, 110)];
    expect(computeStatus(records, 14).burnRateKgPerDay).toBe(10);
  });

  test("counts once where it overlaps another pause", () => {
    const records = [...READINGS, CLOSED_PAUSE, buildBoilerPause(200, OCTOBER_FIRST + 1)];
    expect(computeStatus(records, OCTOBER_FIRST + 2).hopperLevelKg).toBe(72);
  });

  test("is ignored when endedAt precedes startedAt", () => {
    const records = [...READINGS, buildBoilerPause(MAY_FIRST, MAY_FIRST - 1)];
    expect(computeStatus(records, MAY_FIRST + 1).hopperLevelKg).toBe(72);
  });
});

describe("a forgotten pause", () => {
  test.each([
    ["is still open", null],
    ["was closed at the lower reading", MAY_FIRST + 8],
  ])("excludes its span from the burn rate when it %s", (_, endDayIndex) => {
    const pause = buildBoilerPause(MAY_FIRST + 1, endDayIndex);
    const records = [...READINGS, pause, buildReading(MAY_FIRST + 8, 10)];
    expect(computeStatus(records, MAY_FIRST + 8).burnRateKgPerDay).toBe(8);
  });

  test("excludes the span that contains the refill that ended it", () => {
    const records = [...READINGS, OPEN_PAUSE, buildRefill(122, 30), buildReading(123, 10)];
    expect(computeStatus(records, 123).burnRateKgPerDay).toBe(8);
  });

  test("is followed by burning from the refill that ended it", () => {
    const records = [...READINGS, OPEN_PAUSE, buildRefill(OCTOBER_FIRST, 30)];
    expect(computeStatus(records, OCTOBER_FIRST + 1).hopperLevelKg).toBe(102);
  });
});

describe("a level that is recorded minutes after the owner ended a pause", () => {
  const dayIndex = OCTOBER_FIRST + 0.001;
  const computeRate = (records) =>
    computeStatus([...READINGS, CLOSED_PAUSE, ...records], dayIndex + 3).burnRateKgPerDay;

  test.each([
    ["reading", [buildReading(dayIndex, 30), buildReading(dayIndex + 3, 0)]],
    [
      "refill to the top",
      [buildRefill(dayIndex, 120, { levelAfterKg: 150 }), buildReading(dayIndex + 3, 120)],
    ],
  ])("excludes the pause's span when a %s shows 50 kg less", (_, records) => {
    expect(computeRate(records)).toBeCloseTo(10);
  });

  test("keeps the pause's span when the difference is within the reading error", () => {
    const records = [buildReading(dayIndex, 77), buildReading(dayIndex + 3, 47)];
    expect(computeRate(records)).toBeCloseTo(11);
  });
});

describe("isPaused", () => {
  test.each([
    [true, "during an open pause", [OPEN_PAUSE], 200],
    [false, "from endedAt on", [CLOSED_PAUSE], OCTOBER_FIRST],
    [false, "after a refill within an open pause", [OPEN_PAUSE, buildRefill(199, 15)], 200],
    [true, "after a refill within a closed pause", [CLOSED_PAUSE, buildRefill(199, 15)], 200],
  ])("is %s %s", (expected, _, records, dayIndex) => {
    expect(computeStatus([...READINGS, ...records], dayIndex).isPaused).toBe(expected);
  });
});

describe("findPauseEndedBy", () => {
  const findPause = (pause, draft) => findPauseEndedBy(buildDataset([...READINGS, pause]), draft);

  test.each([
    ["a refill", buildRefill(200, 15)],
    ["a lower reading", buildReading(200, 79)],
  ])("returns the open pause for %s", (_, draft) => {
    expect(findPause(OPEN_PAUSE, draft)).toBe(OPEN_PAUSE);
  });

  test.each([
    ["an equal reading", buildReading(200, 80)],
    ["a reading that is lower only by rounding", buildReading(200, 79.6)],
    ["a refill dated before the pause", buildRefill(MAY_FIRST - 1, 15)],
  ])("returns null for %s", (_, draft) => {
    expect(findPause(OPEN_PAUSE, draft)).toBeNull();
  });

  test("returns null for an edit that corrects a reading to the paused level", () => {
    const reading = buildReading(200, 130);
    const dataset = buildDataset([...READINGS, OPEN_PAUSE, reading]);
    expect(findPauseEndedBy(dataset, { ...reading, level: 80 })).toBeNull();
  });

  test("returns a pause that a later refill ended for a backdated refill", () => {
    const dataset = buildDataset([...READINGS, CLOSED_PAUSE, buildRefill(OCTOBER_FIRST, 30)]);
    expect(findPauseEndedBy(dataset, buildRefill(OCTOBER_FIRST - 7, 30))).toBe(CLOSED_PAUSE);
  });

  test("returns null for a refill within a closed pause", () => {
    expect(findPause(CLOSED_PAUSE, buildRefill(200, 15))).toBeNull();
  });
});
