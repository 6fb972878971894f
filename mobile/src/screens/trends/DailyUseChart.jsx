import { convertFromKg } from "@hopperwise/core";
import { ChartCard } from "../../components/chart/ChartCard.jsx";
import { Bars } from "../../components/chart/ChartMarks.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { joinDetails } from "../../localization/joinDetails.js";

export function DailyUseChart({ days, startDate, endDate: today }) {
  const { t, formatShortDate } = useLocalization();
  const { unit, formatWeight } = useFuelFormat();
  const points = days.map((day) => ({ ...day, value: convertFromKg(day.amountKg, unit) }));
  const peakDay = days.reduce((peak, day) => (day.amountKg > peak.amountKg ? day : peak));
  const legend = [
    { label: t("chart.recorded"), symbol: "bar", color: "fuel" },
    { label: t("chart.estimated"), symbol: "estimatedBar", color: "fuel" },
  ];

  function describePoint({ date, amountKg, isEstimated }) {
    const dateLabel = joinDetails(
      formatShortDate(date, today),
      isEstimated && t("chart.estimated"),
    );
    return {
      label: date === today ? t("trends.dailyUse.todaySoFar") : dateLabel,
      value: formatWeight(amountKg),
    };
  }

  return (
    <ChartCard
      title={t("trends.dailyUse.title")}
      caption={{ label: t("units.perDay", { amount: unit }) }}
      summary={t("trends.dailyUse.summary", {
        startDate: formatShortDate(days[0].date, today),
        amount: formatWeight(peakDay.amountKg),
        date: formatShortDate(peakDay.date, today),
      })}
      plot={{ points, startDate, endDate: today, height: 112 }}
      legend={days.some((day) => day.isEstimated) && legend}
      describePoint={describePoint}
      renderSelection={({ date, value }) => <Bars points={[{ date, value }]} color="primary" />}
    >
      <Bars points={points} color="fuel" />
    </ChartCard>
  );
}
