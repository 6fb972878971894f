import { StyleSheet, View } from "react-native";
import { TONES } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { Icon } from "./Icon.jsx";

export function IconTile({ icon, tone = "primary", size = 36 }) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.29, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
