import { StyleSheet, View } from "react-native";
import { StepIndicator } from "../../../components/common/StepIndicator.jsx";
import { ScreenHeading } from "../../../components/layout/ScreenHeading.jsx";
import { StackScreen } from "../../../components/layout/StackScreen.jsx";
import { spacing } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useAnnouncement } from "../../../hooks/useAnnouncement.js";
import { TaskFooter } from "../TaskFooter.jsx";

const NUMBERED_STEPS = ["pick", "columns", "preview"];

/** Frame of a numbered step, whose texts are under `import.<step>`. */
export function ImportStep({ flow, footer, children }) {
  const { t } = useLocalization();
  const title = t(`import.${flow.step}.title`);
  useAnnouncement(title);

  return (
    <StackScreen footer={<TaskFooter task={flow.task}>{footer}</TaskFooter>}>
      <View>
        <View style={styles.indicator}>
          <StepIndicator
            stepIndex={NUMBERED_STEPS.indexOf(flow.step)}
            stepCount={NUMBERED_STEPS.length}
          />
        </View>
        <ScreenHeading title={title} message={t(`import.${flow.step}.message`)} />
      </View>
      {children}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: spacing.xs, marginBottom: -spacing.xs },
});
