import { excludeDeleted } from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { SwitchRow } from "../../components/list/SwitchRow.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { useRecordActions } from "../../hooks/store/useRecordActions.js";
import { useDataset } from "../../hooks/store/useRecordStore.js";

export function BoilerControls({ isPaused }) {
  const { t } = useLocalization();
  const { clock } = useServices();
  const { boilerPauses } = useDataset();
  const { trySaveWithUndo } = useRecordActions();
  const navigation = useNavigation();

  function startPause() {
    const pause = { type: "boilerPause", startedAt: clock.getNow().toISOString(), endedAt: null };
    trySaveWithUndo([pause], t("dashboard.pauseStarted"));
  }

  // Two household members can each have started a pause while offline.
  function endOpenPauses() {
    const endedAt = clock.getNow().toISOString();
    const openPauses = excludeDeleted(boilerPauses).filter((pause) => pause.endedAt === null);
    trySaveWithUndo(
      openPauses.map(({ type, id }) => ({ type, id, endedAt })),
      t("dashboard.pauseEnded"),
    );
  }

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
        onChange={isPaused ? endOpenPauses : startPause}
      />
    </ListSection>
  );
}
