import { useNavigation } from "@react-navigation/native";
import { subMinutes } from "date-fns/subMinutes";
import { Banner } from "../../components/common/Banner.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRuntime } from "../../contexts/RuntimeContext.jsx";
import { useAlertStore } from "../../hooks/store/useAlertStore.js";
import { useRecordStore } from "../../hooks/store/useRecordStore.js";
import { useBoilerPause } from "./useBoilerPause.js";

/** A banner whose title, message and action label are under `notices.<name>`. */
function Notice({ name, messageValues, ...bannerProps }) {
  const { t } = useLocalization();
  return (
    <Banner
      title={t(`notices.${name}.title`)}
      message={t(`notices.${name}.message`, messageValues)}
      actionLabel={t(`notices.${name}.action`)}
      {...bannerProps}
    />
  );
}

export function NotificationBanner() {
  const { services, alertScheduler } = useRuntime();
  const permission = useAlertStore((state) => state.permission);
  const hasFailed = useAlertStore((state) => state.hasFailed);

  if (permission === "denied") {
    return (
      <Notice
        name="notificationsDenied"
        tone="warning"
        icon="bell-off"
        onPress={() => services.links.openSystemSettings()}
      />
    );
  }
  if (permission === "undetermined") {
    return (
      <Notice
        name="notificationsNotAsked"
        icon="bell-ring"
        onPress={alertScheduler.requestPermission}
      />
    );
  }
  if (hasFailed) {
    return (
      <Notice
        name="schedulingFailed"
        tone="warning"
        icon="bell-alert"
        onPress={alertScheduler.rescheduleAlerts}
      />
    );
  }
  return null;
}

export function UnreadableRecordsBanner() {
  const { t } = useLocalization();
  const count = useRecordStore((state) => state.unreadableCount);
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="database-alert"
      title={t("banners.unreadableTitle", { count })}
      message={t("banners.unreadableMessage")}
    />
  );
}

function MissingRefillBanner({ status: { lastReadingAt, unloggedKg } }) {
  const navigation = useNavigation();
  const { bagSize, formatBags } = useFuelFormat();
  // The missing refill must precede the reading that it explains.
  const at = subMinutes(lastReadingAt, 1).toISOString();
  if (unloggedKg === 0) {
    return (
      <Notice
        name="refillMissing"
        icon="help-circle"
        onPress={() => navigation.navigate("Refill", { at })}
      />
    );
  }

  const amountKg = Math.ceil(unloggedKg / bagSize) * bagSize;
  return (
    <Notice
      name="refillsUnlogged"
      messageValues={{ bags: formatBags(amountKg) }}
      tone="warning"
      icon="help-circle"
      onPress={() => navigation.navigate("Refill", { at, amountKg })}
    />
  );
}

function getLevelNoticeName(status) {
  if (status.burnRateKgPerDay === null) return "collectingData";
  if (status.burnRateSource === "refills") return "rateFromRefills";
  return status.isLevelStale ? "levelStale" : null;
}

/** Asks for the one entry that would improve the estimates most. */
export function EstimateBanner({ status }) {
  const navigation = useNavigation();
  const { endPause } = useBoilerPause();
  if (status.isPaused) return <Notice name="boilerOff" icon="power" onPress={endPause} />;
  if (status.isRefillMissing || status.unloggedKg > 0) {
    return <MissingRefillBanner status={status} />;
  }
  const name = getLevelNoticeName(status);
  return name && <Notice name={name} onPress={() => navigation.navigate("Reading")} />;
}
