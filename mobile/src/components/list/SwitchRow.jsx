import { View } from "react-native";
import { Switch } from "react-native-paper";
import { ListRow } from "./ListRow.jsx";

/** A ListRow that toggles `value`. Screen readers get the row as one switch. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      hasChevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: "none" }}>
          <Switch value={value} disabled={isDisabled} />
        </View>
      }
      {...rowProps}
    />
  );
}
