import { AppButton } from "../../components/button/AppButton.jsx";
import { ButtonRow } from "../../components/button/ButtonRow.jsx";
import { SyncBanner } from "../../components/household/SyncBanner.jsx";
import { SyncChip } from "../../components/household/SyncChip.jsx";
import { ScrollContent } from "../../components/layout/ScrollContent.jsx";
import { TabScreen } from "../../components/layout/TabScreen.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useFuelStatus } from "../../hooks/store/useFuelStatus.js";
import { OutlookCard } from "../outlook/OutlookCard.jsx";
import { FuelAlertBanners, ServiceBanner } from "./AlertBanners.jsx";
import { BoilerControls } from "./BoilerControls.jsx";
import { FuelStatistics } from "./FuelStatistics.jsx";
import { HopperCard } from "./HopperCard.jsx";
import { EstimateBanner, NotificationBanner, UnreadableRecordsBanner } from "./NoticeBanners.jsx";

export function DashboardScreen({ navigation }) {
  const { t } = useLocalization();
  const status = useFuelStatus();

  return (
    <TabScreen title={t("tabs.Dashboard")} accessory={<SyncChip />}>
      <ScrollContent>
        <FuelAlertBanners status={status} />
        <ServiceBanner />
        <SyncBanner />
        <UnreadableRecordsBanner />
        <NotificationBanner />
        <HopperCard status={status} />
        <FuelStatistics status={status} />
        <AppButton
          icon="plus"
          label={t("refill.title")}
          onPress={() => navigation.navigate("Refill")}
        />
        <ButtonRow>
          <AppButton
            variant="tonal"
            icon="gauge"
            label={t("reading.title")}
            onPress={() => navigation.navigate("Reading")}
          />
          <AppButton
            variant="tonal"
            icon="truck-outline"
            label={t("delivery.title")}
            onPress={() => navigation.navigate("Delivery")}
          />
        </ButtonRow>
        <EstimateBanner status={status} />
        <OutlookCard />
        <BoilerControls isPaused={status.isPaused} />
      </ScrollContent>
    </TabScreen>
  );
}
