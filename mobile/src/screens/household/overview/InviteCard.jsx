import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { Caption } from "../../../components/common/AppText.jsx";
import { Card } from "../../../components/common/Card.jsx";
import { SectionHeader } from "../../../components/list/SectionHeader.jsx";
import { MIN_TOUCH_SIZE, spacing } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useCreateInviteMutation } from "../../../hooks/queries/useHouseholdMutations.js";
import { useInviteQuery } from "../../../hooks/queries/useHouseholdQueries.js";
import { useNow } from "../../../hooks/store/useNow.js";
import { Spinner } from "../Spinner.jsx";
import { useReportOutcome } from "../useReportOutcome.js";
import { InviteCode } from "./InviteCode.jsx";

function InviteContent({ householdId }) {
  const { t } = useLocalization();
  const now = useNow();
  const reportOutcome = useReportOutcome();
  const { data: invite, isFetched, isFetching, refetch } = useInviteQuery(householdId);
  const creation = useCreateInviteMutation();

  if (!isFetched) return <Spinner style={styles.spinner} />;
  if (invite === undefined) {
    return (
      <>
        <Caption variant="body">{t("household.invite.unavailable")}</Caption>
        <AppButton
          variant="tonal"
          label={t("common.retry")}
          isLoading={isFetching}
          onPress={() => refetch()}
        />
      </>
    );
  }

  const isUsable = invite !== null && new Date(invite.expiresAt) > now;
  const createInvite = () =>
    reportOutcome(creation.mutateAsync(householdId), t("household.invite.created"));

  return (
    <>
      {isUsable ? (
        <InviteCode invite={invite} />
      ) : (
        <Caption variant="body">{t("household.invite.none")}</Caption>
      )}
      <AppButton
        variant={isUsable ? "text" : "tonal"}
        icon="plus"
        label={t("household.invite.create")}
        isLoading={creation.isPending}
        onPress={createInvite}
        style={isUsable && styles.compactButton}
      />
    </>
  );
}

export function InviteCard({ householdId }) {
  const { t } = useLocalization();
  return (
    <View>
      <SectionHeader title={t("household.invite.title")} />
      <Card style={styles.card}>
        <InviteContent householdId={householdId} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  spinner: { height: 106 },
  compactButton: { minHeight: MIN_TOUCH_SIZE, marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
