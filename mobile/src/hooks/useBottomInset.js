import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// Android emits only the "did" events.
const SHOW_EVENTS = ["keyboardWillShow", "keyboardDidShow"];
const HIDE_EVENTS = ["keyboardWillHide", "keyboardDidHide"];

/**
 * The bottom padding of content in a KeyboardAvoidingView: the safe-area inset, or 0 while that
 * view avoids the keyboard. It ignores a keyboard that was open before it mounted, so the padding
 * is then the keyboard's height.
 */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const [keyboardInset, setKeyboardInset] = useState(() => {
    if (!Keyboard.isVisible()) return null;
    // Android reports the height without the navigation bar.
    return Keyboard.metrics().height + (Platform.OS === "android" ? bottom : 0);
  });

  useEffect(() => {
    const subscriptions = [
      ...SHOW_EVENTS.map((name) => Keyboard.addListener(name, () => setKeyboardInset(0))),
      ...HIDE_EVENTS.map((name) => Keyboard.addListener(name, () => setKeyboardInset(null))),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return keyboardInset ?? bottom;
}
