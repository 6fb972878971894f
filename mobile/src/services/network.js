import { addNetworkStateListener } from "expo-network";

export const network = {
  subscribe(listener) {
    let wasConnected = null;
    // Android also emits an event when only the signal strength or bandwidth changes.
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      listener(isConnected);
    });
    return () => subscription.remove();
  },
};
