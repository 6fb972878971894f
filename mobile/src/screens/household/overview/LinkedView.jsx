import { Banner } from "../../../components/common/Banner.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useAccountQuery } from "../../../hooks/queries/useHouseholdQueries.js";
import { useRecordStore } from "../../../hooks/store/useRecordStore.js";
import { LeaveHouseholdRow } from "../account/AccountActionRows.jsx";
import { AccountSection } from "./AccountSection.jsx";
import { InviteCard } from "./InviteCard.jsx";
import { MemberList } from "./MemberList.jsx";
import { ProLapsedCard } from "./ProLapsedCard.jsx";
import { SyncStatusCard } from "./SyncStatusCard.jsx";

export function LinkedView({ link }) {
  const { t } = useLocalization();
  const rejectedCount = useRecordStore((state) => state.rejectedCount);
  const isActive = link.status === "active";
  const isOwner = link.role === "owner";
  // Each fetch stores the current members and Pro state in `link`.
  useAccountQuery({ isPolling: true });

  return (
    <StackScreen>
      {isActive ? <SyncStatusCard /> : <ProLapsedCard isOwner={isOwner} />}
      {rejectedCount > 0 && (
        <Banner
          tone="warning"
          title={t("household.status.rejectedTitle", { count: rejectedCount })}
          message={t("household.status.rejectedMessage")}
        />
      )}
      {isActive && isOwner && <InviteCard householdId={link.householdId} />}
      <MemberList link={link} />
      <AccountSection email={link.email}>
        {!isOwner && <LeaveHouseholdRow householdId={link.householdId} />}
      </AccountSection>
    </StackScreen>
  );
}
