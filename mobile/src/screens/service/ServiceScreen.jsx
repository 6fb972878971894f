import { TabScreen } from "../../components/layout/TabScreen.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";

export function ServiceScreen() {
  const { t } = useLocalization();
  return <TabScreen title={t("tabs.Service")} />;
}
