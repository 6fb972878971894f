import { FIELD_SCHEMAS } from "@hopperwise/core";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { addCheck, createNumberRule } from "../../hooks/forms/useFieldRules.js";
import { useSettings } from "../../hooks/store/useRecordStore.js";
import { useSettingsForm } from "./useSettingsForm.js";

const DAYS_RULE = createNumberRule(FIELD_SCHEMAS.thresholdDays);

const createFieldValue = (number) => ({ text: String(number), number });

export function useThresholdsForm() {
  const { t } = useLocalization();
  const settings = useSettings();

  function findOrderError({ number }, { orderSoonDays }) {
    const isContradictory = orderSoonDays.number !== null && number >= orderSoonDays.number;
    return isContradictory ? t("settings.Thresholds.orderContradiction") : null;
  }

  return useSettingsForm({
    defaultValues: {
      hopperSoonDays: createFieldValue(settings.hopperSoonDays),
      hopperNowPct: createFieldValue(settings.hopperNowPct),
      orderSoonDays: createFieldValue(settings.orderSoonDays),
      orderNowDays: createFieldValue(settings.orderNowDays),
      levelCheckEnabled: settings.levelCheckEnabled,
    },
    rules: {
      hopperSoonDays: DAYS_RULE,
      hopperNowPct: createNumberRule(FIELD_SCHEMAS.thresholdPercent),
      orderSoonDays: DAYS_RULE,
      orderNowDays: addCheck(DAYS_RULE, findOrderError),
    },
    getChanges: (values) => ({
      hopperSoonDays: values.hopperSoonDays.number,
      hopperNowPct: values.hopperNowPct.number,
      orderSoonDays: values.orderSoonDays.number,
      orderNowDays: values.orderNowDays.number,
      levelCheckEnabled: values.levelCheckEnabled,
    }),
  });
}
