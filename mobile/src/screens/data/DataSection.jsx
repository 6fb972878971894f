import { formatExportCsv, summarizeHistory } from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRuntime } from "../../contexts/RuntimeContext.jsx";
import { useSnackbar } from "../../contexts/SnackbarContext.jsx";
import { useShareBackup } from "./useShareBackup.js";
import { useShareFile } from "./useShareFile.js";

function useExportCsv() {
  const { t, locale } = useLocalization();
  const { recordStore } = useRuntime();
  const showSnackbar = useSnackbar();
  const shareCsv = useShareFile({
    baseName: "hopperwise-history",
    extension: "csv",
    mimeType: "text/csv",
    createText: ({ dataset }) => formatExportCsv(dataset, { locale }),
  });

  return async function exportCsv() {
    const { firstDate } = summarizeHistory(recordStore.getState().dataset);
    if (firstDate === null) showSnackbar(t("data.nothingToExport"));
    else await shareCsv();
  };
}

function DataRow({ name, ...rowProps }) {
  const { t } = useLocalization();
  return (
    <ListRow title={t(`data.${name}.title`)} subtitle={t(`data.${name}.subtitle`)} {...rowProps} />
  );
}

export function DataSection() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const exportCsv = useExportCsv();
  const shareBackup = useShareBackup();

  return (
    <ListSection title={t("data.section")}>
      <DataRow
        name="import"
        icon="file-import-outline"
        onPress={() => navigation.navigate("Import")}
      />
      <DataRow name="export" icon="file-export-outline" hasChevron={false} onPress={exportCsv} />
      <DataRow name="backup" icon="cloud-upload-outline" hasChevron={false} onPress={shareBackup} />
      <DataRow
        name="restore"
        icon="backup-restore"
        onPress={() => navigation.navigate("Restore")}
      />
    </ListSection>
  );
}
