import { excludeDeleted } from "@hopperwise/core";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { useRecordActions } from "../../hooks/store/useRecordActions.js";
import { useDataset } from "../../hooks/store/useRecordStore.js";

export function useBoilerPause() {
  const { t } = useLocalization();
  const { clock } = useServices();
  const { boilerPauses } = useDataset();
  const { trySaveWithUndo } = useRecordActions();

  function startPause() {
    const pause = { type: "boilerPause", startedAt: clock.getNow().toISOString(), endedAt: null };
    trySaveWithUndo([pause], t("dashboard.pauseStarted"));
  }

  function endPause() {
    const endedAt = clock.getNow().toISOString();
    // Two household members can each have started a pause while offline.
    const openPauses = excludeDeleted(boilerPauses).filter((pause) => pause.endedAt === null);
    const drafts = openPauses.map(({ type, id }) => ({ type, id, endedAt }));
    trySaveWithUndo(drafts, t("dashboard.pauseEnded"));
  }

  return { startPause, endPause };
}
