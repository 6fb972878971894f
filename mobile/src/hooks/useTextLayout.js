import { useWindowDimensions } from "react-native";

/**
 * Classifies the window by how much text fits on a line. `isNarrow` is true on 320 pt phones.
 * `isStacked` is true at large text sizes, where columns must become rows.
 */
export function useTextLayout() {
  const { width, fontScale } = useWindowDimensions();
  const effectiveWidth = width / fontScale;
  return { isNarrow: effectiveWidth < 360, isStacked: effectiveWidth < 290 };
}
