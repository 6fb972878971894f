import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { AddButton } from "../../components/button/AddButton.jsx";
import { AppButton } from "../../components/button/AppButton.jsx";
import { EmptyView } from "../../components/common/EmptyView.jsx";
import { SegmentedControl } from "../../components/input/SegmentedControl.jsx";
import { ScrollContent } from "../../components/layout/ScrollContent.jsx";
import { TabScreen } from "../../components/layout/TabScreen.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useVisibleDataset } from "../../hooks/store/useRecordStore.js";
import { ENTRY_TYPES } from "./entryTypes.js";
import { listHistoryItems } from "./historyItems.js";
import { HistoryList } from "./HistoryList.jsx";

const TAB_TYPES = ["delivery", "refill", "reading"];

export function HistoryScreen({ navigation }) {
  const { t } = useLocalization();
  const dataset = useVisibleDataset();
  const [tabType, setTabType] = useState("delivery");
  const items = useMemo(() => listHistoryItems(dataset, tabType), [dataset, tabType]);
  const { icon, routeName } = ENTRY_TYPES[tabType];
  const addLabel = t(`${tabType}.title`);
  const openForm = () => navigation.navigate(routeName);

  return (
    <TabScreen title={t("tabs.History")}>
      <SegmentedControl
        options={TAB_TYPES.map((type) => ({ value: type, label: t(`history.${type}.tab`) }))}
        value={tabType}
        onChange={setTabType}
        style={styles.tabs}
      />
      {items.length > 0 ? (
        <>
          <HistoryList key={tabType} tabType={tabType} items={items} />
          <AddButton label={addLabel} onPress={openForm} />
        </>
      ) : (
        <ScrollContent>
          <EmptyView
            icon={icon}
            tone="fuel"
            title={t(`history.${tabType}.emptyTitle`)}
            message={t(`history.${tabType}.emptyMessage`)}
          >
            <AppButton icon="plus" label={addLabel} onPress={openForm} />
          </EmptyView>
        </ScrollContent>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
