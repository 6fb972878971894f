import { isBlankNumber } from "../cells/numbers.js";
import { QUANTITY_UNITS, resolveTon } from "../cells/quantityUnits.js";
import { countPriceUnits } from "../rows/readCost.js";
import { readQuantity } from "../rows/readQuantity.js";
import { captureRowError, getCell, getNumber } from "../rows/rowAccess.js";
import { findPlausibleCandidate } from "./findPlausibleCandidate.js";

const SAMPLE_COUNT = 50;

function inferPriceUnit(rows, candidates, context) {
  const samples = rows
    .slice(0, SAMPLE_COUNT)
    .map((row) => ({
      price: getNumber(row, "price", context),
      quantity: captureRowError(() => readQuantity(row, "amount", context)).result,
    }))
    .filter(({ quantity }) => quantity);
  return findPlausibleCandidate(candidates, context.format.currency.value, (priceUnit) =>
    samples.map(
      ({ price, quantity }) =>
        (price * countPriceUnits(quantity, priceUnit, context.sizes)) / quantity.amountKg,
    ),
  );
}

/**
 * Chooses what the price of a row without a cost refers to: the whole delivery ("total"), the unit
 * of the row's quantity ("rowUnit") or a fixed unit.
 */
export function detectPriceUnit(rows, context) {
  const hasValue = (row, field) => !isBlankNumber(getCell(row, field, context));
  const pricedRows = rows.filter((row) => hasValue(row, "price") && !hasValue(row, "cost"));
  if (pricedRows.length === 0) return { value: "total", options: [], isAssumed: false };

  const { appUnit } = context.sizes;
  const unitCandidates = ["rowUnit", "bag", resolveTon("ton", appUnit), appUnit];
  const options = ["total", ...unitCandidates];
  const { measure, isUnitPrice } = context.columns[context.mapping.price];
  if (measure) {
    const unit = resolveTon(measure.unit, appUnit);
    const isSupported = QUANTITY_UNITS.includes(unit);
    return { value: isSupported ? unit : null, options, isAssumed: !isSupported };
  }
  const value = inferPriceUnit(pricedRows, isUnitPrice ? unitCandidates : options, context);
  return { value, options, isAssumed: true };
}
