/**
 * Finishes purchases that were paid while the app was closed, since Google refunds one that is
 * not acknowledged within 3 days. Only a signed-in user can have bought Pro. Never rejects.
 */
export async function finishOutstandingPurchases({ billing, tokenStore }) {
  try {
    if (await tokenStore.getToken()) await billing.finishPurchases();
  } catch (error) {
    console.warn(`finishPurchases failed with code ${error.code}`);
  }
}
