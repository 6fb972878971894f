import {
  excludeDeleted,
  findLastSupplier,
  getServiceReminderState,
  sortNewestFirst,
  toCalendarDate,
} from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../components/common/Banner.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useNow } from "../../hooks/store/useNow.js";
import { useDataset } from "../../hooks/store/useRecordStore.js";
import { hasPhoneNumber, useCallSupplier } from "../../hooks/useCallSupplier.js";
import { joinDetails } from "../../localization/joinDetails.js";
import { formatDaysLeft } from "./formatDaysLeft.js";

function HopperAlertBanner({ status }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  if (status.hopperAlert === "ok") return null;

  const isUrgent = status.hopperAlert === "now";
  const urgentMessageKey =
    status.hopperLevelKg > 0 ? "banners.hopperAlmostEmpty" : "banners.hopperEmpty";
  return (
    <Banner
      tone={isUrgent ? "error" : "warning"}
      title={t(isUrgent ? "alerts.hopperNow" : "alerts.hopperSoon")}
      message={isUrgent ? t(urgentMessageKey) : formatDaysLeft(status.hopperDaysLeft, status, t)}
      actionLabel={t("banners.refill")}
      onPress={() => navigation.navigate("Refill")}
    />
  );
}

function formatOrderReason(
  { inventoryAlertSource, inventoryAlertDaysLeft: count, totalDaysLeft },
  t,
) {
  // The alert keeps counting down after the hopper is projected empty, and the total does not.
  const assumesRefills = count < totalDaysLeft;
  if (count < 1) {
    return t(assumesRefills ? "banners.pelletsMayBeGone" : "banners.pelletsAlmostGone");
  }
  if (inventoryAlertSource === "forecast") return t("banners.order.forecast", { count });
  return t(assumesRefills ? "banners.order.unloggedRefills" : "banners.order.burnRate", { count });
}

function OrderAlertBanner({ status }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const dataset = useDataset();
  const callSupplier = useCallSupplier();
  if (status.inventoryAlert === "ok") return null;

  const isUrgent = status.inventoryAlert === "now";
  const supplier = findLastSupplier(dataset);
  const action = hasPhoneNumber(supplier)
    ? { actionLabel: t("banners.call"), onPress: () => callSupplier(supplier) }
    : { actionLabel: t("banners.plan"), onPress: () => navigation.navigate("Outlook") };

  return (
    <Banner
      tone={isUrgent ? "error" : "warning"}
      title={t(isUrgent ? "alerts.orderNow" : "alerts.orderSoon")}
      message={formatOrderReason(status, t)}
      {...action}
    />
  );
}

/** The hopper alert and the order alert, the more urgent one first. */
export function FuelAlertBanners({ status }) {
  const hopperBanner = <HopperAlertBanner key="hopper" status={status} />;
  const orderBanner = <OrderAlertBanner key="order" status={status} />;
  const isOrderMoreUrgent = status.inventoryAlert === "now" && status.hopperAlert !== "now";
  return isOrderMoreUrgent ? [orderBanner, hopperBanner] : [hopperBanner, orderBanner];
}

/** Shows the reminder with the earliest due date, if it is overdue or due within a week. */
export function ServiceBanner() {
  const { t, formatRelativeDate } = useLocalization();
  const navigation = useNavigation();
  const { serviceReminders } = useDataset();
  const now = useNow();

  const dueReminders = excludeDeleted(serviceReminders).filter((candidate) =>
    ["overdue", "dueSoon"].includes(getServiceReminderState(candidate, now)),
  );
  const reminder = sortNewestFirst(dueReminders, "dueDate").at(-1);
  if (!reminder) return null;

  const isOverdue = getServiceReminderState(reminder, now) === "overdue";
  return (
    <Banner
      tone={isOverdue ? "warning" : "primary"}
      icon="wrench"
      title={t(isOverdue ? "banners.serviceOverdue" : "banners.serviceDue")}
      message={joinDetails(
        reminder.title,
        formatRelativeDate(reminder.dueDate, toCalendarDate(now)),
      )}
      actionLabel={t("banners.view")}
      onPress={() => navigation.navigate("Service")}
    />
  );
}
