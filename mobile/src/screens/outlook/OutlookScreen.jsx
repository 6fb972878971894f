import { findLastSupplier } from "@hopperwise/core";
import { StyleSheet } from "react-native";
import { AppText, Caption } from "../../components/common/AppText.jsx";
import { Banner } from "../../components/common/Banner.jsx";
import { Card } from "../../components/common/Card.jsx";
import { StackScreen } from "../../components/layout/StackScreen.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useFuelStatus } from "../../hooks/store/useFuelStatus.js";
import { useDataset } from "../../hooks/store/useRecordStore.js";
import { useTextLayout } from "../../hooks/useTextLayout.js";
import { InventoryChart } from "./InventoryChart.jsx";
import { LearningProgress } from "./LearningProgress.jsx";
import { OrderActions } from "./OrderActions.jsx";
import { OrderDueBanner } from "./OrderDueBanner.jsx";
import { OrderPlan } from "./OrderPlan.jsx";
import { OutlookStatistics } from "./OutlookStatistics.jsx";
import { OutlookSummary } from "./OutlookSummary.jsx";
import { SupplierRow } from "./SupplierRow.jsx";
import { useSeasonOutlook } from "./useSeasonOutlook.js";

function LearningCard({ outlook }) {
  const { t } = useLocalization();
  return (
    <Card style={styles.learningCard}>
      <AppText role="heading" variant="cardTitle">
        {t("outlook.headline.tooLittleData")}
      </AppText>
      <AppText color="onSurfaceVariant">
        {t("outlook.learningMessage", { requiredDayCount: outlook.requiredDayCount })}
      </AppText>
      <LearningProgress outlook={outlook} />
    </Card>
  );
}

export function OutlookScreen() {
  const { t } = useLocalization();
  const { isNarrow } = useTextLayout();
  const dataset = useDataset();
  const status = useFuelStatus();
  const outlook = useSeasonOutlook(dataset);
  const supplier = findLastSupplier(dataset);
  const hasForecast = outlook.state !== "tooLittleData";
  const isOrderNeeded = outlook.state === "runsOut" || status.inventoryAlert !== "ok";
  const orderPlan = outlook.orderPlan && <OrderPlan outlook={outlook} />;
  const actions = <OrderActions supplier={supplier} isOrderNeeded={isOrderNeeded} />;

  // On a narrow screen the buttons wrap, and as a footer they would cover a quarter of it.
  return (
    <StackScreen footer={!isNarrow && actions}>
      {hasForecast && <OutlookSummary outlook={outlook} />}
      <OrderDueBanner outlook={outlook} status={status} />
      {outlook.isPaused && (
        <Banner
          icon="power"
          title={t("dashboard.boilerOff")}
          message={t("outlook.assumesRestart")}
        />
      )}
      <OutlookStatistics outlook={outlook} status={status} />
      {outlook.isOrderDue && orderPlan}
      {isNarrow && actions}
      {hasForecast ? <InventoryChart outlook={outlook} /> : <LearningCard outlook={outlook} />}
      {hasForecast && (
        <Caption style={styles.basis}>
          {t(`outlook.basis.${outlook.basis.code}`, { dayCount: outlook.basis.recordedDayCount })}
        </Caption>
      )}
      {!outlook.isOrderDue && orderPlan}
      {!orderPlan && supplier && (
        <ListSection title={t("outlook.lastSupplier")}>
          <SupplierRow supplier={supplier} />
        </ListSection>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  learningCard: { gap: spacing.xs },
  basis: { paddingHorizontal: spacing.xs, marginTop: -spacing.xs },
});
