import { useEffect } from "react";
import { Icon } from "../../../components/common/Icon.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { ListRow } from "../../../components/list/ListRow.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useServices } from "../../../contexts/RuntimeContext.jsx";
import { APP_STORE } from "../appStore.js";
import { useReportOutcome } from "../useReportOutcome.js";
import {
  DeleteAccountRow,
  LeaveHouseholdRow,
  SignOutRow,
  StopSharingRow,
} from "./AccountActionRows.jsx";
import { useProfile } from "./useProfile.js";

function SubscriptionSection() {
  const { t } = useLocalization();
  const { links } = useServices();
  const reportOutcome = useReportOutcome();
  return (
    <ListSection>
      <ListRow
        role="link"
        icon="credit-card-outline"
        title={t("account.subscription")}
        subtitle={t("account.subscriptionHint", { store: APP_STORE.name })}
        trailing={<Icon name="open-in-new" />}
        hasChevron={false}
        onPress={() => reportOutcome(links.openUrl(APP_STORE.subscriptionsUrl))}
      />
    </ListSection>
  );
}

export function AccountScreen({ navigation }) {
  const { t } = useLocalization();
  const profile = useProfile();
  const isSignedOut = profile === null;

  useEffect(() => {
    if (isSignedOut) navigation.popTo("Household");
  }, [isSignedOut, navigation]);

  if (isSignedOut) return null;
  const { email, displayName, role, householdId } = profile;

  return (
    <StackScreen>
      <ListSection>
        <ListRow
          icon="account-outline"
          title={t("account.name")}
          subtitle={displayName}
          onPress={() => navigation.navigate("DisplayName", { displayName })}
        />
        <ListRow accessible icon="email-outline" title={t("account.email")} subtitle={email} />
      </ListSection>
      {role !== "member" && <SubscriptionSection />}
      <ListSection footnote={t("account.footnote")}>
        <SignOutRow hasHousehold={role !== "solo"} />
        {role === "owner" && <StopSharingRow householdId={householdId} />}
        {role === "member" && <LeaveHouseholdRow householdId={householdId} />}
        <DeleteAccountRow accountRole={role} />
      </ListSection>
    </StackScreen>
  );
}
