import { parseCurrency } from "../cells/currencies.js";
import { splitNumberCell } from "../cells/numbers.js";

/** Returns the currency of a column's header, else that of most of its cells, else undefined. */
function findColumnCurrency(column, defaultCurrency) {
  if (column.currencyToken) return parseCurrency(column.currencyToken, defaultCurrency);
  const currencies = column.samples.map((cell) =>
    parseCurrency(splitNumberCell(cell)?.label ?? "", defaultCurrency),
  );
  const isMajority = (currency) =>
    currencies.filter((other) => other === currency).length > currencies.length / 2;
  return currencies.find(isMajority);
}

/** Chooses the currency of the costs whose row states none. Any ISO 4217 code can replace it. */
export function detectCurrency({ columns, mapping }, defaultCurrency) {
  const moneyColumns = [columns[mapping.cost], columns[mapping.price]].filter(Boolean);
  const statedCurrency = moneyColumns
    .map((column) => findColumnCurrency(column, defaultCurrency))
    .find(Boolean);
  const isAssumed = moneyColumns.length > 0 && !statedCurrency && !("currency" in mapping);
  return { value: statedCurrency ?? defaultCurrency, options: [], isAssumed };
}
