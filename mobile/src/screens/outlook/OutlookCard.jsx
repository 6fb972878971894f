export function OutlookCard() {
  return null;
}
