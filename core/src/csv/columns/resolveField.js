const MIN_RUNNING_TOTAL_ROW_COUNT = 3;
const ROUNDING_TOLERANCE = 0.02;
// These bounds hold in both kg and lb.
const MIN_BAG_WEIGHT = 5;
const MAX_BAG_WEIGHT = 55;
const MONEY_PATTERN = /[.,]\d\d$|[€$£]/;

/** "Pounds" is money for an owner who pays in GBP, and "Amount" if it is written like 380.50. */
function isLikelyMoney({ mayBeCost, currencyToken, samples }, { unit, currency }) {
  if (!mayBeCost) return false;
  const hasMoneyCell = samples.some((cell) => MONEY_PATTERN.test(cell));
  if (currencyToken === "£") return currency === "GBP" || (unit === "kg" && hasMoneyCell);
  return hasMoneyCell;
}

/** For an owner who uses kg, "Pounds" that are likely money are never the quantity. */
function isSterling(column, options) {
  return options.unit === "kg" && column.currencyToken === "£" && isLikelyMoney(column, options);
}

/** A header such as "Amount" names the cost if another column holds the quantity. */
function isUnnamedCost(column, otherColumns, options) {
  return (
    isLikelyMoney(column, options) &&
    otherColumns.some((other) => other.field === "amount" && !isLikelyMoney(other, options)) &&
    !otherColumns.some((other) => ["cost", "unit"].includes(other.field))
  );
}

/** Beside another cost or price, "Delivery cost" is a fee and "Paid by" is text. */
function isCostDetail({ field, mayBeFee, samples }, otherColumns) {
  const isText = samples.length > 0 && !samples.some((cell) => /\d/.test(cell));
  const isPelletCost = (other) => ["cost", "price"].includes(other.field) && !other.mayBeFee;
  return field === "cost" && (mayBeFee || isText) && otherColumns.some(isPelletCost);
}

/** True if `column` grows in each row by the number in `other`. */
function isRunningTotal({ field, numbers }, other) {
  if (field !== other.field || numbers.length < MIN_RUNNING_TOTAL_ROW_COUNT) return false;
  return numbers.slice(1).every((total, index) => {
    const increase = total - numbers[index];
    return increase > 0 && Math.abs(increase - other.numbers[index + 1]) < ROUNDING_TOLERANCE;
  });
}

/** A weight that is too small for the bag count beside it is the weight of one bag. */
function isBagWeight({ field, measure, numbers }, other) {
  const isWeight = field === "amount" && ["kg", "lb"].includes(measure?.unit);
  const isBagCount = other.field === "amount" && other.measure?.unit === "bag";
  if (!isWeight || measure.factor > 1 || !isBagCount) return false;
  const isTooSmall = (weight, index) => weight < other.numbers[index] * MIN_BAG_WEIGHT;
  return (
    numbers.every((weight) => weight >= MIN_BAG_WEIGHT && weight <= MAX_BAG_WEIGHT) &&
    numbers.some(isTooSmall)
  );
}

/** Corrects the field of `column` by the file's other columns. Null leaves the column unused. */
export function resolveField(column, columns, options) {
  const { field, isUnitPrice } = column;
  if (field === "date") return field;
  const otherColumns = columns.filter((other) => other !== column);
  if (isSterling(column, options)) {
    return otherColumns.some((other) => other.field === "cost" && !other.mayBeFee) ? null : "cost";
  }
  if (isUnnamedCost(column, otherColumns, options)) return "cost";
  if (isCostDetail(column, otherColumns)) return null;
  if (otherColumns.some((other) => isRunningTotal(column, other))) return null;
  const isDelivery = options.recordType === "delivery";
  if (isDelivery && otherColumns.some((other) => isBagWeight(column, other))) return "bagSize";
  // Beside "Price per bag", a bare "Price" is the total.
  const hasUnitPrice = otherColumns.some((other) => other.isUnitPrice);
  return field === "price" && !isUnitPrice && hasUnitPrice ? "cost" : field;
}
