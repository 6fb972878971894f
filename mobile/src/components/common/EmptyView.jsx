import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";
import { AppText } from "./AppText.jsx";
import { IconTile } from "./IconTile.jsx";

/** A centered icon, title and message. `children` are the buttons below them. */
export function EmptyView({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} />
      <AppText role="heading" variant="statistic" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.xl },
  message: { marginTop: spacing.sm, maxWidth: 320 },
  actions: { marginTop: spacing.xl, gap: spacing.md, minWidth: 220, maxWidth: "100%" },
});
