import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { ADD_BUTTON_CLEARANCE } from "../../components/button/AddButton.jsx";
import { spacing } from "../../constants/theme/index.js";
import { HistoryHeader } from "./HistoryHeader.jsx";
import { HistoryRow } from "./HistoryRow.jsx";

// A new entry is inserted at the top, where it must appear instead of being scrolled out of view.
const SCROLL_ANCHORING = { disabled: true };

const getItemKey = (item) => item.key;
const getItemKind = (item) => item.kind;

export function HistoryList({ tabType, items }) {
  function renderItem({ item }) {
    if (item.kind === "header") return <HistoryHeader tabType={tabType} group={item.group} />;
    return <HistoryRow record={item.record} isFirst={item.isFirst} isLast={item.isLast} />;
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
});
