import { toCalendarDate } from "@hopperwise/core";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useFuelStatus } from "../../hooks/store/useFuelStatus.js";
import { useNow } from "../../hooks/store/useNow.js";
import { formatDaysLeft } from "./formatDaysLeft.js";

const RECORD_LEVEL = { routeName: "Reading", labelKey: "reading.title", icon: "gauge" };
const COUNT_STORAGE = {
  routeName: "StorageCount",
  labelKey: "storageCount.title",
  icon: "clipboard-check-outline",
};
const OPEN_OUTLOOK = {
  routeName: "Outlook",
  labelKey: "explanation.total.action",
  icon: "chart-timeline-variant",
};

/** Returns the `[labelKey, value]` lines, the message and the action that explain `figure`. */
export function useExplanation(figure) {
  const { t, formatDateTime } = useLocalization();
  const { formatWeight, formatBags } = useFuelFormat();
  const status = useFuelStatus();
  const now = useNow();

  const formatAmount = (amountKg) => (amountKg === null ? "–" : formatWeight(amountKg, 0));
  const burnRate =
    status.burnRateKgPerDay === null
      ? t("dashboard.collectingData")
      : t("units.perDay", { amount: formatWeight(status.burnRateKgPerDay) });
  const lastCheck = status.lastReadingAt
    ? formatDateTime(status.lastReadingAt, toCalendarDate(now))
    : "–";

  const hopperLine = ["dashboard.inHopper", formatAmount(status.hopperLevelKg)];
  const storageLine = ["dashboard.storage", formatAmount(status.storageKg)];
  const burnRateLine = ["dashboard.burnRate", burnRate];
  const lastCheckLine = ["explanation.lastCheck", lastCheck];
  const createDaysLine = (daysLeft) => [
    "explanation.atTodaysRate",
    formatDaysLeft(daysLeft, status, t),
  ];

  const explanationByFigure = {
    hopper: {
      lines: [lastCheckLine, hopperLine, burnRateLine, createDaysLine(status.hopperDaysLeft)],
      message: t("explanation.hopper.message"),
      action: RECORD_LEVEL,
    },
    storage: {
      lines: [storageLine, ["explanation.inBags", formatBags(status.storageKg)]],
      message: t("explanation.storage.message"),
      action: COUNT_STORAGE,
    },
    total: {
      lines: [
        storageLine,
        hopperLine,
        ["dashboard.total", formatAmount(status.totalKg)],
        burnRateLine,
        createDaysLine(status.totalDaysLeft),
      ],
      message: t("explanation.total.message"),
      action: OPEN_OUTLOOK,
    },
    burnRate: {
      lines: [burnRateLine, lastCheckLine],
      message: t(`explanation.burnRate.${status.burnRateSource ?? "unknown"}`),
      action: RECORD_LEVEL,
    },
  };
  return explanationByFigure[figure];
}
