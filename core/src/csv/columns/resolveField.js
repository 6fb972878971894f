const MIN_RUNNING_TOTAL_ROW_COUNT = 3;
const ROUNDING_TOLERANCE = 0.02;
// These bounds hold in both kg and lb.
const MIN_BAG_WEIGHT = 5;
const MAX_BAG_WEIGHT = 55;
const MONEY_PATTERN = /[.,]\d\d$|[€$£]/;

const isLikelyMoney = ({ mayBeCost, samples }) =>
  mayBeCost && samples.some((cell) => MONEY_PATTERN.test(cell));

/** Beside a quantity and without a cost column, an "Amount" such as 380.50 is the cost. */
function isUnnamedCost(column, otherColumns) {
  return (
    isLikelyMoney(column) &&
    otherColumns.some((other) => other.field === "amount" && !isLikelyMoney(other)) &&
    !otherColumns.some((other) => ["cost", "unit"].includes(other.field))
  );
}

/** Beside another cost or price, "Delivery cost" is a fee and "Paid by" is text. */
function isCostDetail({ field, mayBeFee, samples }, otherColumns) {
  const isText = samples.length > 0 && !samples.some((cell) => /\d/.test(cell));
  const isPelletCost = (other) => ["cost", "price"].includes(other.field) && !other.mayBeFee;
  return field === "cost" && (mayBeFee || isText) && otherColumns.some(isPelletCost);
}

function isCumulativeSum(totals, values) {
  return totals.slice(1).every((total, index) => {
    const increase = total - totals[index];
    return increase > 0 && Math.abs(increase - values[index + 1]) < ROUNDING_TOLERANCE;
  });
}

/** True if `column` accumulates the numbers in `other`, in either sort direction. */
function isRunningTotal({ field, numbers }, other) {
  if (field !== other.field || numbers.length < MIN_RUNNING_TOTAL_ROW_COUNT) return false;
  return (
    isCumulativeSum(numbers, other.numbers) ||
    isCumulativeSum([...numbers].reverse(), [...other.numbers].reverse())
  );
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
export function resolveField(column, columns, recordType) {
  const { field, isUnitPrice } = column;
  if (field === "date") return field;
  const otherColumns = columns.filter((other) => other !== column);
  if (isUnnamedCost(column, otherColumns)) return "cost";
  if (isCostDetail(column, otherColumns)) return null;
  if (otherColumns.some((other) => isRunningTotal(column, other))) return null;
  const isDelivery = recordType === "delivery";
  if (isDelivery && otherColumns.some((other) => isBagWeight(column, other))) return "bagSize";
  // Beside "Price per bag", a bare "Price" is the total.
  const hasUnitPrice = otherColumns.some((other) => other.isUnitPrice);
  return field === "price" && !isUnitPrice && hasUnitPrice ? "cost" : field;
}
