import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";

/** Buttons side by side. They wrap onto separate lines when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  cell: { flexGrow: 1, minWidth: "47%", maxWidth: "100%" },
});
