import { usePreventRemove } from "@react-navigation/native";
import { useValidatedForm } from "../../hooks/forms/useValidatedForm.js";

/** The form of one step. Next and Back both write `getDraftChanges(values)` to the draft. */
export function useStepForm(wizard, { defaultValues, rules, getDraftChanges }) {
  const form = useValidatedForm({
    defaultValues,
    rules,
    onSubmit: (values) => wizard.completeStep(getDraftChanges(values)),
  });

  // Covers the Back button, Android's back button and the iOS back gesture.
  usePreventRemove(wizard.stepIndex > 0, () =>
    wizard.openPreviousStep(getDraftChanges(form.values)),
  );

  return form;
}
