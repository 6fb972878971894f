import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRecordActions } from "../../hooks/store/useRecordActions.js";
import { useRecordStore } from "../../hooks/store/useRecordStore.js";
import { Banner } from "../common/Banner.jsx";

const NOTICES = {
  signedOut: { tone: "warning", icon: "account-alert", opensHousehold: true },
  removed: { icon: "account-off", isDismissible: true },
  ownerProLapsed: { icon: "pause-circle", isDismissible: true, opensHousehold: true },
  memberProLapsed: { icon: "pause-circle", isDismissible: true },
};

function getNoticeName({ householdLink }) {
  if (!householdLink || householdLink.status === "active") return null;
  if (householdLink.status !== "proLapsed") return householdLink.status;
  return householdLink.role === "owner" ? "ownerProLapsed" : "memberProLapsed";
}

/** Says why sync has stopped. A notice that needs no action is shown until it is pressed once. */
export function SyncBanner() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { showSaveError } = useRecordActions();
  const name = useRecordStore(getNoticeName);
  const dismissedName = useRecordStore((state) => state.preferences.dismissedSyncNotice);
  const savePreferences = useRecordStore((state) => state.savePreferences);

  // Clearing the dismissal lets a later lapse show again. The next start repeats a failed write.
  useEffect(() => {
    if (dismissedName && !name) savePreferences({ dismissedSyncNotice: null }).catch(() => {});
  }, [dismissedName, name, savePreferences]);

  if (!name || name === dismissedName) return null;
  const { tone, icon, isDismissible, opensHousehold } = NOTICES[name];

  function handlePress() {
    if (isDismissible) savePreferences({ dismissedSyncNotice: name }).catch(showSaveError);
    if (opensHousehold) navigation.navigate("Household");
  }

  return (
    <Banner
      tone={tone}
      icon={icon}
      title={t(`syncBanner.${name}.title`)}
      message={t(`syncBanner.${name}.message`)}
      actionLabel={t(`syncBanner.${name}.action`)}
      onPress={handlePress}
    />
  );
}
