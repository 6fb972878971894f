import { convertToKg, FIELD_SCHEMAS, MAX_AMOUNT_KG } from "@hopperwise/core";
import Joi from "joi";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";

/** Adds a rule to `schema`. `findError(value, formValues)` returns a message, or null if valid. */
export function addCheck(schema, findError) {
  return schema.custom((value, helpers) => {
    const message = findError(value, helpers.state.ancestors.at(-1));
    return message ? helpers.message("{#message}", { message }) : value;
  });
}

/** Rule for a NumberField, whose value is `{ text, number }`. */
export const createNumberRule = (numberSchema) => Joi.object({ number: numberSchema });

/** Rules for quantity and time fields, with messages in the user's language and unit. */
export function useFieldRules() {
  const { t } = useLocalization();
  const { unit, formatWeight } = useFuelFormat();
  const { clock } = useServices();

  function createQuantityRule(amountSchema) {
    const messages = { "number.max": t("validation.max", { limit: formatWeight(MAX_AMOUNT_KG) }) };
    return Joi.object({ amountKg: amountSchema.messages(messages) });
  }

  function createLevelRule(capacityKg) {
    // The capacity is displayed with one decimal, and typing the displayed value must pass.
    const maxLevelKg = capacityKg + convertToKg(0.05, unit);
    const message = t("validation.aboveCapacity", { capacity: formatWeight(capacityKg, 1) });
    const findLevelError = ({ amountKg }) => (amountKg > maxLevelKg ? message : null);
    return addCheck(createQuantityRule(FIELD_SCHEMAS.nonNegativeKg), findLevelError);
  }

  return {
    positiveQuantity: createQuantityRule(FIELD_SCHEMAS.positiveKg),
    nonNegativeQuantity: createQuantityRule(FIELD_SCHEMAS.nonNegativeKg),
    createLevelRule,
    /** Accepts a Date up to now, or null for "now". */
    pastTime: addCheck(Joi.any(), (date) =>
      date > clock.getNow() ? t("validation.future") : null,
    ),
  };
}
