import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii, spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useHideSnackbar } from "../../contexts/SnackbarContext.jsx";
import { useColors } from "../../hooks/useColors.js";
import { IconButton } from "../button/IconButton.jsx";
import { AppText } from "../common/AppText.jsx";
import { ContentWithFooter } from "../layout/ContentWithFooter.jsx";
import { useSheetDrag } from "./useSheetDrag.js";

/** Frame of a route with `isSheet`. `footer` stays above the keyboard. */
export function BottomSheet({ title, footer, children }) {
  const { t } = useLocalization();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const closeSheet = () => navigation.goBack();
  const { dragGesture, dragStyle } = useSheetDrag(closeSheet);
  const sheetStyle = { backgroundColor: colors.surface, marginTop: insets.top + spacing.md };

  // The previous action's snackbar would cover the sheet's last field.
  const hideSnackbar = useHideSnackbar();
  useEffect(() => hideSnackbar(), [hideSnackbar]);

  // A native modal lies outside the app's gesture root on Android, so the sheet has its own.
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.backdrop }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable aria-hidden onPress={closeSheet} style={StyleSheet.absoluteFill} />
        <Animated.View
          aria-modal
          onAccessibilityEscape={closeSheet}
          style={[styles.sheet, sheetStyle, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.outline }]} />
              <View style={styles.header}>
                <AppText role="heading" variant="statistic" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label={t("common.close")} onPress={closeSheet} />
              </View>
            </View>
          </GestureDetector>
          <ContentWithFooter footer={footer}>{children}</ContentWithFooter>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
  container: { flex: 1, justifyContent: "flex-end" },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: radii.round,
    marginTop: spacing.sm,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
