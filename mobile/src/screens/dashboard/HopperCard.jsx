import { countCalendarDays, toCalendarDate } from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText, Caption } from "../../components/common/AppText.jsx";
import { Card } from "../../components/common/Card.jsx";
import { HopperGauge } from "../../components/gauge/HopperGauge.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useNow } from "../../hooks/store/useNow.js";
import { useSettings } from "../../hooks/store/useRecordStore.js";
import { useTextLayout } from "../../hooks/useTextLayout.js";
import { formatDaysLeft } from "./formatDaysLeft.js";

const JUST_NOW_MS = 15 * 60_000;

function formatLastCheck(status, now, { t, formatDate, formatShortDate }) {
  const { lastReadingAt, burnRateKgPerDay, hasRefillAfterReading } = status;
  if (!lastReadingAt) return t("dashboard.neverChecked");
  if (now - lastReadingAt < JUST_NOW_MS) return t("dashboard.checkedJustNow");
  if (burnRateKgPerDay === null && hasRefillAfterReading) return t("dashboard.useNotCounted");

  const today = toCalendarDate(now);
  const readingDate = toCalendarDate(lastReadingAt);
  const ageDays = countCalendarDays(readingDate, today);
  let day = formatShortDate(readingDate, today);
  if (ageDays === 0) day = t("dashboard.today");
  else if (ageDays === 1) day = t("dashboard.yesterday");
  else if (ageDays < 7) day = formatDate(readingDate, "weekday");
  return t(burnRateKgPerDay === null ? "dashboard.checked" : "dashboard.estimated", { day });
}

export function HopperCard({ status }) {
  const localization = useLocalization();
  const { t, formatNumber } = localization;
  const { formatWeight, formatWeightNumber } = useFuelFormat();
  const { hopperCapacity } = useSettings();
  const { isNarrow, isStacked } = useTextLayout();
  const navigation = useNavigation();
  const now = useNow();
  const percentColor = status.hopperAlert === "now" ? "error" : "onSurface";
  const isLevelKnown = status.hopperLevelKg !== null;

  return (
    <Card
      accessibilityHint={t("explanation.hint")}
      onPress={() => navigation.navigate("Explanation", { figure: "hopper" })}
      style={[styles.card, isNarrow && styles.narrowCard, isStacked && styles.stackedCard]}
    >
      <HopperGauge percent={status.hopperPercent ?? 0} width={isNarrow ? 88 : 110} />
      <View style={styles.figures}>
        <Caption>{t("dashboard.inHopper")}</Caption>
        <AppText variant="figure" color={percentColor}>
          {isLevelKnown ? formatNumber(status.hopperPercent) : "–"}
          <AppText variant="statistic" color={percentColor}>
            %
          </AppText>
        </AppText>
        {isLevelKnown && (
          <Caption variant="body">
            {t("dashboard.levelOfCapacity", {
              level: formatWeightNumber(status.hopperLevelKg, 0),
              capacity: formatWeight(hopperCapacity, 0),
            })}
          </Caption>
        )}
        <AppText variant="cardTitle" style={styles.daysLeft}>
          {formatDaysLeft(status.hopperDaysLeft, status, t)}
        </AppText>
        <Caption>{formatLastCheck(status, now, localization)}</Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg + spacing.xs,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
  },
  narrowCard: { gap: spacing.lg, paddingLeft: spacing.lg },
  stackedCard: { flexDirection: "column", alignItems: "flex-start" },
  figures: { flexShrink: 1 },
  daysLeft: { marginTop: spacing.md },
});
