import { FormActions } from "../../components/button/FormActions.jsx";
import { Caption } from "../../components/common/AppText.jsx";
import { DetailPanel } from "../../components/common/DetailPanel.jsx";
import { EntryTimeRow } from "../../components/input/EntryTimeRow.jsx";
import { RowGroup } from "../../components/list/RowGroup.jsx";
import { BottomSheet } from "../../components/sheet/BottomSheet.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { addCheck, useFieldRules } from "../../hooks/forms/useFieldRules.js";
import { useRecordForm } from "../../hooks/forms/useRecordForm.js";
import { useRouteRecord } from "../../hooks/store/useRouteRecord.js";

/** Edits an existing pause. The Dashboard's switch creates one. */
export function BoilerPauseSheet() {
  const { t } = useLocalization();
  const { pastTime } = useFieldRules();
  const pause = useRouteRecord("boilerPauses");

  const findOrderError = (endedAt, { startedAt }) =>
    endedAt && endedAt < startedAt ? t("boilerPause.endsBeforeStart") : null;

  const form = useRecordForm({
    record: pause,
    defaultValues: {
      startedAt: new Date(pause.startedAt),
      endedAt: pause.endedAt && new Date(pause.endedAt),
    },
    rules: { startedAt: pastTime, endedAt: addCheck(pastTime, findOrderError) },
    createDrafts: ({ startedAt, endedAt }) => [
      {
        type: "boilerPause",
        id: pause.id,
        startedAt: startedAt.toISOString(),
        endedAt: endedAt && endedAt.toISOString(),
      },
    ],
    getSavedMessage: () => t("records.boilerPause.saved"),
  });

  return (
    <BottomSheet title={t("boilerPause.title")} footer={<FormActions form={form} />}>
      <DetailPanel>
        <Caption>{t("boilerPause.hint")}</Caption>
      </DetailPanel>
      <RowGroup>
        <EntryTimeRow
          icon="power"
          title={t("boilerPause.startedAt")}
          {...form.getFieldProps("startedAt")}
        />
        <EntryTimeRow
          icon="fire"
          title={t("boilerPause.endedAt")}
          emptyLabel={t("boilerPause.stillOff")}
          {...form.getFieldProps("endedAt")}
        />
      </RowGroup>
    </BottomSheet>
  );
}
