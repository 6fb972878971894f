import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/common/AppText.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { formatHeadline } from "./formatHeadline.js";

/** Returns null when the range is a single day, or starts after the season. */
function formatRunOutRange(outlook, { t, formatShortDate }) {
  const { earliestRunOutDate, latestRunOutDate, seasonEndDate, today } = outlook;
  const isInSeason = (date) => date !== null && date <= seasonEndDate;
  if (!isInSeason(earliestRunOutDate) || earliestRunOutDate === latestRunOutDate) return null;
  const earliest = formatShortDate(earliestRunOutDate, today);
  if (!isInSeason(latestRunOutDate)) return t("outlook.earliestRunOut", { earliest });
  return t("outlook.runOutRange", { earliest, latest: formatShortDate(latestRunOutDate, today) });
}

export function OutlookSummary({ outlook }) {
  const localization = useLocalization();
  const { t, formatShortDate } = localization;
  const { formatWeight } = useFuelFormat();
  const runOutRange = formatRunOutRange(outlook, localization);

  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="statistic">
        {formatHeadline(outlook, localization)}
      </AppText>
      {outlook.state === "lastsSeason" && (
        <AppText color="onSurfaceVariant">
          {t("outlook.leftover", {
            amount: formatWeight(outlook.leftoverKg, 0),
            date: formatShortDate(outlook.seasonEndDate, outlook.today),
          })}
        </AppText>
      )}
      {runOutRange && <AppText color="onSurfaceVariant">{runOutRange}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs },
});
