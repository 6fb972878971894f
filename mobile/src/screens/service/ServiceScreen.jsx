import {
  excludeDeleted,
  getServiceReminderState,
  parseCalendarDate,
  sortNewestFirst,
} from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { ADD_BUTTON_CLEARANCE, AddButton } from "../../components/button/AddButton.jsx";
import { Banner } from "../../components/common/Banner.jsx";
import { EmptyView } from "../../components/common/EmptyView.jsx";
import { ScrollContent } from "../../components/layout/ScrollContent.jsx";
import { TabScreen } from "../../components/layout/TabScreen.jsx";
import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useCanEditSharedData } from "../../hooks/store/useCanEditSharedData.js";
import { useToday } from "../../hooks/store/useNow.js";
import { useRecordStore } from "../../hooks/store/useRecordStore.js";
import { formatRepeat } from "./formatRepeat.js";
import { ReminderRow } from "./ReminderRow.jsx";
import { SUGGESTIONS } from "./suggestions.js";

const STATES_BY_SECTION = {
  overdue: ["overdue"],
  upcoming: ["dueSoon", "upcoming"],
  completed: ["completed"],
};

function ReminderSections({ reminders }) {
  const { t } = useLocalization();
  const startOfToday = parseCalendarDate(useToday());
  const rows = sortNewestFirst(reminders, "dueDate")
    .reverse()
    .map((reminder) => ({ reminder, state: getServiceReminderState(reminder, startOfToday) }));

  return Object.entries(STATES_BY_SECTION).map(([section, states]) => {
    const sectionRows = rows.filter(({ state }) => states.includes(state));
    if (sectionRows.length === 0) return null;
    return (
      <ListSection key={section} title={t(`service.sections.${section}`)}>
        {sectionRows.map(({ reminder, state }) => (
          <ReminderRow key={reminder.id} reminder={reminder} state={state} />
        ))}
      </ListSection>
    );
  });
}

/** Offers the unused suggestions, until the owner has as many reminders as there are suggestions. */
function SuggestionSection({ reminders }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  if (reminders.length >= SUGGESTIONS.length) return null;

  return (
    <ListSection title={t("service.sections.suggestions")}>
      {SUGGESTIONS.map(({ key, icon, repeatMonths }) => {
        const title = t(`service.suggestions.${key}`);
        if (reminders.some((reminder) => reminder.title === title)) return null;
        return (
          <ListRow
            key={key}
            icon={icon}
            title={title}
            subtitle={formatRepeat(repeatMonths, t)}
            onPress={() => navigation.navigate("Reminder", { title, repeatMonths })}
          />
        );
      })}
    </ListSection>
  );
}

export function ServiceScreen({ navigation }) {
  const { t } = useLocalization();
  const canEdit = useCanEditSharedData();
  const reminders = excludeDeleted(useRecordStore((state) => state.dataset.serviceReminders));

  return (
    <TabScreen title={t("tabs.Service")}>
      <ScrollContent bottomPadding={ADD_BUTTON_CLEARANCE}>
        {!canEdit && <Banner icon="lock-outline" message={t("service.ownerOnly")} />}
        {reminders.length === 0 && (
          <EmptyView
            icon="wrench-outline"
            title={t("service.emptyTitle")}
            message={t("service.emptyMessage")}
          />
        )}
        <ReminderSections reminders={reminders} />
        {canEdit && <SuggestionSection reminders={reminders} />}
      </ScrollContent>
      {canEdit && (
        <AddButton label={t("service.add")} onPress={() => navigation.navigate("Reminder")} />
      )}
    </TabScreen>
  );
}
