import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { darkPalette, lightPalette } from "./palettes.js";

export * from "./metrics.js";
export * from "./tones.js";

/** Maps every Material color role onto `palette`, so that no Paper default remains. */
function createPaperTheme(baseTheme, palette) {
  const { surface } = palette;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { letterSpacing: 0 } }),
    colors: {
      ...palette,
      onBackground: palette.onSurface,
      onPrimaryContainer: palette.primary,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      tertiary: palette.fuel,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.fuelContainer,
      onTertiaryContainer: palette.onFuelContainer,
      onErrorContainer: palette.error,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.onSurfaceVariant,
      scrim: palette.backdrop,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createPaperTheme(MD3LightTheme, lightPalette);
export const darkTheme = createPaperTheme(MD3DarkTheme, darkPalette);

export function createNavigationTheme({ dark, colors }) {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
