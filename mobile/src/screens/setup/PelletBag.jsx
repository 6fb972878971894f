import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { AppText } from "../../components/common/AppText.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";

const BAG_PATH = "M14 4Q75 12 136 4L133 24Q150 95 133 166L136 186Q75 178 14 186L17 166Q0 95 17 24Z";
const SEAMS_PATH = "M24 24Q75 30 126 24M24 166Q75 160 126 166";
const PELLETS_PATH = "M44 48l7-5M70 43l9 3M99 49l6-6M42 141l8 4M71 146l8-5M100 140l7 6";

/** An illustration of a pellet bag with `label` printed on it, centered in the remaining space. */
export function PelletBag({ label }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={150} height={190}>
        <G strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d={BAG_PATH} fill={colors.pelletTop} stroke={colors.pelletBottom} strokeWidth={3} />
          <Path d={SEAMS_PATH} stroke={colors.pelletShadow} strokeWidth={2} strokeDasharray="4 6" />
          <Path d={PELLETS_PATH} stroke={colors.pelletBottom} strokeWidth={6} />
        </G>
        <Rect x={24} y={64} width={102} height={62} rx={14} fill={colors.fuelContainer} />
      </Svg>
      <AppText
        variant="statistic"
        color="onFuelContainer"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.lg },
  label: { position: "absolute", width: 94 },
});
