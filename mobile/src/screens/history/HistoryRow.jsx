import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { ListRow } from "../../components/list/ListRow.jsx";
import { SwipeToDelete } from "../../components/list/SwipeToDelete.jsx";
import { radii, spacing } from "../../constants/theme/index.js";
import { useRecordActions } from "../../hooks/store/useRecordActions.js";
import { useColors } from "../../hooks/useColors.js";
import { ENTRY_TYPES } from "./entryTypes.js";
import { useEntryText } from "./useEntryText.js";

/** One row of a card. The list is virtualized, so the first and last rows draw the corners. */
export function HistoryRow({ record, isFirst, isLast }) {
  const colors = useColors();
  const navigation = useNavigation();
  const { deleteRecord, showSaveError } = useRecordActions();
  const text = useEntryText(record);
  const { icon, tone, routeName } = ENTRY_TYPES[record.type];

  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <SwipeToDelete onDelete={() => deleteRecord(record).catch(showSaveError)}>
        <View style={[styles.row, { backgroundColor: colors.surface }]}>
          {!isFirst && <Divider bold />}
          <ListRow
            icon={icon}
            tone={tone}
            {...text}
            hasChevron={false}
            onPress={() => navigation.navigate(routeName, { id: record.id })}
          />
        </View>
      </SwipeToDelete>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  firstFrame: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastFrame: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { paddingHorizontal: spacing.lg },
});
