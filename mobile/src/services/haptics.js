import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export const haptics = Platform.select({
  ios: {
    playSelection: () => Haptics.selectionAsync(),
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
  // These two effects follow the system's touch feedback setting and exist on every API level.
  android: {
    playSelection: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
    playSuccess: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
  },
});
