import { toCalendarDate } from "@hopperwise/core";
import { millisecondsInMinute } from "date-fns/constants";
import { Badge } from "../../../components/common/Badge.jsx";
import { Icon } from "../../../components/common/Icon.jsx";
import { ListRow } from "../../../components/list/ListRow.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useSyncMutation } from "../../../hooks/queries/useHouseholdMutations.js";
import { useNow } from "../../../hooks/store/useNow.js";
import { useRecordStore } from "../../../hooks/store/useRecordStore.js";
import { useSyncStore } from "../../../hooks/store/useSyncStore.js";
import { Spinner } from "../Spinner.jsx";
import { useReportOutcome } from "../useReportOutcome.js";

/** Returns the icon, tone and text props of the ListRow. */
function useSyncStatus() {
  const { t, formatDateTime } = useLocalization();
  const now = useNow();
  const count = useRecordStore((state) => state.pendingCount);
  const rejectedCount = useRecordStore((state) => state.rejectedCount);
  const hasLastSyncFailed = useSyncStore((state) => state.hasLastSyncFailed);
  const lastSyncedAt = useSyncStore((state) => state.lastSyncedAt);

  if (hasLastSyncFailed) {
    return {
      icon: "cloud-off-outline",
      tone: "warning",
      title: t("household.status.offline"),
      subtitle: t(`household.status.${count > 0 ? "waiting" : "offlineMessage"}`, { count }),
    };
  }
  if (count > 0) {
    return { icon: "cloud-upload-outline", title: t("household.status.pending", { count }) };
  }
  if (rejectedCount > 0) {
    return {
      icon: "cloud-alert",
      tone: "warning",
      title: t("household.status.rejectedTitle", { count: rejectedCount }),
      subtitle: t("household.status.rejectedMessage"),
    };
  }
  if (!lastSyncedAt) return { icon: "cloud-sync-outline", title: t("household.status.checking") };
  return {
    icon: "cloud-check-outline",
    title: t("household.status.synced"),
    subtitle:
      now - lastSyncedAt < millisecondsInMinute
        ? t("household.status.justNow")
        : formatDateTime(lastSyncedAt, toCalendarDate(now)),
  };
}

export function SyncStatusCard() {
  const { t } = useLocalization();
  const status = useSyncStatus();
  const sync = useSyncMutation();
  const reportOutcome = useReportOutcome();
  const accessory =
    status.tone === "warning" ? (
      <Icon name="refresh" color="primary" />
    ) : (
      <Badge label={t("pro.badge")} />
    );

  return (
    <ListSection>
      <ListRow
        {...status}
        trailing={sync.isPending ? <Spinner /> : accessory}
        hasChevron={false}
        accessibilityHint={t("household.status.hint")}
        disabled={sync.isPending}
        onPress={() => reportOutcome(sync.mutateAsync())}
      />
    </ListSection>
  );
}
