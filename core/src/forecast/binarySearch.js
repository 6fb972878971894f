/**
 * Returns the first index from `startIndex` for which `predicate` is true, and at most `endIndex`.
 * Once true, `predicate` must stay true for every later index.
 */
export function findFirstIndex(startIndex, endIndex, predicate) {
  let lowIndex = startIndex;
  let highIndex = endIndex;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(middleIndex)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
