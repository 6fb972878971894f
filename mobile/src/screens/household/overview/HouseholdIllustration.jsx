import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/common/Icon.jsx";
import { IconTile } from "../../../components/common/IconTile.jsx";
import { HopperGauge } from "../../../components/gauge/HopperGauge.jsx";
import { spacing } from "../../../constants/theme/index.js";
import { useTextLayout } from "../../../hooks/useTextLayout.js";

/** Two people connected to one hopper. */
export function HouseholdIllustration() {
  const { isNarrow } = useTextLayout();
  const tileSize = isNarrow ? 44 : 56;
  return (
    <View style={styles.row}>
      <IconTile icon="account" size={tileSize} />
      <Icon name="dots-horizontal" size={28} color="outline" />
      <HopperGauge percent={70} width={isNarrow ? 56 : 88} />
      <Icon name="dots-horizontal" size={28} color="outline" />
      <IconTile icon="account" tone="fuel" size={tileSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.sm },
});
