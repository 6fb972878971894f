import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { Caption } from "../../../components/common/AppText.jsx";
import { ErrorBanner } from "../../../components/common/ErrorBanner.jsx";
import { Touchable } from "../../../components/common/Touchable.jsx";
import { ScreenHeading } from "../../../components/layout/ScreenHeading.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { MIN_TOUCH_SIZE, spacing } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useServices } from "../../../contexts/RuntimeContext.jsx";
import { BenefitList } from "../BenefitList.jsx";
import { useReportOutcome } from "../useReportOutcome.js";
import { OfferCard } from "./OfferCard.jsx";
import { useProPurchase } from "./useProPurchase.js";

function getPurchaseLabelKey(offerState, isRenewal) {
  if (offerState === "owned") return isRenewal ? "pro.resume" : "household.create";
  return isRenewal ? "household.proLapsed.renew" : "pro.buy";
}

function LegalLink({ label, url }) {
  const { links } = useServices();
  const reportOutcome = useReportOutcome();
  return (
    <Touchable role="link" onPress={() => reportOutcome(links.openUrl(url))} style={styles.link}>
      <Caption style={styles.linkLabel}>{label}</Caption>
    </Touchable>
  );
}

/** The route parameter `isRenewal` is true when the account already has a household. */
export function ProScreen({ route: { params } }) {
  const { t } = useLocalization();
  const { appInfo } = useServices();
  const purchase = useProPurchase();
  const { offerState } = purchase;

  const footer = (
    <>
      <ErrorBanner {...purchase.outcome} />
      {offerState === "unavailable" ? (
        <AppButton label={t("common.retry")} onPress={purchase.reloadOffer} />
      ) : (
        <AppButton
          label={t(getPurchaseLabelKey(offerState, params?.isRenewal))}
          isDisabled={offerState === "loading" || purchase.isRestoring || purchase.isPaymentPending}
          isLoading={purchase.isPurchasing}
          onPress={purchase.purchasePro}
        />
      )}
    </>
  );

  return (
    <StackScreen footer={footer}>
      <ScreenHeading title={t("pro.heading")} message={t("pro.message")} />
      <OfferCard offerState={offerState} offer={purchase.offer} />
      <BenefitList />
      <View>
        <AppButton
          variant="text"
          label={t("pro.restore")}
          disabled={purchase.isPurchasing || purchase.isRestoring}
          isLoading={purchase.isRestoring}
          onPress={purchase.restorePro}
        />
        <View style={styles.links}>
          <LegalLink label={t("pro.terms")} url={appInfo.termsUrl} />
          <LegalLink label={t("pro.privacy")} url={appInfo.privacyUrl} />
        </View>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: spacing.md },
  linkLabel: { textDecorationLine: "underline" },
});
