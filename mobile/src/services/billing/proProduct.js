import { fetchProducts } from "expo-iap";

/** The subscription's product id in both stores. */
export const PRO_PRODUCT_ID = "hopperwise_pro";

function parseAppStoreProduct(product) {
  return {
    offer: {
      displayPrice: product.displayPrice,
      periodUnit: product.subscriptionPeriodUnitIOS,
      periodCount: Number(product.subscriptionPeriodNumberIOS),
    },
  };
}

function parsePlayStoreProduct(product) {
  // The list also holds promotions. The entry with the base plan's id has the recurring price.
  const basePlan = product.subscriptionOffers.find(
    ({ id, basePlanIdAndroid }) => id === basePlanIdAndroid,
  );
  if (!basePlan) return null;

  const { displayPrice, period, offerTokenAndroid } = basePlan;
  return {
    offer: { displayPrice, periodUnit: period.unit, periodCount: period.value },
    offerToken: offerTokenAndroid,
  };
}

/** Returns `{ offer, offerToken }`, or null when the store does not sell Pro to this user. */
export async function fetchProProduct() {
  const [product] = await fetchProducts({ skus: [PRO_PRODUCT_ID], type: "subs" });
  if (!product) return null;
  return product.platform === "ios"
    ? parseAppStoreProduct(product)
    : parsePlayStoreProduct(product);
}
