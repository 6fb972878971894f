import { excludeDeleted, findLastPricedDelivery } from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { AppButton } from "../../components/button/AppButton.jsx";
import { EmptyView } from "../../components/common/EmptyView.jsx";
import { StackScreen } from "../../components/layout/StackScreen.jsx";
import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useDataset } from "../../hooks/store/useRecordStore.js";

function SupplierRow({ supplier }) {
  const { t, formatDate } = useLocalization();
  const { formatTonPrice, formatBagPrice } = useFuelFormat();
  const navigation = useNavigation();
  const delivery = findLastPricedDelivery(useDataset().deliveries, supplier.id);

  return (
    <ListRow
      icon={supplier.archived ? "archive-outline" : "store-outline"}
      tone={supplier.archived ? "neutral" : "fuel"}
      title={supplier.name}
      subtitle={delivery ? formatDate(delivery.date) : t("suppliers.noPrice")}
      value={delivery && formatTonPrice(delivery)}
      valueCaption={delivery && formatBagPrice(delivery)}
      onPress={() => navigation.navigate("Supplier", { id: supplier.id })}
    />
  );
}

function SupplierSection({ suppliers, ...sectionProps }) {
  if (suppliers.length === 0) return null;
  return (
    <ListSection {...sectionProps}>
      {suppliers.map((supplier) => (
        <SupplierRow key={supplier.id} supplier={supplier} />
      ))}
    </ListSection>
  );
}

export function SuppliersScreen({ navigation }) {
  const { t } = useLocalization();
  const suppliers = excludeDeleted(useDataset().suppliers).sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const addButton = (
    <AppButton
      icon="plus"
      label={t("suppliers.add")}
      onPress={() => navigation.navigate("Supplier")}
    />
  );

  if (suppliers.length === 0) {
    return (
      <StackScreen>
        <EmptyView
          icon="store-outline"
          tone="fuel"
          title={t("suppliers.emptyTitle")}
          message={t("suppliers.emptyMessage")}
        >
          {addButton}
        </EmptyView>
      </StackScreen>
    );
  }

  return (
    <StackScreen footer={addButton}>
      <SupplierSection
        title={t("suppliers.activeSection")}
        summary={t("suppliers.lastPrice")}
        suppliers={suppliers.filter(({ archived }) => !archived)}
      />
      <SupplierSection
        title={t("suppliers.archived")}
        suppliers={suppliers.filter(({ archived }) => archived)}
      />
    </StackScreen>
  );
}
