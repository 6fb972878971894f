import { sumAmountsKg, sumCostsByCurrency } from "@hopperwise/core";
import { StyleSheet, View } from "react-native";
import { SectionHeader } from "../../components/list/SectionHeader.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { formatSeason } from "../../localization/formatSeason.js";
import { joinDetails } from "../../localization/joinDetails.js";

export function HistoryHeader({ tabType, group }) {
  const { t, formatDate, formatMoney } = useLocalization();
  const { formatWeight, formatWeightAndBags } = useFuelFormat();
  const title =
    tabType === "delivery" ? formatSeason(group, t) : formatDate(group.startDate, "monthYear");

  function formatSummary() {
    if (tabType === "reading") return null;
    const totalKg = sumAmountsKg(group.records);
    if (tabType === "refill") return formatWeightAndBags(totalKg);
    const costs = sumCostsByCurrency(group.records).map(({ costMinor, currency }) =>
      formatMoney(costMinor, currency),
    );
    return joinDetails(formatWeight(totalKg), ...costs);
  }

  return (
    <View style={styles.header}>
      <SectionHeader title={title} summary={formatSummary()} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
});
