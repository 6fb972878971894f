import { toCalendarDate } from "@hopperwise/core";
import { ListRow } from "../../../components/list/ListRow.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { useFuelFormat } from "../../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { joinDetails } from "../../../localization/joinDetails.js";
import { ENTRY_TYPES } from "../../history/entryTypes.js";

const SHOWN_COUNT = 3;

function DeliveryRow({ record, ...rowProps }) {
  const { formatDate, formatMoney } = useLocalization();
  const { formatWeightAndBags, formatTonPrice } = useFuelFormat();
  return (
    <ListRow
      title={formatWeightAndBags(record.amount)}
      subtitle={joinDetails(formatDate(record.date), record.supplierName)}
      value={record.costMinor > 0 && formatMoney(record.costMinor, record.currency)}
      valueCaption={formatTonPrice(record)}
      {...rowProps}
    />
  );
}

function HopperEntryRow({ record, ...rowProps }) {
  const { t, formatDate, formatTime } = useLocalization();
  const { formatWeight, formatWeightAndBags } = useFuelFormat();
  const instant = new Date(record.at);
  return (
    <ListRow
      title={
        record.type === "refill" ? formatWeightAndBags(record.amount) : formatWeight(record.level)
      }
      subtitle={joinDetails(formatDate(toCalendarDate(instant)), formatTime(instant))}
      value={t(`import.preview.${record.type}`)}
      {...rowProps}
    />
  );
}

/** The first records of `plan`. Unlike History's rows they show the year, which may be misread. */
export function NewRecordsSection({ plan }) {
  const { t } = useLocalization();
  const { newRecords, newCount, newSupplierCount } = plan;
  return (
    <ListSection
      title={t("import.preview.entries")}
      summary={
        newCount > SHOWN_COUNT &&
        t("import.preview.shownCount", { shownCount: SHOWN_COUNT, count: newCount })
      }
      footnote={
        newSupplierCount > 0 && t("import.preview.newSuppliers", { count: newSupplierCount })
      }
    >
      {newRecords.slice(0, SHOWN_COUNT).map((record, index) => {
        const Row = record.type === "delivery" ? DeliveryRow : HopperEntryRow;
        const { icon, tone } = ENTRY_TYPES[record.type];
        return <Row key={index} accessible record={record} icon={icon} tone={tone} />;
      })}
    </ListSection>
  );
}
