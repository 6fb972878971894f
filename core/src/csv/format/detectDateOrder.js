import { resolveDate } from "../cells/dates.js";

// The year 2033, month 11 and day 22 are distinguishable in any numeric date format.
const PROBE_DATE = new Date(2033, 10, 22, 12);

/** Returns the orders in which `locale`'s users may have written `cells`, the most likely first. */
function listCandidateOrders(cells, locale) {
  // No locale writes the month first with dots.
  const hasDots = cells.every((cell) => /\d\. ?\d+\./.test(cell));
  const probeText = new Intl.DateTimeFormat(locale).format(PROBE_DATE);
  const isMonthFirst = !hasDots && probeText.indexOf("11") < probeText.indexOf("22");
  const orders = isMonthFirst ? ["monthFirst", "dayFirst"] : ["dayFirst", "monthFirst"];

  // "25-09-12" may be a shortened ISO date.
  const mayBeIsoDates = cells.every((cell) => /\d\d-\d\d-\d\d\b/.test(cell));
  const isYearFirstLocale = /^(20)?33/.test(probeText);
  if (mayBeIsoDates && isYearFirstLocale) return ["yearFirst", ...orders];
  return mayBeIsoDates || isYearFirstLocale ? [...orders, "yearFirst"] : orders;
}

/**
 * Chooses the order in which most of a file's `{ cell, dateParts }` dates exist.
 * Returns `{ value, options, isAssumed }`; `options` is empty if no date depends on the order.
 */
export function detectDateOrder(dates, locale) {
  const unorderedDates = dates.filter(({ dateParts }) => dateParts?.order === null);
  if (unorderedDates.length === 0) return { value: "yearFirst", options: [], isAssumed: false };

  const cells = unorderedDates.map(({ cell }) => cell);
  const candidates = listCandidateOrders(cells, locale).map((order) => {
    const results = unorderedDates.map(({ dateParts }) => resolveDate(dateParts, order));
    return { order, results, validCount: results.filter(Boolean).length };
  });
  const maxValidCount = Math.max(...candidates.map(({ validCount }) => validCount));
  const best = candidates.find(({ validCount }) => validCount === maxValidCount);
  // An alternative fits as many rows with other dates, or fits a row that the best order rejects.
  const alternatives = candidates.filter(({ results, validCount }) =>
    results.some((date, index) =>
      validCount === maxValidCount ? date !== best.results[index] : date && !best.results[index],
    ),
  );
  return {
    value: best.order,
    options: [best, ...alternatives].map(({ order }) => order),
    isAssumed: alternatives.length > 0,
  };
}
