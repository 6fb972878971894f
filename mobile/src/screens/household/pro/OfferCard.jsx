import { StyleSheet, View } from "react-native";
import { AppText, Caption } from "../../../components/common/AppText.jsx";
import { Badge } from "../../../components/common/Badge.jsx";
import { Card } from "../../../components/common/Card.jsx";
import { ErrorBanner } from "../../../components/common/ErrorBanner.jsx";
import { spacing } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useColors } from "../../../hooks/useColors.js";
import { APP_STORE } from "../appStore.js";
import { Spinner } from "../Spinner.jsx";

function formatPrice({ displayPrice, periodUnit, periodCount }, t) {
  return t(`pro.price.${periodUnit}`, { price: displayPrice, count: periodCount });
}

export function OfferCard({ offerState, offer }) {
  const { t } = useLocalization();
  const colors = useColors();
  const store = APP_STORE.name;

  if (offerState === "loading") {
    return (
      <Card style={styles.card}>
        <Spinner />
        <Caption isCentered>{t("pro.loadingPrice")}</Caption>
      </Card>
    );
  }
  if (offerState === "unavailable") {
    return (
      <ErrorBanner
        tone="warning"
        title={t("pro.unavailableTitle")}
        message={t("pro.unavailableMessage", { store })}
      />
    );
  }

  const isOwned = offerState === "owned";
  return (
    <Card style={[styles.card, styles.offer, { borderColor: colors.primary }]}>
      <View style={styles.header}>
        <AppText variant="statistic" style={styles.title}>
          {isOwned ? t("pro.ownedTitle") : formatPrice(offer, t)}
        </AppText>
        <Badge icon={isOwned && "check"} label={t("pro.badge")} />
      </View>
      <Caption>{t(isOwned ? "pro.ownedMessage" : "pro.renewalTerms", { store })}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 126, justifyContent: "center", gap: spacing.sm },
  offer: { borderWidth: 2 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
