import { Alert } from "react-native";

export const dialogs = {
  showDialog({ title, message, buttons }) {
    // Android ignores `style` and makes the last button the positive one, so Cancel goes first.
    const orderedButtons = [
      ...buttons.filter(({ style }) => style === "cancel"),
      ...buttons.filter(({ style }) => style !== "cancel"),
    ];
    return new Promise((resolve) => {
      const alertButtons = orderedButtons.map(({ label, value, style }) => ({
        text: label,
        style,
        onPress: () => resolve(value),
      }));
      Alert.alert(title, message, alertButtons, {
        cancelable: true,
        onDismiss: () => resolve(null),
      });
    });
  },
};
