import { randomUUID } from "node:crypto";
import { computeNextUpdatedAt } from "@hopperwise/core";
import { buildReading, getDayInstant } from "@hopperwise/core/test/builders.js";

export function buildReadings(readingCount) {
  return Array.from({ length: readingCount }, () => buildReading(0, 50));
}

/** Returns the next version of `record`. */
export function editRecord(record, fields) {
  const updatedAt = computeNextUpdatedAt(record, getDayInstant(0));
  return { ...record, updatedAt, changeId: randomUUID(), ...fields };
}

export const listIds = (records) => records.map((record) => record.id);
