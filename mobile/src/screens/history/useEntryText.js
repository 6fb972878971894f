import { toCalendarDate } from "@hopperwise/core";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useAuthorName } from "../../hooks/store/useAuthorName.js";
import { useToday } from "../../hooks/store/useNow.js";
import { useRecordStore, useSettings } from "../../hooks/store/useRecordStore.js";
import { joinDetails } from "../../localization/joinDetails.js";

/** Returns the text props of the ListRow for `record`. */
export function useEntryText(record) {
  const { t, formatDate, formatShortDate, formatTime, formatMoney, formatPercent } =
    useLocalization();
  const { formatWeight, formatWeightAndBags, formatTonPrice } = useFuelFormat();
  const { hopperCapacity } = useSettings();
  const suppliers = useRecordStore((state) => state.dataset.suppliers);
  const authorName = useAuthorName(record);
  const today = useToday();

  // The group header names the year.
  function formatInstant(instant) {
    const date = new Date(instant);
    return `${formatDate(toCalendarDate(date), "dayMonth")}, ${formatTime(date)}`;
  }

  function formatPausePeriod({ startedAt, endedAt }) {
    const formatDay = (instant) => formatShortDate(toCalendarDate(new Date(instant)), today);
    if (endedAt === null) return t("history.since", { date: formatDay(startedAt) });
    return `${formatDay(startedAt)} – ${formatDay(endedAt)}`;
  }

  function describeRecord() {
    switch (record.type) {
      case "delivery":
        return {
          title: formatWeightAndBags(record.amount),
          details: [
            formatDate(record.date, "dayMonth"),
            suppliers.find(({ id }) => id === record.supplierId)?.name,
          ],
          value: record.costMinor > 0 && formatMoney(record.costMinor, record.currency),
          valueCaption: formatTonPrice(record),
        };
      case "refill":
        return {
          title: formatWeightAndBags(record.amount),
          details: [formatInstant(record.at), record.levelAfterKg && t("refill.filledToTop")],
        };
      case "reading":
        return {
          title: formatWeight(record.level),
          details: [formatInstant(record.at)],
          value:
            record.level <= hopperCapacity && formatPercent((record.level / hopperCapacity) * 100),
        };
      case "storageCount":
        return {
          title: t("history.storageCounted"),
          details: [formatInstant(record.at)],
          value: formatWeight(record.amountKg),
        };
      default:
        return { title: t("boilerPause.title"), details: [formatPausePeriod(record)] };
    }
  }

  const { details, ...text } = describeRecord();
  return { ...text, subtitle: joinDetails(...details, authorName) };
}
