import { memo } from "react";
import { ChartCard } from "../../components/chart/ChartCard.jsx";
import { Area, DateLine, Dot, SolidLine } from "../../components/chart/ChartMarks.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { joinDetails } from "../../localization/joinDetails.js";
import { listPastPoints, listProjectedPoints } from "./inventoryPoints.js";
import { ProjectionMarks } from "./ProjectionMarks.jsx";

// The screen renders every minute, and new points would clear the selection.
export const InventoryChart = memo(function InventoryChartContent({ outlook }) {
  const { t, formatRelativeDate, formatShortDate } = useLocalization();
  const { unit, formatWeight, formatWeightNumber } = useFuelFormat();
  const { today } = outlook;
  const pastPoints = listPastPoints(outlook, unit);
  const projectedPoints = listProjectedPoints(outlook, unit);
  const deliveryPoints = pastPoints.filter((point) => point.deliveredKg > 0);
  // Both series have a point for today.
  const points = [...pastPoints, ...projectedPoints.slice(1)];
  const showsOrderDate = outlook.state === "runsOut" && !outlook.isOrderDue;

  const legend = [
    deliveryPoints.length > 0 && {
      label: t("outlook.chart.delivery"),
      symbol: "dot",
      color: "onFuelContainer",
    },
    { label: t("outlook.chart.forecast"), symbol: "dottedLine", color: "primary" },
    { label: t("outlook.chart.range"), symbol: "area", color: "primary" },
    showsOrderDate && { label: t("outlook.orderBy"), symbol: "dateLine", color: "primary" },
  ].filter(Boolean);

  function formatDetail({ date, deliveredKg, isEstimated, minKg, maxKg }) {
    if (date > today) {
      const range = { min: formatWeightNumber(minKg, 0), max: formatWeight(maxKg, 0) };
      return t("outlook.chart.likelyAmount", range);
    }
    if (deliveredKg > 0) return t("outlook.chart.delivered", { amount: formatWeight(deliveredKg) });
    return isEstimated && t("chart.estimated");
  }

  return (
    <ChartCard
      title={t("outlook.chart.title")}
      caption={{ label: t("outlook.chart.caption", { unit }) }}
      hasLongCaption
      summary={t("outlook.chart.summary", {
        count: deliveryPoints.length,
        startDate: formatShortDate(points[0].date, today),
        startAmount: formatWeight(points[0].totalKg, 0),
        amount: formatWeight(projectedPoints[0].totalKg, 0),
      })}
      plot={{ points, startDate: points[0].date, endDate: points.at(-1).date, height: 140 }}
      legend={legend}
      describePoint={(point) => ({
        label: joinDetails(formatRelativeDate(point.date, today), formatDetail(point)),
        value: formatWeight(point.totalKg, 0),
      })}
    >
      <Area points={pastPoints} color="fuel" />
      <SolidLine points={pastPoints} color="fuel" />
      {showsOrderDate && <DateLine date={outlook.orderByDate} color="primary" />}
      <ProjectionMarks points={projectedPoints} runOutDate={outlook.runOutDate} />
      {deliveryPoints.map((point) => (
        <Dot key={point.date} point={point} color="onFuelContainer" radius={3.5} />
      ))}
    </ChartCard>
  );
});
