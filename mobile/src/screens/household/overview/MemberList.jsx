import { toCalendarDate } from "@hopperwise/core";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/button/IconButton.jsx";
import { AppText } from "../../../components/common/AppText.jsx";
import { ListRow } from "../../../components/list/ListRow.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { radii, spacing, TONES } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useRemoveMemberMutation } from "../../../hooks/queries/useHouseholdMutations.js";
import { useToday } from "../../../hooks/store/useNow.js";
import { useColors } from "../../../hooks/useColors.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { Spinner } from "../Spinner.jsx";
import { useReportOutcome } from "../useReportOutcome.js";

function Avatar({ name, tone }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const [initial] = Array.from(name.toUpperCase());
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[background] }]}>
      <AppText variant="bodyStrong" color={foreground} allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

function RemoveButton({ householdId, member: { userId, displayName: name } }) {
  const { t } = useLocalization();
  const confirmAction = useConfirm();
  const reportOutcome = useReportOutcome();
  const removal = useRemoveMemberMutation(householdId);

  async function removeMember() {
    const isConfirmed = await confirmAction({
      title: t("household.members.removeTitle", { name }),
      message: t("household.members.removeMessage"),
      confirmLabel: t("household.members.remove"),
    });
    if (!isConfirmed) return;
    await reportOutcome(removal.mutateAsync(userId), t("household.members.removed", { name }));
  }

  if (removal.isPending) return <Spinner />;
  return (
    <IconButton
      icon="account-minus-outline"
      label={t("household.members.removeLabel", { name })}
      onPress={removeMember}
      style={styles.removeButton}
    />
  );
}

function MemberRow({ link, member }) {
  const { t, formatShortDate } = useLocalization();
  const today = useToday();
  const isCurrentUser = member.userId === link.userId;
  const isRemovable = link.role === "owner" && !isCurrentUser;
  const name = isCurrentUser ? t("household.members.you") : member.displayName;
  const date = formatShortDate(toCalendarDate(new Date(member.joinedAt)), today);

  return (
    <ListRow
      leading={<Avatar name={name} tone={isCurrentUser ? "primary" : "fuel"} />}
      title={name}
      subtitle={t(`household.members.${member.role === "owner" ? "owner" : "joined"}`, { date })}
      trailing={isRemovable && <RemoveButton householdId={link.householdId} member={member} />}
    />
  );
}

export function MemberList({ link }) {
  const { t } = useLocalization();
  const footnote = link.status === "active" && t("household.members.footnote");
  return (
    <ListSection title={t("household.members.title")} footnote={footnote}>
      {link.members.map((member) => (
        <MemberRow key={member.userId} link={link} member={member} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  removeButton: { marginRight: -spacing.sm, marginVertical: -spacing.xs },
});
