import { useState } from "react";
import { AppButton } from "../../components/button/AppButton.jsx";
import { EmptyView } from "../../components/common/EmptyView.jsx";
import { ErrorBanner } from "../../components/common/ErrorBanner.jsx";
import { StackScreen } from "../../components/layout/StackScreen.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRecordStore } from "../../hooks/store/useRecordStore.js";
import { useShareRawData } from "../data/useShareRawData.js";

/** Shown instead of setup when stored data exists but cannot be read. */
export function RecoveryScreen({ navigation }) {
  const { t } = useLocalization();
  const shareRawData = useShareRawData();
  const { failureCode, load } = useRecordStore();
  const [errorMessage, setErrorMessage] = useState(null);

  // A successful load unmounts this screen, so the message shows only after another failure.
  async function retryLoad() {
    await load();
    setErrorMessage(t("recovery.retryFailed"));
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
