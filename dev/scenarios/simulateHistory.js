import { MS_PER_DAY, toCalendarDate } from "@hopperwise/core";
import { getDayOfYear } from "date-fns/getDayOfYear";

export const BAG_SIZE_KG = 15;
export const CAPACITY_KG = 150;
export const STARTING_INVENTORY_KG = 600;

const PALLET_KG = 975;
const REORDER_POINT_KG = 330;
const REFILL_POINT_KG = 100;
const READING_INTERVAL_DAYS = 4;

const SUPPLIERS = [
  { id: "valley", name: "Valley Pellets", phone: "01632 960123", note: "Delivers on Tuesdays" },
  { id: "northwood", name: "Northwood Fuel", phone: "01632 960456", note: "" },
  { id: "farm", name: "Farm shop", phone: "", note: "Single bags" },
].map((supplier) => ({ type: "supplier", archived: false, ...supplier }));

/** About 3,500 kg a year: a winter peak, a summer base load, and warm and cold spells. */
export function computeDailyBurnKg(date) {
  const dayNumber = date.getTime() / MS_PER_DAY;
  const winterFactor = Math.cos((2 * Math.PI * (getDayOfYear(date) - 25)) / 365);
  const weatherFactor = 1 + 0.18 * Math.sin(dayNumber / 4) + 0.08 * Math.sin(dayNumber / 1.7);
  return Math.max(1.5, 8.5 + 12.5 * winterFactor) * weatherFactor;
}

function createDelivery(date, deliveryIndex) {
  return {
    type: "delivery",
    date: toCalendarDate(date),
    amount: PALLET_KG,
    costMinor: 100 * Math.round(385 + 28 * Math.sin(deliveryIndex * 1.3)),
    currency: "EUR",
    supplierId: deliveryIndex % 3 === 1 ? "northwood" : "valley",
    note: "",
  };
}

/** Returns the drafts that a regular owner logs in the `dayCount` days before `endDate`. */
export function simulateHistory(endDate, dayCount) {
  const entries = [];
  const deliveries = [];
  let levelKg = CAPACITY_KG;
  let storageKg = STARTING_INVENTORY_KG;

  for (let daysAgo = dayCount; daysAgo >= 1; daysAgo -= 1) {
    const date = new Date(
      endDate.getFullYear(),
      endDate.getMonth(),
      endDate.getDate() - daysAgo,
      18,
      (daysAgo * 17) % 55,
    );
    levelKg -= computeDailyBurnKg(date);

    if (daysAgo === dayCount || daysAgo % READING_INTERVAL_DAYS === 0) {
      entries.push({ type: "reading", at: date.toISOString(), level: Math.round(levelKg) });
    }
    if (storageKg < REORDER_POINT_KG) {
      deliveries.push(createDelivery(date, deliveries.length));
      storageKg += PALLET_KG;
    }
    if (levelKg < REFILL_POINT_KG) {
      const amount = Math.floor((CAPACITY_KG - levelKg) / BAG_SIZE_KG) * BAG_SIZE_KG;
      const at = new Date(date.getTime() + 120_000).toISOString();
      entries.push({ type: "refill", at, amount, levelAfterKg: null });
      levelKg += amount;
      storageKg -= amount;
    }
  }
  return [...SUPPLIERS, ...deliveries, ...entries];
}
