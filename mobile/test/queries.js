import { screen } from "@testing-library/react-native";

/** Returns the Dashboard figure whose label is `label`, such as "Storage" or "In the hopper". */
export const getFigure = (label) => screen.getByRole("button", { name: label });

export const findScheduledNotification = (services, key) =>
  services.notifier.getScheduledNotifications().find((notification) => notification.key === key);
