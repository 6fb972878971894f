import { StatisticsCard } from "../../components/common/StatisticsCard.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { formatPeriod } from "./formatPeriod.js";

/** Shows the result of `summarizeHistory`. */
export function HistorySummaryCard({ summary }) {
  const localization = useLocalization();
  const { t, formatNumber } = localization;
  const statistics = [
    { label: t("history.delivery.tab"), value: formatNumber(summary.deliveryCount) },
    { label: t("history.refill.tab"), value: formatNumber(summary.refillCount) },
    { label: t("history.reading.tab"), value: formatNumber(summary.readingCount) },
  ];
  return <StatisticsCard statistics={statistics} footnote={formatPeriod(summary, localization)} />;
}
