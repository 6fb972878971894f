import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";
import { useTextLayout } from "../../hooks/useTextLayout.js";
import { AppText, Caption } from "../common/AppText.jsx";
import { Icon } from "../common/Icon.jsx";
import { IconTile } from "../common/IconTile.jsx";
import { Touchable } from "../common/Touchable.jsx";

/**
 * From left to right: `icon` or `leading`, `title` over `subtitle`, `value` over `valueCaption`,
 * `trailing`, and a chevron if the row is a button. Other props go to the container.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  valueCaption,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...props
}) {
  const { isStacked } = useTextLayout();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={[styles.content, !isStacked && styles.contentRow]}>
        <View style={!isStacked && styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          {subtitle ? <Caption>{subtitle}</Caption> : null}
        </View>
        {value ? <RowValue value={value} caption={valueCaption} isStacked={isStacked} /> : null}
      </View>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" />
        </View>
      )}
    </Container>
  );
}

function RowValue({ value, caption, isStacked }) {
  const textStyle = !isStacked && styles.valueText;
  return (
    <View style={!isStacked && styles.value}>
      <AppText
        variant={caption ? "bodyStrong" : "body"}
        color={caption ? "onSurface" : "onSurfaceVariant"}
        style={textStyle}
      >
        {value}
      </AppText>
      {caption && <Caption style={textStyle}>{caption}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: 10,
  },
  content: { flex: 1 },
  contentRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
  value: { maxWidth: "60%" },
  valueText: { textAlign: "right" },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
