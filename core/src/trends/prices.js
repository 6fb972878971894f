import { excludeDeleted } from "../records/index.js";
import { computePriceMinor, getTonSizeKg } from "../units/index.js";

const getSortKey = ({ date, createdAt, id }) => `${date} ${createdAt} ${id}`;

/** Returns the deliveries that have a cost above 0, oldest first. */
function listPricedDeliveries(deliveries) {
  return sortDeliveries(deliveries.filter((delivery) => delivery.costMinor > 0));
}

function sortDeliveries(deliveries) {
  return excludeDeleted(deliveries).sort((left, right) =>
    getSortKey(left) < getSortKey(right) ? -1 : 1,
  );
}

/** Returns the latest delivery with a cost above 0, from `supplierId` if it is given, or null. */
export function findLastPricedDelivery(deliveries, supplierId) {
  const candidates = deliveries.filter(
    (delivery) => supplierId === undefined || delivery.supplierId === supplierId,
  );
  return listPricedDeliveries(candidates).at(-1) ?? null;
}

/** Returns the most recently used supplier that is neither archived nor deleted, or null. */
export function findLastSupplier({ deliveries, suppliers }) {
  const activeSuppliers = excludeDeleted(suppliers).filter((supplier) => !supplier.archived);
  const supplierById = new Map(activeSuppliers.map((supplier) => [supplier.id, supplier]));
  const candidates = deliveries.filter((delivery) => supplierById.has(delivery.supplierId));
  return supplierById.get(sortDeliveries(candidates).at(-1)?.supplierId) ?? null;
}

/**
 * Returns `[{ currency, points }]` over all deliveries, the most recently used currency first.
 * Points are oldest first. A ton is a metric tonne in kg mode and a short ton in lb mode.
 */
export function listPriceSeries({ deliveries, settings }) {
  const pricedDeliveries = listPricedDeliveries(deliveries);
  const currencies = new Set(pricedDeliveries.map((delivery) => delivery.currency).reverse());
  return [...currencies].map((currency) => ({
    currency,
    points: pricedDeliveries
      .filter((delivery) => delivery.currency === currency)
      .map((delivery) => ({
        deliveryId: delivery.id,
        date: delivery.date,
        pricePerTonMinor: computePriceMinor(delivery, getTonSizeKg(settings.unit)),
        pricePerBagMinor: computePriceMinor(delivery, settings.bagSize),
      })),
  }));
}
