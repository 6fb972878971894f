import { getAlertKind } from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../contexts/RuntimeContext.jsx";

const ROUTE_BY_ALERT_KIND = {
  hopperSoon: { name: "Refill" },
  hopperNow: { name: "Refill" },
  orderSoon: { name: "Outlook" },
  orderNow: { name: "Outlook" },
  levelCheck: { name: "Reading" },
  service: { name: "Tabs", params: { screen: "Service" } },
};

/** Opens the screen that resolves a tapped notification. */
export function useNotificationTaps() {
  const { notifier } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    return notifier.subscribeToTaps((key) => {
      const { name, params } = ROUTE_BY_ALERT_KIND[getAlertKind(key)];
      navigation.navigate(name, params, { pop: true });
    });
  }, [navigation, notifier]);
}
