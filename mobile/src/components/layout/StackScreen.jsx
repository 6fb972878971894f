import { useHeaderHeight } from "@react-navigation/elements";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ContentWithFooter } from "./ContentWithFooter.jsx";

/** Frame of a screen in the native stack. `footer` stays above the keyboard. */
export function StackScreen({ footer, children }) {
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  const paddingTop = headerHeight === 0 ? insets.top : 0;

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.screen, { paddingTop }]}
    >
      <ContentWithFooter footer={footer}>{children}</ContentWithFooter>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
