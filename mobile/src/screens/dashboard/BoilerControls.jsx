import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { SwitchRow } from "../../components/list/SwitchRow.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useBoilerPause } from "./useBoilerPause.js";

export function BoilerControls({ isPaused }) {
  const { t } = useLocalization();
  const { startPause, endPause } = useBoilerPause();
  const navigation = useNavigation();

  return (
    <ListSection>
      <ListRow
        icon="clipboard-check-outline"
        title={t("storageCount.title")}
        subtitle={t("dashboard.countStorageHint")}
        onPress={() => navigation.navigate("StorageCount")}
      />
      <SwitchRow
        icon="power"
        title={t("dashboard.boilerOff")}
        subtitle={t("dashboard.boilerOffHint")}
        value={isPaused}
        onChange={isPaused ? endPause : startPause}
      />
    </ListSection>
  );
}
