import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../../components/list/ListRow.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";

/** The row that opens Account. `children` are further rows of the same card. */
export function AccountSection({ email, children }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <ListSection>
      <ListRow
        icon="account-outline"
        title={t("account.title")}
        subtitle={email}
        onPress={() => navigation.navigate("Account")}
      />
      {children}
    </ListSection>
  );
}
