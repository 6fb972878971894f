import { toCalendarDate } from "@hopperwise/core";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { Banner } from "../../../components/common/Banner.jsx";
import { ScreenHeading } from "../../../components/layout/ScreenHeading.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { ListRow } from "../../../components/list/ListRow.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useAnnouncement } from "../../../hooks/useAnnouncement.js";
import { HistorySummaryCard } from "../HistorySummaryCard.jsx";
import { TaskFooter } from "../TaskFooter.jsx";

export function BackupSummaryView({ flow }) {
  const { t, formatDate, formatTime, formatNumber } = useLocalization();
  const { task, backup } = flow;
  const { summary } = backup;
  const createdAt = new Date(backup.createdAt);
  const savedAt = { date: formatDate(toCalendarDate(createdAt)), time: formatTime(createdAt) };
  useAnnouncement(t("restore.summary.title"));

  const footer = (
    <TaskFooter task={task}>
      <AppButton
        label={t("restore.action")}
        isLoading={task.isRunning}
        onPress={flow.restoreBackup}
      />
      <AppButton
        variant="text"
        label={t("data.chooseAnotherFile")}
        disabled={task.isRunning}
        onPress={flow.pickBackup}
      />
    </TaskFooter>
  );

  return (
    <StackScreen footer={footer}>
      <ScreenHeading
        title={t("restore.summary.title")}
        message={t("restore.summary.savedAt", savedAt)}
      />
      <HistorySummaryCard summary={summary} />
      <ListSection footnote={backup.fileName}>
        <ListRow
          accessible
          icon="storefront-outline"
          title={t("restore.summary.suppliers")}
          value={formatNumber(summary.supplierCount)}
        />
        <ListRow
          accessible
          icon="wrench-outline"
          title={t("restore.summary.serviceReminders")}
          value={formatNumber(summary.serviceReminderCount)}
        />
        <ListRow
          accessible
          icon="cog-outline"
          title={t("restore.summary.settings")}
          value={t("restore.summary.included")}
        />
      </ListSection>
      {flow.willReplaceData && <Banner tone="warning" message={t("restore.summary.warning")} />}
    </StackScreen>
  );
}
