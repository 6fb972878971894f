import { toCalendarDate } from "@hopperwise/core";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { ButtonRow } from "../../../components/button/ButtonRow.jsx";
import { AppText, Caption } from "../../../components/common/AppText.jsx";
import { radii, spacing } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useServices } from "../../../contexts/RuntimeContext.jsx";
import { useToday } from "../../../hooks/store/useNow.js";
import { useColors } from "../../../hooks/useColors.js";
import { formatInviteCode } from "../inviteCodeText.js";
import { useReportOutcome } from "../useReportOutcome.js";

export function InviteCode({ invite }) {
  const { t, formatDate, formatTime } = useLocalization();
  const { clipboard, sharing } = useServices();
  const colors = useColors();
  const today = useToday();
  const reportOutcome = useReportOutcome();

  const code = formatInviteCode(invite.code);
  const expiresAt = new Date(invite.expiresAt);
  const expiryDate = toCalendarDate(expiresAt);
  const expiry = {
    weekday: formatDate(expiryDate, "weekday"),
    date: formatDate(expiryDate, "dayMonth"),
    time: formatTime(expiresAt),
  };

  const copyCode = () =>
    reportOutcome(clipboard.copyText(invite.code), t("household.invite.copied"));
  const shareCode = () =>
    reportOutcome(sharing.shareText(t("household.invite.shareText", { code, ...expiry })));

  return (
    <>
      <View style={[styles.panel, { backgroundColor: colors.background }]}>
        <AppText
          variant="screenTitle"
          isCentered
          aria-label={t("household.invite.codeLabel", { characters: [...invite.code].join(" ") })}
          style={styles.code}
        >
          {code}
        </AppText>
      </View>
      <Caption isCentered>
        {t(`household.invite.${expiryDate === today ? "expiryToday" : "expiry"}`, expiry)}
      </Caption>
      <ButtonRow>
        <AppButton
          variant="tonal"
          icon="content-copy"
          label={t("household.invite.copy")}
          onPress={copyCode}
        />
        <AppButton
          icon="share-variant-outline"
          label={t("household.invite.share")}
          onPress={shareCode}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.control, paddingVertical: spacing.lg + spacing.xs },
  code: { letterSpacing: 5 },
});
