import { addCalendarDays, countCalendarDays } from "@hopperwise/core";
import { StatisticsCard } from "../../components/common/StatisticsCard.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { formatDaysLeft } from "../dashboard/formatDaysLeft.js";

const MAX_DAYS_LEFT = 365;

/** This season's order-by date, or else the total, beside the days left at today's burn rate. */
export function OutlookStatistics({ outlook, status }) {
  const { t, formatNumber, formatShortDate } = useLocalization();
  const { unit, formatWeightNumber, formatBags } = useFuelFormat();
  const { orderByDate, today } = outlook;
  // An order alert also counts the fuel burned from unlogged refills. Show the figure that it gave.
  const daysLeft =
    status.inventoryAlertSource === "burnRate"
      ? status.inventoryAlertDaysLeft
      : status.totalDaysLeft;

  function describeOrderDate() {
    if (outlook.isOrderDue) {
      return { value: t("dates.today"), caption: t("outlook.badge.orderDue") };
    }
    return {
      value: formatShortDate(orderByDate, today),
      caption: t("outlook.inDays", { count: countCalendarDays(today, orderByDate) }),
    };
  }

  function describeDaysLeft() {
    if (status.isPaused || !daysLeft || daysLeft > MAX_DAYS_LEFT) {
      return { value: "–", caption: formatDaysLeft(daysLeft, status, t) };
    }
    const date = formatShortDate(addCalendarDays(today, daysLeft), today);
    return {
      value: formatNumber(daysLeft),
      unit: t("outlook.daysLeftUnit", { count: daysLeft }),
      caption: t("outlook.untilDate", { date }),
    };
  }

  const totalStatistic = {
    label: t("outlook.chart.title"),
    value: formatWeightNumber(status.totalKg, 0),
    unit,
    caption: formatBags(status.totalKg),
  };
  return (
    <StatisticsCard
      statistics={[
        outlook.state === "runsOut"
          ? { label: t("outlook.orderBy"), ...describeOrderDate() }
          : totalStatistic,
        { label: t("explanation.atTodaysRate"), ...describeDaysLeft() },
      ]}
      footnote={daysLeft !== status.totalDaysLeft && t("outlook.assumesRefills")}
    />
  );
}
