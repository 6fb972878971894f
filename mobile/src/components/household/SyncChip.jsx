import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRecordStore } from "../../hooks/store/useRecordStore.js";
import { getSyncChipState, getUnsyncedCount } from "../../sync/syncState.js";
import { Badge } from "../common/Badge.jsx";
import { Touchable } from "../common/Touchable.jsx";

const ICON_BY_STATE = {
  local: "cellphone",
  pending: "cloud-upload-outline",
  synced: "cloud-check-outline",
};

export function SyncChip() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const chipState = useRecordStore(getSyncChipState);
  const count = useRecordStore(getUnsyncedCount);

  return (
    <Touchable
      accessibilityHint={t("sync.hint")}
      onPress={() => navigation.navigate("Household")}
      style={styles.touchArea}
    >
      <Badge
        tone="neutral"
        icon={ICON_BY_STATE[chipState]}
        label={t(`sync.${chipState}`, { count })}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
