import { ActivityIndicator } from "react-native";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useColors } from "../../hooks/useColors.js";

export function Spinner(props) {
  const { t } = useLocalization();
  const colors = useColors();
  return (
    <ActivityIndicator aria-label={t("household.loading")} color={colors.primary} {...props} />
  );
}
