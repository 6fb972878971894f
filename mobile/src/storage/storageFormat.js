import { SETTINGS_ID } from "@hopperwise/core";
import { hasReadableShape } from "./recordShape.js";
import { StorageError } from "./StorageError.js";

export const FIRST_GENERATION = 1;

const FORMAT_VERSION = 1;
const POINTER_KEY = "hopperwise:pointer";
const DATA_KEY_PREFIX = "hopperwise:data:";

const getDataKey = (generation, name) => `${DATA_KEY_PREFIX}${generation}:${name}`;

/** Returns the generation that `key` belongs to, or null for a key outside any generation. */
export function parseKeyGeneration(key) {
  if (!key.startsWith(DATA_KEY_PREFIX)) return null;
  return Number.parseInt(key.slice(DATA_KEY_PREFIX.length), 10);
}

export function serializePointer(generation) {
  return [POINTER_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, generation })];
}

/** Returns the `[key, value]` pairs of the parts that are present. */
export function serializeData(generation, { entries = [], ...valuesByName }) {
  const namedValues = [
    ...entries.map((entry) => [`record:${entry.record.id}`, entry]),
    ...Object.entries(valuesByName),
  ];
  return namedValues.map(([name, value]) => [getDataKey(generation, name), JSON.stringify(value)]);
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function hasKeyWithPrefix(valuesByKey, prefix) {
  return [...valuesByKey.keys()].some((key) => key.startsWith(prefix));
}

// Only the first generation can be empty, because a replacement always stores the preferences.
function hasGeneration(valuesByKey, generation) {
  return (
    generation === FIRST_GENERATION || hasKeyWithPrefix(valuesByKey, getDataKey(generation, ""))
  );
}

/** Returns the current generation, or null on a new installation. */
export function parsePointer(valuesByKey) {
  const pointerText = valuesByKey.get(POINTER_KEY);
  if (pointerText === undefined && !hasKeyWithPrefix(valuesByKey, DATA_KEY_PREFIX)) return null;
  const pointer = parseJsonOrNull(pointerText);
  if (pointer?.formatVersion > FORMAT_VERSION) {
    const message = `formatVersion must be at most ${FORMAT_VERSION}, found ${pointer.formatVersion}`;
    throw new StorageError("newerFormat", message);
  }
  if (
    pointer?.formatVersion !== FORMAT_VERSION ||
    !hasGeneration(valuesByKey, pointer.generation)
  ) {
    throw new StorageError("damagedData", `${POINTER_KEY} is invalid, found ${pointerText}`);
  }
  return pointer.generation;
}

function parseEntries(valuesByKey, generation) {
  const recordKeyPrefix = getDataKey(generation, "record:");
  const entries = [];
  const unreadableIds = [];
  valuesByKey.forEach((text, key) => {
    if (!key.startsWith(recordKeyPrefix)) return;
    const id = key.slice(recordKeyPrefix.length);
    const entry = parseJsonOrNull(text);
    if (entry?.record?.id === id && hasReadableShape(entry.record)) entries.push(entry);
    else unreadableIds.push(id);
  });
  return { entries, unreadableIds };
}

export function parseData(valuesByKey, generation) {
  const { entries, unreadableIds } = parseEntries(valuesByKey, generation);
  const recordCount = entries.length + unreadableIds.length;
  // Without settings the app would open setup over the existing records.
  if (recordCount > 0 && !entries.some((entry) => entry.record.id === SETTINGS_ID)) {
    throw new StorageError("damagedData", `No readable settings among ${recordCount} records`);
  }
  const parseValue = (name) => parseJsonOrNull(valuesByKey.get(getDataKey(generation, name)));
  const householdLink = parseValue("householdLink");
  return {
    entries,
    unreadableIds,
    preferences: parseValue("preferences"),
    householdLink: Array.isArray(householdLink?.members) ? householdLink : null,
    purchaseIntent: parseValue("purchaseIntent"),
  };
}
