import { convertFromMinorUnits } from "@hopperwise/core";
import { StatisticsCard } from "../../components/common/StatisticsCard.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";

export function TrendStatistics({ trends }) {
  const { t, formatMoney, formatPercent } = useLocalization();
  const { unit, formatWeightNumber, formatBags } = useFuelFormat();
  const { dailyConsumption, totalBurnedKg, lastYearChangePercent, seasonSpend } = trends;

  function formatComparison() {
    const percent = Math.round(Math.abs(lastYearChangePercent));
    if (percent === 0) return t("trends.lastYear.same");
    const direction = lastYearChangePercent < 0 ? "less" : "more";
    return t(`trends.lastYear.${direction}`, { percent: formatPercent(percent) });
  }

  function describeBurnedAmount() {
    if (dailyConsumption.length === 0) {
      return { value: "–", caption: t("dashboard.collectingData") };
    }
    return {
      value: formatWeightNumber(totalBurnedKg, 0),
      unit,
      caption: lastYearChangePercent === null ? formatBags(totalBurnedKg) : formatComparison(),
    };
  }

  function formatTotal({ costMinor, currency }) {
    const isWholeAmount = Number.isInteger(convertFromMinorUnits(costMinor, currency));
    return formatMoney(costMinor, currency, isWholeAmount ? 0 : undefined);
  }

  const statistics = [
    { label: t("trends.burned"), ...describeBurnedAmount() },
    {
      label: t("trends.spent"),
      value: seasonSpend.totals.map(formatTotal).join("\n") || "–",
      caption: t("trends.deliveries", { count: seasonSpend.deliveryCount }),
    },
  ];
  return <StatisticsCard statistics={statistics} />;
}
