import { convertFromKg } from "@hopperwise/core";
import { ChartCard } from "../../components/chart/ChartCard.jsx";
import { Area, Dot, SolidLine } from "../../components/chart/ChartMarks.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { formatValueSummary } from "./formatValueSummary.js";

export function BurnRateChart({ burnRates, startDate, endDate }) {
  const { t, formatShortDate } = useLocalization();
  const { unit, formatWeight } = useFuelFormat();
  const formatRate = (rateKgPerDay) => t("units.perDay", { amount: formatWeight(rateKgPerDay) });
  const points = burnRates.map((day) => ({ ...day, value: convertFromKg(day.rateKgPerDay, unit) }));
  const ratesKgPerDay = burnRates.map((day) => day.rateKgPerDay);

  return (
    <ChartCard
      title={t("trends.burnRate.title")}
      caption={{ label: t("trends.burnRate.caption", { unit }) }}
      summary={t("trends.burnRate.summary", formatValueSummary(ratesKgPerDay, formatRate))}
      plot={{ points, startDate, endDate, height: 88, startsAtZero: false }}
      describePoint={({ date, rateKgPerDay }) => ({
        label: formatShortDate(date, endDate),
        value: formatRate(rateKgPerDay),
      })}
    >
      <Area points={points} color="primary" />
      <SolidLine points={points} color="primary" />
      <Dot point={points.at(-1)} color="primary" radius={2.5} />
    </ChartCard>
  );
}
