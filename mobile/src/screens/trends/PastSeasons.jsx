import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { formatSeason } from "../../localization/formatSeason.js";

export function PastSeasons({ seasons }) {
  const { t, formatMoney } = useLocalization();
  const { formatWeight } = useFuelFormat();
  const formatCost = ({ costMinor, currency }) => formatMoney(costMinor, currency, 0);

  return (
    <ListSection title={t("trends.pastSeasons.title")}>
      {seasons.map((season) => (
        <ListRow
          key={season.startDate}
          icon="fire"
          tone="fuel"
          title={formatSeason(season, t)}
          subtitle={
            season.burnedKg > 0
              ? t("trends.pastSeasons.burned", { amount: formatWeight(season.burnedKg, 0) })
              : t("trends.pastSeasons.notRecorded")
          }
          value={season.totals.map(formatCost).join("\n") || "–"}
          valueCaption={t("trends.deliveries", { count: season.deliveryCount })}
        />
      ))}
    </ListSection>
  );
}
