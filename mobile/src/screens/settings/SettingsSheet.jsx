import { useRoute } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { FormActions } from "../../components/button/FormActions.jsx";
import { Caption } from "../../components/common/AppText.jsx";
import { BottomSheet } from "../../components/sheet/BottomSheet.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";

/** Frame of the editor of one setting. Its texts are under `settings.<route name>`. */
export function SettingsSheet({ form, children }) {
  const { t } = useLocalization();
  const { name } = useRoute();
  return (
    <BottomSheet title={t(`settings.${name}.title`)} footer={<FormActions form={form} />}>
      <Caption variant="body" style={styles.message}>
        {t(`settings.${name}.message`)}
      </Caption>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
});
