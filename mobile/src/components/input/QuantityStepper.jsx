import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { joinDetails } from "../../localization/joinDetails.js";
import { IconButton } from "../button/IconButton.jsx";
import { AppText } from "../common/AppText.jsx";
import { FieldError } from "./FieldError.jsx";
import { FigureInput } from "./FigureInput.jsx";
import { SegmentedControl } from "./SegmentedControl.jsx";

const STEP_BY_MODE = { bags: 1, weight: 5 };
const BUTTON_SIZE = 56;
const FIGURE_WIDTH = 140;

/** Edits a quantity as bags or weight, with minus and plus buttons around a typed number. */
export function QuantityStepper({ label, value, onChange, error }) {
  const { t } = useLocalization();
  const { unit, bagSize, formatWeight, formatBags } = useFuelFormat();
  const { haptics } = useServices();
  const { kgPerUnitByMode, createQuantity, parseQuantity } = useQuantities();
  const { mode, text, amountKg } = value;

  function stepQuantity(direction) {
    const stepKg = STEP_BY_MODE[mode] * kgPerUnitByMode[mode];
    // Rounding keeps repeated lb steps from ending a fraction of a gram above 0.
    const stepCount = Number(((amountKg ?? 0) / stepKg).toFixed(6)) + direction;
    haptics.playSelection();
    onChange(createQuantity(Math.max(stepCount, 0) * stepKg, mode));
  }

  const caption =
    mode === "bags"
      ? joinDetails(
          t("units.bagNoun", { count: amountKg / bagSize }),
          amountKg > 0 && formatWeight(amountKg),
        )
      : joinDetails(unit, amountKg > 0 && formatBags(amountKg));

  return (
    <View>
      <SegmentedControl
        options={[
          { value: "bags", label: t("units.bagsMode") },
          { value: "weight", label: unit },
        ]}
        value={mode}
        onChange={(nextMode) => onChange(createQuantity(amountKg, nextMode))}
      />
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={t("fields.decrease")}
          tone="primary"
          size={BUTTON_SIZE}
          onPress={() => stepQuantity(-1)}
        />
        <View style={styles.figure}>
          <FigureInput
            label={label}
            text={text}
            onChangeText={(nextText) => onChange(parseQuantity(nextText, mode))}
            hasError={Boolean(error)}
            maxWidth={FIGURE_WIDTH}
          />
        </View>
        <IconButton
          icon="plus"
          label={t("fields.increase")}
          tone="primary"
          size={BUTTON_SIZE}
          onPress={() => stepQuantity(1)}
        />
      </View>
      <AppText color="onSurfaceVariant" isCentered style={styles.caption}>
        {caption}
      </AppText>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    marginTop: spacing.lg,
  },
  figure: { width: FIGURE_WIDTH, alignItems: "center" },
  caption: { marginVertical: spacing.xs },
  error: { justifyContent: "center" },
});
