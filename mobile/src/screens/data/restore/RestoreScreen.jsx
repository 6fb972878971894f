import { useNavigation } from "@react-navigation/native";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { EmptyView } from "../../../components/common/EmptyView.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { TaskFooter } from "../TaskFooter.jsx";
import { BackupSummaryView } from "./BackupSummaryView.jsx";
import { useRestoreFlow } from "./useRestoreFlow.js";

function HouseholdRefusalView({ reason }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const footer = (
    <AppButton
      label={t("restore.household.action")}
      onPress={() => navigation.navigate("Household")}
    />
  );
  return (
    <StackScreen footer={footer}>
      <EmptyView
        icon="account-group-outline"
        tone="warning"
        title={t("restore.household.title")}
        message={t(`restore.household.${reason}`)}
      />
    </StackScreen>
  );
}

function PickBackupView({ flow }) {
  const { t } = useLocalization();
  const footer = (
    <TaskFooter task={flow.task}>
      <AppButton
        icon="folder-open-outline"
        label={t("data.chooseFile")}
        onPress={flow.pickBackup}
      />
    </TaskFooter>
  );
  return (
    <StackScreen footer={footer}>
      <EmptyView
        icon="backup-restore"
        title={t("restore.pick.title")}
        message={t("restore.pick.message")}
      />
    </StackScreen>
  );
}

export function RestoreScreen() {
  const flow = useRestoreFlow();
  if (flow.refusalReason) return <HouseholdRefusalView reason={flow.refusalReason} />;
  return flow.backup ? <BackupSummaryView flow={flow} /> : <PickBackupView flow={flow} />;
}
