import { useState } from "react";
import { AppButton } from "../../components/button/AppButton.jsx";
import { EmptyView } from "../../components/common/EmptyView.jsx";
import { ErrorBanner } from "../../components/common/ErrorBanner.jsx";
import { StackScreen } from "../../components/layout/StackScreen.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { useRecordStore } from "../../hooks/store/useRecordStore.js";

/** Shown instead of setup when stored data exists but cannot be read. */
export function RecoveryScreen({ navigation }) {
  const { t } = useLocalization();
  const { sharing } = useServices();
  const { failureCode, load, exportRawData } = useRecordStore();
  const [errorMessage, setErrorMessage] = useState(null);

  // A successful load unmounts this screen, so the message shows only after another failure.
  async function retryLoad() {
    await load();
    setErrorMessage(t("recovery.retryFailed"));
  }

  async function shareRawData() {
    setErrorMessage(null);
    try {
      const text = await exportRawData();
      await sharing.shareFile({
        fileName: "hopperwise-raw-data.json",
        mimeType: "application/json",
        text,
      });
    } catch {
      setErrorMessage(t("recovery.saveFailed"));
    }
  }

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <AppButton label={t("common.retry")} icon="refresh" onPress={retryLoad} />
      <AppButton
        variant="tonal"
        label={t("recovery.saveRawData")}
        icon="tray-arrow-up"
        onPress={shareRawData}
      />
      <AppButton
        variant="text"
        label={t("welcome.restore")}
        onPress={() => navigation.navigate("Restore")}
      />
    </>
  );

  return (
    <StackScreen footer={footer}>
      <EmptyView
        icon="database-alert-outline"
        tone="warning"
        title={t("recovery.title")}
        message={t(`recovery.${failureCode}`)}
      />
    </StackScreen>
  );
}
