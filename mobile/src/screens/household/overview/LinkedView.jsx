import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { useAccountQuery } from "../../../hooks/queries/useHouseholdQueries.js";
import { LeaveHouseholdRow } from "../account/AccountActionRows.jsx";
import { AccountSection } from "./AccountSection.jsx";
import { InviteCard } from "./InviteCard.jsx";
import { MemberList } from "./MemberList.jsx";
import { ProLapsedCard } from "./ProLapsedCard.jsx";
import { SyncStatusCard } from "./SyncStatusCard.jsx";

export function LinkedView({ link }) {
  const isActive = link.status === "active";
  const isOwner = link.role === "owner";
  // Sync carries only records. Each fetch stores the current members and Pro state in `link`.
  useAccountQuery({ isPolling: true });

  return (
    <StackScreen>
      {isActive ? <SyncStatusCard /> : <ProLapsedCard isOwner={isOwner} />}
      {isActive && isOwner && <InviteCard householdId={link.householdId} />}
      <MemberList link={link} />
      <AccountSection email={link.email}>
        {!isOwner && <LeaveHouseholdRow householdId={link.householdId} />}
      </AccountSection>
    </StackScreen>
  );
}
