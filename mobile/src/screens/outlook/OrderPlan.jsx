import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { SupplierRow } from "./SupplierRow.jsx";

export function OrderPlan({ outlook }) {
  const { t, formatMoney, formatShortDate } = useLocalization();
  const { formatWeight, formatTonPrice } = useFuelFormat();
  const { bagCount, amountKg, cost, supplier } = outlook.orderPlan;
  const seasonEndDate = formatShortDate(outlook.seasonEndDate, outlook.today);

  return (
    <ListSection
      title={t("outlook.plan.title")}
      footnote={t("outlook.plan.margin", { amount: formatWeight(outlook.safetyMarginKg, 0) })}
    >
      <ListRow
        accessible
        icon="sack"
        tone="fuel"
        title={t("outlook.plan.needed")}
        subtitle={t("outlook.plan.neededHint", { date: seasonEndDate })}
        value={t("units.bags", { count: bagCount })}
        valueCaption={formatWeight(amountKg)}
      />
      {cost && (
        <ListRow
          accessible
          icon="tag-outline"
          tone="fuel"
          title={t("outlook.plan.cost")}
          subtitle={t("outlook.plan.costHint")}
          value={formatMoney(cost.costMinor, cost.currency, 0)}
          valueCaption={formatTonPrice({ ...cost, amount: amountKg })}
        />
      )}
      {supplier && <SupplierRow supplier={supplier} />}
    </ListSection>
  );
}
