import { StyleSheet, View } from "react-native";
import { Banner } from "../../components/common/Banner.jsx";
import { DetailLine, DetailPanel } from "../../components/common/DetailPanel.jsx";
import { radii } from "../../constants/theme/index.js";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useColors } from "../../hooks/useColors.js";

/** The hopper and the storage before and after a refill, with a warning if it overflows. */
export function RefillPreview({ preview, showsBags }) {
  const { t, formatNumber, formatPercent } = useLocalization();
  const { bagSize, formatWeight, formatWeightNumber, formatBags } = useFuelFormat();
  const colors = useColors();
  const { percentBefore, percentAfter, storageBeforeKg, storageAfterKg, overflowKg } = preview;

  const storageChange = showsBags
    ? `${formatNumber(storageBeforeKg / bagSize, 1)} → ${formatBags(storageAfterKg)}`
    : `${formatWeightNumber(storageBeforeKg)} → ${formatWeight(storageAfterKg)}`;

  return (
    <>
      <DetailPanel>
        <DetailLine
          label={t("refill.hopper")}
          value={`${formatPercent(percentBefore)} → ${formatPercent(percentAfter)}`}
        />
        <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
          <View
            style={[
              styles.bar,
              styles.addedBar,
              { width: `${percentAfter}%`, backgroundColor: colors.fuel },
            ]}
          />
          <View
            style={[styles.bar, { width: `${percentBefore}%`, backgroundColor: colors.fuel }]}
          />
        </View>
        <DetailLine label={t("dashboard.storage")} value={storageChange} />
      </DetailPanel>
      {overflowKg > 0 && (
        <Banner
          tone="warning"
          title={t("refill.overflowTitle")}
          message={t("refill.overflowMessage", {
            amount: formatWeight(Math.max(1, overflowKg), 0),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.round, overflow: "hidden" },
  bar: { position: "absolute", height: "100%", borderRadius: radii.round },
  addedBar: { opacity: 0.4 },
});
