import { findLastSupplier } from "../records/index.js";
import { findLastPricedDelivery } from "../trends/index.js";
import { computePriceMinor } from "../units/index.js";

/**
 * @typedef {object} OrderPlan
 * @property {number} bagCount Whole bags.
 * @property {number} amountKg The weight of `bagCount` bags.
 * @property {{ costMinor: number, currency: string } | null} cost At the price
 *   of the last delivery that had one.
 * @property {object | null} supplier The last used Supplier record that is not archived.
 */

function estimateCost(deliveries, amountKg) {
  const delivery = findLastPricedDelivery(deliveries);
  if (!delivery) return null;
  const costMinor = Math.round(computePriceMinor(delivery, amountKg));
  return { costMinor, currency: delivery.currency };
}

/** @returns {OrderPlan} */
export function planOrder(dataset, shortfallKg) {
  const { bagSize } = dataset.settings;
  const bagCount = Math.ceil(shortfallKg / bagSize);
  const amountKg = bagCount * bagSize;
  const cost = estimateCost(dataset.deliveries, amountKg);
  return { bagCount, amountKg, cost, supplier: findLastSupplier(dataset) };
}
