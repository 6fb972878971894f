import { Banner } from "../../components/common/Banner.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";

/** Repeats the title of the order alert that opens this screen. */
export function OrderDueBanner({ outlook, status }) {
  const { t } = useLocalization();
  if (status.inventoryAlert === "ok" && !outlook.isOrderDue) return null;

  const isUrgent = status.inventoryAlert === "now";
  return (
    <Banner
      tone={isUrgent ? "error" : "warning"}
      title={t(isUrgent ? "alerts.orderNow" : "alerts.orderSoon")}
      message={t(outlook.state === "lastsSeason" ? "outlook.littleToSpare" : "outlook.orderDue")}
    />
  );
}
