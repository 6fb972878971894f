import { countCalendarDays } from "@hopperwise/core";
import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { spacing, typography } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useToday } from "../../hooks/store/useNow.js";
import { createChartLayout } from "./chartLayout.js";

const MAX_LABEL_SCALE = 1.5;
const MAX_DAYS_WITHOUT_YEAR = 366;
/** The screen's gutter and a card's padding, on both sides. */
const CARD_INSETS = 4 * spacing.lg;

/** Returns the `layout` and `onLayout` props of a ChartFrame. `height` grows with the labels. */
export function useChartLayout({
  points,
  startDate,
  endDate,
  height: baseHeight,
  startsAtZero = true,
  hasValueAxis = true,
}) {
  const { t, formatDate, formatNumber } = useLocalization();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const today = useToday();
  // The initial estimate lets the first frame show the chart, before it has been measured.
  const [width, setWidth] = useState(windowWidth - CARD_INSETS);
  const labelScale = Math.min(fontScale, MAX_LABEL_SCALE);
  const height = baseHeight * labelScale;

  const labelOptions = useMemo(() => {
    const showsYear = countCalendarDays(startDate, endDate) > MAX_DAYS_WITHOUT_YEAR;
    const dateStyle = showsYear ? "shortMonthYear" : "dayMonth";
    return {
      today,
      fontSize: typography.small.fontSize * labelScale,
      formatValueTick: (value) => formatNumber(value, 2),
      formatDateTick: (date) => (date === today ? t("dates.today") : formatDate(date, dateStyle)),
    };
  }, [startDate, endDate, today, labelScale, t, formatDate, formatNumber]);

  const layout = useMemo(() => {
    const plotOptions = { points, startDate, endDate, width, height, startsAtZero, hasValueAxis };
    return createChartLayout({ ...plotOptions, ...labelOptions });
  }, [points, startDate, endDate, width, height, startsAtZero, hasValueAxis, labelOptions]);

  function updateWidth({ nativeEvent }) {
    // A hidden screen can measure 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return { layout, onLayout: updateWidth };
}
