import { useNavigation } from "@react-navigation/native";
import { StatisticsCard } from "../../components/common/StatisticsCard.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { formatDaysLeft } from "./formatDaysLeft.js";

export function FuelStatistics({ status }) {
  const { t } = useLocalization();
  const { unit, formatWeightNumber, formatBags } = useFuelFormat();
  const navigation = useNavigation();
  const openExplanation = (figure) => navigation.navigate("Explanation", { figure });
  const hasBurnRate = status.burnRateKgPerDay !== null;
  const showsDaysLeft = status.totalDaysLeft !== null && !status.isPaused;

  const statistics = [
    {
      label: t("dashboard.storage"),
      value: formatWeightNumber(status.storageKg, 0),
      unit,
      caption: formatBags(status.storageKg),
      onPress: () => openExplanation("storage"),
    },
    {
      label: t("dashboard.total"),
      value: formatWeightNumber(status.totalKg, 0),
      unit,
      caption: showsDaysLeft
        ? formatDaysLeft(status.totalDaysLeft, status, t)
        : formatBags(status.totalKg),
      onPress: () => openExplanation("total"),
    },
    {
      label: t("dashboard.burnRate"),
      value: hasBurnRate ? formatWeightNumber(status.burnRateKgPerDay) : "–",
      unit: hasBurnRate && unit,
      caption: t(hasBurnRate ? "dashboard.perDay" : "dashboard.collectingData"),
      onPress: () => openExplanation("burnRate"),
    },
  ];

  return (
    <StatisticsCard
      statistics={statistics}
      footnote={showsDaysLeft && t("dashboard.atTodaysRate")}
    />
  );
}
