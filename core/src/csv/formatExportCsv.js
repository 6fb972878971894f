import { formatRFC3339 } from "date-fns/formatRFC3339";
import Papa from "papaparse";
import { toCalendarDate } from "../dates/index.js";
import { excludeDeleted } from "../records/index.js";
import {
  convertFromKg,
  convertFromMinorUnits,
  getDecimalSeparator,
  getMinorDigits,
} from "../units/index.js";
import { EXPORT_HEADER_BY_FIELD, FORMULA_PATTERN } from "./exportFormat.js";

// Spreadsheets keep 15 digits. Rounding to them also removes the binary error of kg-to-lb.
const SIGNIFICANT_DIGITS = 15;

function getListSeparator(locale) {
  // Switzerland and Liechtenstein combine the decimal point with the semicolon.
  return getDecimalSeparator(locale) === "," || /-(CH|LI)\b/.test(locale) ? ";" : ",";
}

function localizeDecimal(text, locale) {
  // A fourth fraction digit keeps "1.125" from being read as 1125 in another locale.
  return text.replace(/\.\d{3}$/, "$&0").replace(".", getDecimalSeparator(locale));
}

function formatAmount(amountKg, { unit, locale }) {
  const amount = Number(convertFromKg(amountKg, unit).toPrecision(SIGNIFICANT_DIGITS));
  return localizeDecimal(String(amount), locale);
}

function formatCost({ costMinor, currency }, locale) {
  const cost = convertFromMinorUnits(costMinor, currency);
  return localizeDecimal(cost.toFixed(getMinorDigits(currency)), locale);
}

function buildDeliveryRow(delivery, context) {
  return {
    sortKey: `${delivery.date} 0 ${delivery.createdAt}`,
    type: "delivery",
    date: delivery.date,
    amount: formatAmount(delivery.amount, context),
    unit: context.unit,
    cost: formatCost(delivery, context.locale),
    currency: delivery.currency,
    supplier: context.supplierNameById.get(delivery.supplierId),
    note: delivery.note,
  };
}

function buildHopperRow(type, record, context) {
  const instant = new Date(record.at);
  const date = toCalendarDate(instant);
  const exactTime = formatRFC3339(instant, { fractionDigits: 3 });
  return {
    sortKey: `${date} 1 ${record.at} ${record.createdAt}`,
    type,
    date,
    time: exactTime.slice(11, 19),
    amount: formatAmount(type === "reading" ? record.level : record.amount, context),
    unit: context.unit,
    levelAfter: record.levelAfterKg ? formatAmount(record.levelAfterKg, context) : "",
    exactTime,
  };
}

function compareRows(row, otherRow) {
  if (row.sortKey === otherRow.sortKey) return 0;
  return row.sortKey < otherRow.sortKey ? -1 : 1;
}

/** Returns every delivery, refill and reading, oldest first, as CSV for `locale`'s spreadsheets. */
export function formatExportCsv(dataset, { locale }) {
  const supplierNameById = new Map(dataset.suppliers.map(({ id, name }) => [id, name]));
  const context = { locale, unit: dataset.settings.unit, supplierNameById };
  const rows = [
    ...excludeDeleted(dataset.deliveries).map((record) => buildDeliveryRow(record, context)),
    ...excludeDeleted(dataset.readings).map((record) => buildHopperRow("reading", record, context)),
    ...excludeDeleted(dataset.refills).map((record) => buildHopperRow("refill", record, context)),
  ].sort(compareRows);

  const fields = Object.keys(EXPORT_HEADER_BY_FIELD);
  const table = [EXPORT_HEADER_BY_FIELD, ...rows].map((row) => fields.map((field) => row[field]));
  const csv = Papa.unparse(table, {
    delimiter: getListSeparator(locale),
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet may be set to split at several separators at once.
    quotes: (cell) => /[,;\t]/.test(cell),
  });
  // Excel reads a CSV file as UTF-8 only after a byte order mark.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
