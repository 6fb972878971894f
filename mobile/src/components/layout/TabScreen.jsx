import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MIN_TOUCH_SIZE, spacing } from "../../constants/theme/index.js";
import { AppText } from "../common/AppText.jsx";

/** Frame of a bottom tab: a large title with an optional `accessory`, above `children`. */
export function TabScreen({ title, accessory, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
  },
});
