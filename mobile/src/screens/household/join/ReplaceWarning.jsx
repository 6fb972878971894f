import { Banner } from "../../../components/common/Banner.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useSettings } from "../../../hooks/store/useRecordStore.js";

/** Renders nothing before setup, when the device has no data to replace. */
export function ReplaceWarning() {
  const { t } = useLocalization();
  const settings = useSettings();
  if (!settings) return null;
  return (
    <Banner
      tone="warning"
      title={t("household.replace.warningTitle")}
      message={t("household.replace.warningMessage")}
    />
  );
}
