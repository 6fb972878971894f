import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";
import { Caption } from "../common/AppText.jsx";

export function SectionHeader({ title, summary }) {
  return (
    <View style={styles.header}>
      <Caption role="heading" variant="captionStrong">
        {title}
      </Caption>
      {summary ? <Caption variant="captionStrong">{summary}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
