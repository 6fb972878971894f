import { excludeDeleted, findNewest, sortNewestFirst } from "../records/index.js";
import { computePriceMinor, getTonSizeKg } from "../units/index.js";

const hasCost = (delivery) => delivery.costMinor > 0;

/** Returns the latest delivery with a cost above 0, from `supplierId` if it is given, or null. */
export function findLastPricedDelivery(deliveries, supplierId) {
  const supplierDeliveries = deliveries.filter(
    (delivery) => supplierId === undefined || delivery.supplierId === supplierId,
  );
  return findNewest(supplierDeliveries.filter(hasCost), "date");
}

/**
 * Returns `[{ currency, points }]` over all deliveries, the most recently used currency first.
 * Points are oldest first. A ton is a metric tonne in kg mode and a short ton in lb mode.
 */
export function listPriceSeries({ deliveries, settings }) {
  const pricedDeliveries = sortNewestFirst(excludeDeleted(deliveries).filter(hasCost), "date");
  const currencies = new Set(pricedDeliveries.map((delivery) => delivery.currency));
  return [...currencies].map((currency) => ({
    currency,
    points: pricedDeliveries
      .filter((delivery) => delivery.currency === currency)
      .reverse()
      .map((delivery) => ({
        deliveryId: delivery.id,
        date: delivery.date,
        pricePerTonMinor: computePriceMinor(delivery, getTonSizeKg(settings.unit)),
        pricePerBagMinor: computePriceMinor(delivery, settings.bagSize),
      })),
  }));
}
