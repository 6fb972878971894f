import { convertFromMinorUnits } from "@hopperwise/core";
import { ChartCard } from "../../components/chart/ChartCard.jsx";
import { Dot, SolidLine } from "../../components/chart/ChartMarks.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { joinDetails } from "../../localization/joinDetails.js";
import { formatValueSummary } from "./formatValueSummary.js";

/** More dots than this would hide the line. */
const MAX_DOT_COUNT = 24;

/** The price of every delivery in one currency, whichever range is selected. */
export function PriceChart({ series, today, showsCurrency }) {
  const { t, formatMoney, formatShortDate } = useLocalization();
  const { unit } = useFuelFormat();
  const { currency } = series;
  const formatPrice = (priceMinor) => formatMoney(priceMinor, currency, 0);
  const points = series.points.map((point) => ({
    ...point,
    value: convertFromMinorUnits(point.pricePerTonMinor, currency),
  }));
  const dottedPoints = points.length > MAX_DOT_COUNT ? points.slice(-1) : points;
  const pricesMinor = points.map((point) => point.pricePerTonMinor);
  const prices = formatValueSummary(pricesMinor, formatPrice);
  // A household member in another time zone can log a delivery that is dated tomorrow here.
  const dates = [points[0].date, points.at(-1).date, today].sort();

  function describePoint({ date, pricePerTonMinor, pricePerBagMinor }) {
    const bagPrice = t("units.bagPrice", { price: formatMoney(pricePerBagMinor, currency) });
    return {
      label: joinDetails(formatShortDate(date, today), bagPrice),
      value: t(`units.tonPrice.${unit}`, { price: formatPrice(pricePerTonMinor) }),
    };
  }

  return (
    <ChartCard
      title={t(showsCurrency ? "trends.price.currencyTitle" : "trends.price.title", { currency })}
      caption={{ label: t(`trends.price.caption.${unit}`), value: prices.latest }}
      hasLongCaption={showsCurrency}
      summary={t(`trends.price.summary.${unit}`, prices)}
      plot={{ points, startDate: dates[0], endDate: dates.at(-1), height: 88, startsAtZero: false }}
      describePoint={describePoint}
    >
      <SolidLine points={points} color="primary" />
      {dottedPoints.map((point) => (
        <Dot key={point.deliveryId} point={point} color="primary" radius={2.5} />
      ))}
    </ChartCard>
  );
}
