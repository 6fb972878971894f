import * as SystemUI from "expo-system-ui";
import { Appearance } from "react-native";

export const appearance = {
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === "system" ? "unspecified" : colorScheme);
  },
  setBackgroundColor: (color) => SystemUI.setBackgroundColorAsync(color),
};
