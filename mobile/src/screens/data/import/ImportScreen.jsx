import { ColumnsStep } from "./ColumnsStep.jsx";
import { PickStep } from "./PickStep.jsx";
import { PreviewStep } from "./PreviewStep.jsx";
import { ImportedStep, UndoneStep } from "./ResultSteps.jsx";
import { RowErrorsStep } from "./RowErrors.jsx";
import { useImportFlow } from "./useImportFlow.js";

const COMPONENT_BY_STEP = {
  pick: PickStep,
  columns: ColumnsStep,
  preview: PreviewStep,
  rowErrors: RowErrorsStep,
  imported: ImportedStep,
  undone: UndoneStep,
};

export function ImportScreen() {
  const flow = useImportFlow();
  const Step = COMPONENT_BY_STEP[flow.step];
  return <Step flow={flow} />;
}
