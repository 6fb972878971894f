import * as fc from "fast-check";

/** Calls `checkValue` with `runCount` values of `arbitrary`, from a fixed seed. */
export function assertProperty(arbitrary, checkValue, runCount = 150) {
  fc.assert(fc.property(arbitrary, checkValue), { seed: 2027, numRuns: runCount });
}
