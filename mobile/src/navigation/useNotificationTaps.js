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

/** Opens the screen that resolves a tapped notification, and closes the others above the tabs. */
export function useNotificationTaps() {
  const { notifier } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    return notifier.subscribeToTaps((key) => {
      const { name, params } = ROUTE_BY_ALERT_KIND[getAlertKind(key)];
      if (name === "Tabs") {
        navigation.popTo(name, params);
      } else {
        // An open sheet may edit another record, and iOS shows no back button on a screen above it.
        const [tabsRoute] = navigation.getState().routes;
        navigation.reset({ index: 1, routes: [tabsRoute, { name }] });
      }
    });
  }, [navigation, notifier]);
}
