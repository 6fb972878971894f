import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { ChartFrame } from "../../components/chart/ChartFrame.jsx";
import { useChartLayout } from "../../components/chart/useChartLayout.js";
import { AppText, Caption } from "../../components/common/AppText.jsx";
import { Badge } from "../../components/common/Badge.jsx";
import { Card } from "../../components/common/Card.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useVisibleDataset } from "../../hooks/store/useRecordStore.js";
import { formatHeadline } from "./formatHeadline.js";
import { listProjectedPoints } from "./inventoryPoints.js";
import { LearningProgress } from "./LearningProgress.jsx";
import { ProjectionMarks } from "./ProjectionMarks.jsx";
import { useSeasonOutlook } from "./useSeasonOutlook.js";

function OutlookBadge({ outlook }) {
  const { t, formatShortDate } = useLocalization();
  const { formatWeight } = useFuelFormat();
  if (outlook.isOrderDue) return <Badge tone="warning" label={t("outlook.badge.orderDue")} />;
  if (outlook.state === "lastsSeason") {
    const amount = formatWeight(outlook.leftoverKg, 0);
    return <Badge icon="check" label={t("outlook.badge.leftover", { amount })} />;
  }
  const date = formatShortDate(outlook.orderByDate, outlook.today);
  return <Badge label={t("outlook.badge.orderBy", { date })} />;
}

// The card renders again whenever the Dashboard gains or loses focus.
const ProjectionChart = memo(function ProjectionChartContent({ outlook }) {
  const points = listProjectedPoints(outlook, useFuelFormat().unit);
  const frameProps = useChartLayout({
    points,
    startDate: outlook.today,
    endDate: points.at(-1).date,
    height: 60,
    hasValueAxis: false,
  });
  return (
    <ChartFrame {...frameProps}>
      <ProjectionMarks points={points} runOutDate={outlook.runOutDate} />
    </ChartFrame>
  );
});

// The Dashboard renders every minute.
export const OutlookCard = memo(function OutlookCardContent() {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const outlook = useSeasonOutlook(useVisibleDataset());
  const hasForecast = outlook.state !== "tooLittleData";

  return (
    <Card onPress={() => navigation.navigate("Outlook")} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Caption>{t("outlook.title")}</Caption>
          <AppText variant="cardTitle">{formatHeadline(outlook, localization)}</AppText>
        </View>
        {hasForecast && <OutlookBadge outlook={outlook} />}
      </View>
      {outlook.isPaused && <Caption>{t("outlook.assumesRestart")}</Caption>}
      {hasForecast ? <ProjectionChart outlook={outlook} /> : <LearningProgress outlook={outlook} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  titles: { flexShrink: 1 },
});
