import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { ErrorBanner } from "../common/ErrorBanner.jsx";
import { AppButton } from "./AppButton.jsx";

/** Footer for a `form` from useRecordForm: its save error, Delete when editing, and Save. */
export function FormActions({ form, saveLabel }) {
  const { t } = useLocalization();
  return (
    <>
      <ErrorBanner message={form.errorMessage} />
      <View style={styles.row}>
        {form.deleteRecord && (
          <AppButton
            variant="destructive"
            label={t("common.delete")}
            onPress={form.deleteRecord}
            style={styles.deleteButton}
          />
        )}
        <AppButton
          label={saveLabel ?? t("common.save")}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  deleteButton: { flexGrow: 1 },
  saveButton: { flexGrow: 4, maxWidth: "100%" },
});
