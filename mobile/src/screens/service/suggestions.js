/** Common maintenance jobs. The title of each is `service.suggestions.<key>`. */
export const SUGGESTIONS = [
  { key: "annualService", icon: "account-wrench-outline", repeatMonths: 12 },
  { key: "emptyAsh", icon: "delete-variant", repeatMonths: 1 },
  { key: "chimneySweep", icon: "broom", repeatMonths: 12 },
];
