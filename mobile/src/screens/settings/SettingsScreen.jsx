import { ScrollContent } from "../../components/layout/ScrollContent.jsx";
import { TabScreen } from "../../components/layout/TabScreen.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { DataSection } from "../data/DataSection.jsx";
import { AlertsSection, AppSection, BoilerSection, HouseholdSection } from "./SettingsSections.jsx";

export function SettingsScreen() {
  const { t } = useLocalization();
  return (
    <TabScreen title={t("tabs.Settings")}>
      <ScrollContent>
        <HouseholdSection />
        <BoilerSection />
        <AlertsSection />
        <DataSection />
        <AppSection />
      </ScrollContent>
    </TabScreen>
  );
}
