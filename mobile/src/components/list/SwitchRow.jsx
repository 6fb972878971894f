import { Switch, View } from "react-native";
import { useColors } from "../../hooks/useColors.js";
import { ListRow } from "./ListRow.jsx";

/** A ListRow that toggles `value`. Screen readers get the row as one switch. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }) {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      hasChevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: "none" }}>
          <Switch
            value={value}
            disabled={isDisabled}
            trackColor={{ false: colors.outline, true: colors.primary }}
            thumbColor={colors.switchThumb}
            ios_backgroundColor={colors.outline}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
