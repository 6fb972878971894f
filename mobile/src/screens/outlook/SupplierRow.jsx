import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components/list/ListRow.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { hasPhoneNumber } from "../../hooks/useCallSupplier.js";

export function SupplierRow({ supplier }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="storefront-outline"
      title={supplier.name}
      subtitle={hasPhoneNumber(supplier) ? supplier.phone : t("outlook.addPhoneNumber")}
      onPress={() => navigation.navigate("Supplier", { id: supplier.id })}
    />
  );
}
