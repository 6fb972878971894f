import { convertToKg, getTonSizeKg } from "../../units/index.js";
import { createWordMap } from "./text.js";

/** Units that the owner can choose for a column whose file does not state one. */
export const QUANTITY_UNITS = ["kg", "lb", "bag", "tonne", "shortTon"];
export const LEVEL_UNITS = [...QUANTITY_UNITS, "percent", "fraction"];

const UNIT_BY_WORD = createWordMap({
  kg: "kg kgs kilo kilos kilogram kilograms kilogramm kilogramme kilogrammes",
  lb: "lb lbs pound pounds",
  bag: "bag bags sack sacks sacke saecke sacken sackanzahl sac sacs stk stuck stueck pcs",
  tonne: "tonne tonnes tonnen mt metricton metrictons",
  shortTon: "shortton shorttons uston ustons",
  ton: "t ton tons tonnage",
  percent: "% percent percentage pct prozent pourcent pourcentage",
  unsupported: `pallet pallets palette palettes paletten bigbag bigbags bucket buckets eimer seau
    seaux cm mm m m3 inch inches litre litres liter liters gallon gallons g gram grams gramm grammes
    oz kwh mwh hours stunden heures zentner`,
});

/** Returns the unit that all of the normalized `text` names, such as "lbs.", or undefined. */
export function parseUnit(text) {
  return UNIT_BY_WORD.get(text.replace(/[\s.()]/g, ""));
}

/**
 * Finds the unit in a header's tokens. Returns `{ unit, factor }` or null.
 * `factor` is 15 for "Bags (15 kg)" and 100 for "100 kg".
 */
export function findMeasure(tokens) {
  const units = tokens.map(
    (token, index) => UNIT_BY_WORD.get(token + tokens[index + 1]) ?? UNIT_BY_WORD.get(token),
  );
  const sizeIndex = tokens.findIndex(
    (token, index) => /^[1-9]/.test(token) && ["kg", "lb"].includes(units[index + 1]),
  );
  if (sizeIndex >= 0) {
    const size = tokens[sizeIndex].replace(/[.,](?=\d{3}$)/, "").replace(",", ".");
    const namesPackage = units.includes("bag") || units.includes("unsupported");
    // Any other number belongs to the title, as in "Winter 24/25 kg".
    if (namesPackage || /^1000?$/.test(size) || (sizeIndex === 0 && size.length < 4)) {
      return { unit: units[sizeIndex + 1], factor: Number(size) };
    }
  }
  const unit = units.find(Boolean);
  return unit ? { unit, factor: 1 } : null;
}

/** "ton" is a short ton for an owner who uses lb, and a tonne for one who uses kg. */
export function resolveTon(unit, appUnit) {
  if (unit !== "ton") return unit;
  return appUnit === "lb" ? "shortTon" : "tonne";
}

/** Returns NaN if `unit` has no known weight. */
export function convertQuantityToKg(quantity, unit, sizes) {
  switch (resolveTon(unit, sizes.appUnit)) {
    case "kg":
    case "lb":
      return convertToKg(quantity, unit);
    case "bag":
      return quantity * sizes.bagSizeKg;
    case "tonne":
      return quantity * getTonSizeKg("kg");
    case "shortTon":
      return quantity * getTonSizeKg("lb");
    case "percent":
      return (quantity * (sizes.hopperCapacityKg ?? NaN)) / 100;
    case "fraction":
      return quantity * (sizes.hopperCapacityKg ?? NaN);
    default:
      return NaN;
  }
}
