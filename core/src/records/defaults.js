export const DEFAULT_SETTINGS = {
  preferredAlertHour: 8,
  preferredAlertMinute: 0,
  hopperSoonDays: 2,
  hopperNowPct: 10,
  orderSoonDays: 21,
  orderNowDays: 7,
  seasonStartMonth: 9,
  levelCheckEnabled: true,
};
