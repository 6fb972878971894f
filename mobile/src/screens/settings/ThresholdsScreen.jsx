import { StyleSheet, View } from "react-native";
import { FormActions } from "../../components/button/FormActions.jsx";
import { Banner } from "../../components/common/Banner.jsx";
import { Card } from "../../components/common/Card.jsx";
import { NumberField } from "../../components/input/NumberField.jsx";
import { StackScreen } from "../../components/layout/StackScreen.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { SectionHeader } from "../../components/list/SectionHeader.jsx";
import { SwitchRow } from "../../components/list/SwitchRow.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useCanEditSharedData } from "../../hooks/store/useCanEditSharedData.js";
import { useThresholdsForm } from "./useThresholdsForm.js";

const FIELDS_BY_SECTION = {
  hopperSection: [
    { name: "hopperSoonDays", alertKind: "hopperSoon", suffixKey: "daysSuffix" },
    { name: "hopperNowPct", alertKind: "hopperNow", suffixKey: "percentSuffix" },
  ],
  orderSection: [
    { name: "orderSoonDays", alertKind: "orderSoon", suffixKey: "daysSuffix" },
    { name: "orderNowDays", alertKind: "orderNow", suffixKey: "daysSuffix" },
  ],
};

export function ThresholdsScreen() {
  const { t } = useLocalization();
  const canEdit = useCanEditSharedData();
  const form = useThresholdsForm();

  return (
    <StackScreen footer={canEdit && <FormActions form={form} />}>
      {!canEdit && <Banner icon="lock-outline" message={t("settings.ownerOnly")} />}
      {Object.entries(FIELDS_BY_SECTION).map(([sectionKey, fields]) => (
        <View key={sectionKey}>
          <SectionHeader title={t(`settings.Thresholds.${sectionKey}`)} />
          <Card style={styles.card}>
            {fields.map(({ name, alertKind, suffixKey }) => (
              <NumberField
                key={name}
                label={t(`alerts.${alertKind}`)}
                suffix={t(`settings.Thresholds.${suffixKey}`)}
                inputMode="numeric"
                editable={canEdit}
                {...form.getFieldProps(name)}
              />
            ))}
          </Card>
        </View>
      ))}
      <ListSection>
        <SwitchRow
          icon="gauge"
          title={t("settings.Thresholds.levelCheck")}
          subtitle={t("settings.Thresholds.levelCheckHint")}
          isDisabled={!canEdit}
          {...form.getFieldProps("levelCheckEnabled")}
        />
      </ListSection>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
