import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";
import { Caption } from "../common/AppText.jsx";
import { Card } from "../common/Card.jsx";
import { RowGroup } from "./RowGroup.jsx";
import { SectionHeader } from "./SectionHeader.jsx";

/** A card of rows, with an optional `title` and `summary` above and a `footnote` below. */
export function ListSection({ title, summary, footnote, children }) {
  return (
    <View>
      {title && <SectionHeader title={title} summary={summary} />}
      <Card style={styles.card}>
        <RowGroup>{children}</RowGroup>
      </Card>
      {footnote && <Caption style={styles.footnote}>{footnote}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  footnote: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
