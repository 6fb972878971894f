import { completeServiceReminder } from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../components/button/AppButton.jsx";
import { ListRow } from "../../components/list/ListRow.jsx";
import { MIN_TOUCH_SIZE, spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { useCanEditSharedData } from "../../hooks/store/useCanEditSharedData.js";
import { useToday } from "../../hooks/store/useNow.js";
import { useRecordActions } from "../../hooks/store/useRecordActions.js";
import { useTextLayout } from "../../hooks/useTextLayout.js";
import { joinDetails } from "../../localization/joinDetails.js";
import { formatRepeat } from "./formatRepeat.js";

const ICON_PROPS_BY_STATE = {
  overdue: { icon: "alert-outline", tone: "error" },
  dueSoon: { icon: "wrench-clock-outline", tone: "warning" },
  upcoming: { icon: "wrench-outline", tone: "primary" },
  completed: { icon: "check", tone: "neutral" },
};

export function ReminderRow({ reminder, state }) {
  const { t, formatRelativeDate, formatShortDate } = useLocalization();
  const { clock } = useServices();
  const { trySaveWithUndo } = useRecordActions();
  const { isStacked } = useTextLayout();
  const navigation = useNavigation();
  const canEdit = useCanEditSharedData();
  const today = useToday();
  const { type, id, title, dueDate, repeatMonths, lastDoneAt } = reminder;
  const isCompleted = state === "completed";
  // Hiding Done for the rest of the day keeps a second tap from skipping a whole interval.
  const isDoneToday = lastDoneAt === today && state === "upcoming";

  function markDone() {
    const changes = completeServiceReminder(reminder, clock.getNow());
    const message = repeatMonths
      ? t("service.doneAndRepeats", { date: formatShortDate(changes.dueDate, today) })
      : t("service.doneOnce");
    trySaveWithUndo([{ type, id, ...changes }], message);
  }

  const scheduleText =
    !isCompleted && joinDetails(formatRelativeDate(dueDate, today), formatRepeat(repeatMonths, t));
  const doneText =
    lastDoneAt && t("service.lastDone", { date: formatShortDate(lastDoneAt, today) });

  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && styles.details}>
        <ListRow
          {...ICON_PROPS_BY_STATE[state]}
          title={title}
          subtitle={[scheduleText, doneText].filter(Boolean).join("\n")}
          hasChevron={false}
          onPress={canEdit ? () => navigation.navigate("Reminder", { id }) : undefined}
        />
      </View>
      {canEdit && !isCompleted && !isDoneToday && (
        <AppButton
          variant="tonal"
          label={t("service.done")}
          aria-label={t("service.markDone", { title })}
          onPress={markDone}
          style={styles.doneButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  details: { flex: 1 },
  doneButton: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
