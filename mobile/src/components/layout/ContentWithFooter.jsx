import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";
import { useBottomInset } from "../../hooks/useBottomInset.js";
import { ScrollContent } from "./ScrollContent.jsx";

/** Scrolling `children` above a fixed `footer`, both clear of the home indicator. */
export function ContentWithFooter({ footer, children }) {
  const bottomPadding = Math.max(useBottomInset() + spacing.xs, spacing.lg);
  return (
    <>
      <ScrollContent bottomPadding={footer ? spacing.sm : bottomPadding}>{children}</ScrollContent>
      {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
