import { AMOUNT_TOLERANCE_KG } from "../units/index.js";
import { estimateLevelKg } from "./levelEstimate.js";
import { computeStorageKg } from "./storage.js";
import { buildRecentTimeline, projectLevelKg } from "./timeline.js";

/**
 * Returns the hopper percentage and the storage before and after an unsaved refill, and the
 * amount that would not fit. `id` names the record that an edit replaces. `at` is a Date.
 */
export function previewRefill(dataset, { id, at, amountKg, isFilledToTop }) {
  const capacityKg = dataset.settings.hopperCapacity;
  const savedRefill = dataset.refills.find((refill) => refill.id === id);
  const otherRefills = dataset.refills.filter((refill) => refill !== savedRefill);
  const draft = { ...savedRefill, at: at.toISOString(), amount: amountKg };
  const datasetBefore = { ...dataset, refills: otherRefills };

  const timeline = buildRecentTimeline(datasetBefore, at.getTime());
  const levelBeforeKg = projectLevelKg(timeline, at.getTime()) ?? 0;
  const levelAfterKg = isFilledToTop ? capacityKg : levelBeforeKg + amountKg;
  // Without a burn rate, levelBeforeKg never falls and every refill would seem to overflow.
  const excessKg = estimateLevelKg(timeline, at.getTime()) + amountKg - capacityKg;

  return {
    percentBefore: (levelBeforeKg / capacityKg) * 100,
    percentAfter: Math.min(levelAfterKg / capacityKg, 1) * 100,
    overflowKg: !isFilledToTop && excessKg > AMOUNT_TOLERANCE_KG ? excessKg : 0,
    storageBeforeKg: computeStorageKg(datasetBefore),
    storageAfterKg: computeStorageKg({ ...dataset, refills: [...otherRefills, draft] }),
  };
}
