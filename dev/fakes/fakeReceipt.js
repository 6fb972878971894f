const RECEIPT_PATTERN = /^fake-receipt:([^:]+):(.+)$/;

export function createFakeReceipt({ userId, purchaseId }) {
  return `fake-receipt:${userId}:${purchaseId}`;
}

/** Returns `{ userId, purchaseId }`, or null when `receipt` is not from createFakeReceipt. */
export function parseFakeReceipt(receipt) {
  const match = RECEIPT_PATTERN.exec(receipt);
  return match ? { userId: match[1], purchaseId: match[2] } : null;
}
