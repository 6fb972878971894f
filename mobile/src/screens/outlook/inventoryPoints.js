import { convertFromKg } from "@hopperwise/core";

export function listPastPoints({ pastInventory }, unit) {
  return pastInventory.map((point) => ({ ...point, value: convertFromKg(point.totalKg, unit) }));
}

export function listProjectedPoints({ projectedInventory }, unit) {
  return projectedInventory.map((point) => ({
    ...point,
    value: convertFromKg(point.totalKg, unit),
    minValue: convertFromKg(point.minKg, unit),
    maxValue: convertFromKg(point.maxKg, unit),
  }));
}
