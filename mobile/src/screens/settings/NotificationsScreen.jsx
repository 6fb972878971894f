import { AppButton } from "../../components/button/AppButton.jsx";
import { Badge } from "../../components/common/Badge.jsx";
import { EmptyView } from "../../components/common/EmptyView.jsx";
import { StackScreen } from "../../components/layout/StackScreen.jsx";
import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRuntime } from "../../contexts/RuntimeContext.jsx";
import { useAlertStore } from "../../hooks/store/useAlertStore.js";
import { useToday } from "../../hooks/store/useNow.js";

const ICON_PROPS_BY_ALERT_KIND = {
  hopperSoon: { icon: "tray-arrow-down", tone: "warning" },
  hopperNow: { icon: "tray-arrow-down", tone: "error" },
  orderSoon: { icon: "truck-outline", tone: "warning" },
  orderNow: { icon: "truck-outline", tone: "error" },
  levelCheck: { icon: "gauge" },
  service: { icon: "wrench-outline" },
};

function ScheduledAlertList() {
  const { t, formatDateTime } = useLocalization();
  const scheduledAlerts = useAlertStore((state) => state.scheduledAlerts);
  const today = useToday();

  return (
    <ListSection
      title={t("settings.Notifications.nextAlerts")}
      footnote={t("settings.Notifications.footnote")}
    >
      {scheduledAlerts.length === 0 && (
        <ListRow
          icon="bell-sleep-outline"
          tone="neutral"
          title={t("settings.Notifications.noAlerts")}
        />
      )}
      {scheduledAlerts.map(({ key, kind, title, fireAt }) => (
        <ListRow
          key={key}
          accessible
          {...ICON_PROPS_BY_ALERT_KIND[kind]}
          title={title}
          subtitle={formatDateTime(new Date(fireAt), today)}
        />
      ))}
    </ListSection>
  );
}

export function NotificationsScreen() {
  const { t } = useLocalization();
  const { services, alertScheduler } = useRuntime();
  const permission = useAlertStore((state) => state.permission) ?? "undetermined";
  const getText = (key) => t(`settings.Notifications.${permission}.${key}`);
  const openSystemSettings = () => services.links.openSystemSettings();

  if (permission !== "granted") {
    const isDenied = permission === "denied";
    return (
      <StackScreen>
        <EmptyView
          icon={isDenied ? "bell-off-outline" : "bell-ring-outline"}
          tone={isDenied ? "warning" : "primary"}
          title={getText("title")}
          message={getText("message")}
        >
          <AppButton
            label={getText("action")}
            onPress={isDenied ? openSystemSettings : alertScheduler.requestPermission}
          />
        </EmptyView>
      </StackScreen>
    );
  }

  return (
    <StackScreen>
      <ListSection>
        <ListRow
          icon="bell-check-outline"
          title={getText("title")}
          trailing={<Badge label={getText("status")} />}
          onPress={openSystemSettings}
        />
      </ListSection>
      <ScheduledAlertList />
    </StackScreen>
  );
}
