import { AppButton } from "../../components/button/AppButton.jsx";
import { AppText } from "../../components/common/AppText.jsx";
import { DetailLine, DetailPanel } from "../../components/common/DetailPanel.jsx";
import { BottomSheet } from "../../components/sheet/BottomSheet.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useExplanation } from "./useExplanation.js";

/** Shows how one Dashboard figure is calculated. `figure` is a route parameter. */
export function ExplanationSheet({ navigation, route }) {
  const { t } = useLocalization();
  const { figure } = route.params;
  const { lines, message, action } = useExplanation(figure);

  return (
    <BottomSheet
      title={t(`explanation.${figure}.title`)}
      footer={
        <AppButton
          variant="tonal"
          icon={action.icon}
          label={t(action.labelKey)}
          onPress={() => navigation.replace(action.routeName)}
        />
      }
    >
      <DetailPanel>
        {lines.map(([labelKey, value]) => (
          <DetailLine key={labelKey} label={t(labelKey)} value={value} />
        ))}
      </DetailPanel>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </BottomSheet>
  );
}
