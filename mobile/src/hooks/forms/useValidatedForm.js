import { useForm, useSelector } from "@tanstack/react-form";
import Joi from "joi";
import { useRef, useState } from "react";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";

function createDefaultMessages(t) {
  const limit = "{#limit}";
  return {
    "number.base": t("validation.number"),
    "number.unsafe": t("validation.tooLarge"),
    "number.integer": t("validation.integer"),
    "number.greater": t("validation.positive"),
    "number.min": t("validation.min", { limit }),
    "number.max": t("validation.max", { limit }),
    "string.empty": t("validation.required"),
    "string.max": t("validation.tooLong", { limit }),
    "string.pattern.invert.base": t("validation.invalidCharacters"),
  };
}

/**
 * Form state with validation on submit. After a refused submit, field errors update live.
 * `rules` maps field names to joi schemas; fields without a rule are not validated.
 * `onSubmit(values)` gets the values unconverted. Its rejection becomes `submitError`.
 */
export function useValidatedForm({ defaultValues, rules, onSubmit }) {
  const { t } = useLocalization();
  const [initialValues] = useState(defaultValues);
  const [submitError, setSubmitError] = useState(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const isSubmitPending = useRef(false);

  function listIssues(formValues) {
    const options = { abortEarly: false, allowUnknown: true, messages: createDefaultMessages(t) };
    return Joi.object(rules).validate(formValues, options).error?.details ?? [];
  }

  const form = useForm({
    defaultValues: initialValues,
    canSubmitWhenInvalid: true,
    validators: { onSubmit: ({ value }) => listIssues(value)[0] },
    onSubmitInvalid: () => setShowsErrors(true),
    onSubmit({ value }) {
      setShowsErrors(false);
      return onSubmit(value);
    },
  });
  const formState = useSelector(form.store, (state) => state);
  const { values, isSubmitting, isDefaultValue } = formState;

  // Derived on each render, because rules also depend on data outside the form, such as storage.
  const issues = showsErrors ? listIssues(values) : [];
  const getError = (name) => issues.find(({ path }) => path[0] === name)?.message;

  function getFieldProps(name) {
    const onChange = (value) => form.setFieldValue(name, value);
    return { value: values[name], onChange, error: getError(name) };
  }

  async function submitForm() {
    // A ref, because a second tap can arrive before isSubmitting has rendered.
    if (isSubmitPending.current) return;
    isSubmitPending.current = true;
    setSubmitError(null);
    await form.handleSubmit().catch(setSubmitError);
    isSubmitPending.current = false;
  }

  return {
    values,
    isDirty: !isDefaultValue,
    isSubmitting,
    submitError,
    setSubmitError,
    setValue: form.setFieldValue,
    getFieldProps,
    submitForm,
  };
}
