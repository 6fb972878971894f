import { FormActions } from "../../components/button/FormActions.jsx";
import { Caption } from "../../components/common/AppText.jsx";
import { DetailPanel } from "../../components/common/DetailPanel.jsx";
import { DateTimeRow } from "../../components/input/DateTimeRow.jsx";
import { NumberField } from "../../components/input/NumberField.jsx";
import { TextField } from "../../components/input/TextField.jsx";
import { RowGroup } from "../../components/list/RowGroup.jsx";
import { SwitchRow } from "../../components/list/SwitchRow.jsx";
import { BottomSheet } from "../../components/sheet/BottomSheet.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRouteRecord } from "../../hooks/store/useRouteRecord.js";
import { useReminderForm } from "./useReminderForm.js";

export function ReminderSheet() {
  const { t } = useLocalization();
  const reminder = useRouteRecord("serviceReminders");
  const form = useReminderForm(reminder);
  const { isRepeating, repeatMonths } = form.values;

  return (
    <BottomSheet
      title={t(reminder ? "service.editTitle" : "service.add")}
      footer={<FormActions form={form} />}
    >
      <TextField label={t("service.title")} {...form.getFieldProps("title")} />
      <RowGroup>
        <DateTimeRow mode="date" title={t("service.dueDate")} {...form.getFieldProps("dueDate")} />
        <SwitchRow
          icon="repeat"
          title={t("service.repeat")}
          {...form.getFieldProps("isRepeating")}
        />
      </RowGroup>
      {isRepeating && (
        <NumberField
          label={t("service.interval")}
          suffix={t("service.monthNoun", { count: repeatMonths.number ?? 0 })}
          inputMode="numeric"
          {...form.getFieldProps("repeatMonths")}
        />
      )}
      <DetailPanel>
        <Caption>{t("service.notificationHint")}</Caption>
      </DetailPanel>
    </BottomSheet>
  );
}
