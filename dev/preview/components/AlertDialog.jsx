import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from "react-native";

const MAX_SIDE_BY_SIDE_LABEL_LENGTH = 13;

/** An alert in the style of iOS: two short buttons side by side, otherwise stacked, Cancel last. */
export function AlertDialog({ dialog, theme, onPressButton, onDismiss }) {
  const { title, message, buttons } = dialog;
  const { colors } = theme;
  const isSideBySide =
    buttons.length === 2 &&
    buttons.every(({ label }) => label.length <= MAX_SIDE_BY_SIDE_LABEL_LENGTH);
  const cancelButtons = buttons.filter(({ style }) => style === "cancel");
  const actionButtons = buttons.filter(({ style }) => style !== "cancel");
  const orderedButtons = isSideBySide
    ? [...cancelButtons, ...actionButtons]
    : [...actionButtons, ...cancelButtons];
  const surfaceColor = theme.dark ? colors.surfaceVariant : colors.surface;
  const separatorColor = theme.dark ? colors.surface : colors.outlineVariant;

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View
          role="alertdialog"
          aria-label={title}
          tabIndex={-1}
          style={[styles.dialog, { backgroundColor: separatorColor }]}
        >
          <ScrollView
            style={{ backgroundColor: surfaceColor }}
            contentContainerStyle={styles.content}
          >
            <Text style={[styles.title, { color: colors.onSurface }]}>{title}</Text>
            {message ? (
              <Text style={[styles.message, { color: colors.onSurface }]}>{message}</Text>
            ) : null}
          </ScrollView>
          <View style={[styles.buttons, isSideBySide && styles.buttonRow]}>
            {orderedButtons.map(({ label, style }) => (
              <Pressable
                key={label}
                role="button"
                onPress={() => onPressButton(label)}
                style={({ pressed }) => [
                  styles.button,
                  isSideBySide && styles.rowButton,
                  !pressed && { backgroundColor: surfaceColor },
                ]}
              >
                <Text
                  style={[
                    styles.buttonLabel,
                    style === "cancel" && styles.cancelLabel,
                    { color: style === "destructive" ? colors.error : colors.primary },
                  ]}
                >
                  {label}
                </Text>
              </Pressable>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center" },
  dialog: {
    width: 280,
    maxHeight: "90%",
    gap: 1,
    borderRadius: 18,
    overflow: "hidden",
    outlineStyle: "none",
  },
  content: { gap: 6, paddingHorizontal: 20, paddingVertical: 20 },
  title: { fontSize: 17, lineHeight: 22, fontWeight: "600", textAlign: "center" },
  message: { fontSize: 13, lineHeight: 18, textAlign: "center" },
  buttons: { gap: 1 },
  buttonRow: { flexDirection: "row" },
  button: { minHeight: 46, justifyContent: "center", padding: 8 },
  rowButton: { flex: 1 },
  buttonLabel: { fontSize: 17, textAlign: "center" },
  cancelLabel: { fontWeight: "600" },
});
