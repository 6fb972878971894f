import {
  FIELD_SCHEMAS,
  MAX_RECORD_YEAR,
  parseCalendarDate,
  toCalendarDate,
} from "@hopperwise/core";
import { useRoute } from "@react-navigation/native";
import { addMonths } from "date-fns/addMonths";
import Joi from "joi";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { addCheck, createNumberRule } from "../../hooks/forms/useFieldRules.js";
import { useRecordForm } from "../../hooks/forms/useRecordForm.js";
import { useToday } from "../../hooks/store/useNow.js";

const DEFAULT_REPEAT_MONTHS = 12;

function createReminderDraft(reminder, values) {
  const dueDate = toCalendarDate(values.dueDate);
  const repeatMonths = values.isRepeating ? values.repeatMonths.number : null;
  // lastDoneAt marks a one-off reminder as completed, so rescheduling one clears it.
  const isRescheduled = dueDate !== reminder?.dueDate || repeatMonths !== reminder.repeatMonths;
  const lastDoneAt = repeatMonths === null && isRescheduled ? null : (reminder?.lastDoneAt ?? null);
  return {
    type: "serviceReminder",
    id: reminder?.id,
    title: values.title.trim(),
    dueDate,
    repeatMonths,
    lastDoneAt,
  };
}

/** A new reminder takes `title` and `repeatMonths` from the route when a suggestion opened it. */
export function useReminderForm(reminder) {
  const { t } = useLocalization();
  const { params } = useRoute();
  const today = useToday();
  const { title = "", repeatMonths = null, dueDate } = reminder ?? params ?? {};
  const monthCount = repeatMonths ?? DEFAULT_REPEAT_MONTHS;

  const findDueDateError = (date) =>
    date.getFullYear() > MAX_RECORD_YEAR ? t("service.dueDateTooFar") : null;

  return useRecordForm({
    record: reminder,
    defaultValues: {
      title,
      dueDate: dueDate
        ? parseCalendarDate(dueDate)
        : addMonths(parseCalendarDate(today), repeatMonths ?? 1),
      isRepeating: repeatMonths !== null,
      repeatMonths: { text: String(monthCount), number: monthCount },
    },
    rules: {
      title: FIELD_SCHEMAS.name.trim(),
      dueDate: addCheck(Joi.any(), findDueDateError),
      repeatMonths: Joi.when("isRepeating", {
        is: true,
        then: createNumberRule(FIELD_SCHEMAS.repeatMonths),
      }),
    },
    createDrafts: (values) => [createReminderDraft(reminder, values)],
    getSavedMessage: () => t("records.serviceReminder.saved"),
  });
}
