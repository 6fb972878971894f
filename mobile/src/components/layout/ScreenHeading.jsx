import { StyleSheet, View } from "react-native";
import { AppText, Caption } from "../common/AppText.jsx";
import { spacing } from "../../constants/theme/index.js";

export function ScreenHeading({ title, message, isCentered }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="screenTitle" isCentered={isCentered}>
        {title}
      </AppText>
      <Caption variant="body" isCentered={isCentered}>
        {message}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
