import { useNavigation } from "@react-navigation/native";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { ButtonRow } from "../../../components/button/ButtonRow.jsx";
import { EmptyView } from "../../../components/common/EmptyView.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { useFuelFormat } from "../../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useAnnouncement } from "../../../hooks/useAnnouncement.js";
import { HistorySummaryCard } from "../HistorySummaryCard.jsx";
import { TaskFooter } from "../TaskFooter.jsx";

function ResultStep({ flow, onUndo, children, ...viewProps }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  useAnnouncement(viewProps.title);

  const footer = (
    <TaskFooter task={flow.task}>
      <ButtonRow>
        {onUndo && <AppButton variant="tonal" label={t("import.result.undo")} onPress={onUndo} />}
        <AppButton
          variant="tonal"
          label={t("import.result.another")}
          onPress={() => flow.openStep("pick")}
        />
      </ButtonRow>
      <AppButton label={t("common.done")} onPress={() => navigation.goBack()} />
    </TaskFooter>
  );

  return (
    <StackScreen footer={footer}>
      <EmptyView {...viewProps} />
      {children}
    </StackScreen>
  );
}

export function ImportedStep({ flow }) {
  const { t } = useLocalization();
  const { formatWeight } = useFuelFormat();
  const { newCount, summary, storageBeforeKg, storageAfterKg } = flow.plan;
  const messageKey = storageAfterKg === storageBeforeKg ? "storageKept" : "storageChanged";
  return (
    <ResultStep
      flow={flow}
      icon="check-bold"
      title={t("import.result.title", { count: newCount })}
      message={t(`import.result.${messageKey}`, { amount: formatWeight(storageAfterKg) })}
      onUndo={flow.undoImport}
    >
      <HistorySummaryCard summary={summary} />
    </ResultStep>
  );
}

export function UndoneStep({ flow }) {
  const { t } = useLocalization();
  const messageKey = flow.hasKeptSuppliers ? "suppliersKept" : "undoneMessage";
  return (
    <ResultStep
      flow={flow}
      icon="undo-variant"
      title={t("import.result.undoneTitle")}
      message={t(`import.result.${messageKey}`)}
    />
  );
}
