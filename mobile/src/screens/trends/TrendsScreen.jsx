import { TREND_RANGES } from "@hopperwise/core";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppButton } from "../../components/button/AppButton.jsx";
import { Banner } from "../../components/common/Banner.jsx";
import { EmptyView } from "../../components/common/EmptyView.jsx";
import { SegmentedControl } from "../../components/input/SegmentedControl.jsx";
import { ScrollContent } from "../../components/layout/ScrollContent.jsx";
import { TabScreen } from "../../components/layout/TabScreen.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { BurnRateChart } from "./BurnRateChart.jsx";
import { DailyUseChart } from "./DailyUseChart.jsx";
import { PastSeasons } from "./PastSeasons.jsx";
import { PriceChart } from "./PriceChart.jsx";
import { TrendStatistics } from "./TrendStatistics.jsx";
import { useTrends } from "./useTrends.js";

function TrendCards({ trends, navigation }) {
  const { t } = useLocalization();
  const { startDate, endDate, dailyConsumption, burnRates, priceSeries, pastSeasons } = trends;
  const period = { startDate, endDate };

  return (
    <>
      <TrendStatistics trends={trends} />
      {dailyConsumption.length > 0 && <DailyUseChart days={dailyConsumption} {...period} />}
      {burnRates.length > 0 ? (
        <BurnRateChart burnRates={burnRates} {...period} />
      ) : (
        <Banner
          icon="gauge"
          title={t("trends.burnRate.emptyTitle")}
          message={t("trends.burnRate.emptyMessage")}
          actionLabel={t("trends.burnRate.emptyAction")}
          onPress={() => navigation.navigate("Reading")}
        />
      )}
      {priceSeries.map((series) => (
        <PriceChart
          key={series.currency}
          series={series}
          today={endDate}
          showsCurrency={priceSeries.length > 1}
        />
      ))}
      {priceSeries.length === 0 && (
        <Banner
          icon="tag-outline"
          title={t("trends.price.emptyTitle")}
          message={t("trends.price.emptyMessage")}
          actionLabel={t("trends.price.emptyAction")}
          onPress={() => navigation.navigate("Delivery")}
        />
      )}
      {pastSeasons.length > 0 && <PastSeasons seasons={pastSeasons} />}
    </>
  );
}

export function TrendsScreen({ navigation }) {
  const { t } = useLocalization();
  const [range, setRange] = useState(TREND_RANGES[0]);
  const trends = useTrends(range);
  const hasConsumption = trends.dailyConsumption.length > 0;

  return (
    <TabScreen title={t("tabs.Trends")}>
      {hasConsumption && (
        <SegmentedControl
          options={TREND_RANGES.map((value) => ({ value, label: t(`trends.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
          style={styles.ranges}
        />
      )}
      <ScrollContent>
        {hasConsumption || trends.priceSeries.length > 0 ? (
          <TrendCards trends={trends} navigation={navigation} />
        ) : (
          <EmptyView
            icon="chart-bar"
            tone="fuel"
            title={t("trends.emptyTitle")}
            message={t("trends.emptyMessage")}
          >
            <AppButton
              icon="gauge"
              label={t("reading.title")}
              onPress={() => navigation.navigate("Reading")}
            />
          </EmptyView>
        )}
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  ranges: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});
