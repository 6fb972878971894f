import { Text } from "react-native";
import { typography } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";

// Large variants grow less than body text, as they do in both platforms' own type scales.
const MAX_SCALE_BY_VARIANT = { figure: 1.3, screenTitle: 1.4, statistic: 1.6 };

/** `variant` is a key of `typography`; `color` is a palette token. */
export function AppText({ variant = "body", color = "onSurface", isCentered, style, ...props }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}

export function Caption(props) {
  return <AppText variant="caption" color="onSurfaceVariant" {...props} />;
}
