import { useNavigation } from "@react-navigation/native";
import { AppButton } from "../../components/button/AppButton.jsx";
import { ButtonRow } from "../../components/button/ButtonRow.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { hasPhoneNumber, useCallSupplier } from "../../hooks/useCallSupplier.js";

export function OrderActions({ supplier, isOrderNeeded }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const callSupplier = useCallSupplier();
  return (
    <ButtonRow>
      {hasPhoneNumber(supplier) && (
        <AppButton
          variant={isOrderNeeded ? "filled" : "tonal"}
          icon="phone"
          label={t("banners.call")}
          aria-label={t("outlook.callSupplier", { name: supplier.name })}
          onPress={() => callSupplier(supplier)}
        />
      )}
      <AppButton
        variant="tonal"
        icon="truck-outline"
        label={t("delivery.title")}
        onPress={() => navigation.navigate("Delivery")}
      />
    </ButtonRow>
  );
}
