import Slider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, spacing } from "../../constants/theme/index.js";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { useColors } from "../../hooks/useColors.js";
import { useTextLayout } from "../../hooks/useTextLayout.js";
import { AppText, Caption } from "../common/AppText.jsx";
import { HopperGauge } from "../gauge/HopperGauge.jsx";
import { FieldError } from "./FieldError.jsx";
import { FigureInput } from "./FigureInput.jsx";
import { SegmentedControl } from "./SegmentedControl.jsx";

function LevelSlider({ percent, onChange }) {
  const { t } = useLocalization();
  const colors = useColors();
  return (
    <View>
      <Slider
        accessibilityLabel={t("fields.levelSlider")}
        minimumValue={0}
        maximumValue={100}
        step={1}
        tapToSeek
        value={Math.round(percent)}
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <View aria-hidden style={styles.scale}>
        <Caption>{t("fields.empty")}</Caption>
        <Caption>{t("fields.half")}</Caption>
        <Caption>{t("fields.full")}</Caption>
      </View>
    </View>
  );
}

/** Edits a quantity as a hopper level: by slider, or typed as a percentage or a weight. */
export function LevelInput({ title, capacityKg, value, onChange, error }) {
  const { t, formatPercent } = useLocalization();
  const { unit, formatWeight } = useFuelFormat();
  const { isNarrow } = useTextLayout();
  const { createQuantity, parseQuantity } = useQuantities(capacityKg);
  const { mode, text, amountKg } = value;
  const isPercentMode = mode === "percent";
  const percent = ((amountKg ?? 0) / capacityKg) * 100;
  const clampedPercent = Math.min(Math.max(percent, 0), 100);

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        <SegmentedControl
          options={[
            { value: "percent", label: "%" },
            { value: "weight", label: unit },
          ]}
          value={mode}
          onChange={(nextMode) => onChange(createQuantity(amountKg, nextMode))}
          style={styles.modes}
        />
      </View>
      <View style={styles.body}>
        <HopperGauge percent={clampedPercent} width={isNarrow ? 76 : 124} />
        <View style={styles.figures}>
          <View style={styles.figure}>
            <FigureInput
              label={t("fields.level")}
              text={text}
              onChangeText={(nextText) => onChange(parseQuantity(nextText, mode))}
              hasError={Boolean(error)}
              maxWidth={104}
            />
            <AppText variant="statistic" style={styles.unit}>
              {isPercentMode ? "%" : unit}
            </AppText>
          </View>
          <AppText color="onSurfaceVariant">
            {isPercentMode ? formatWeight(amountKg ?? 0) : formatPercent(percent)}
          </AppText>
        </View>
      </View>
      <FieldError message={error} style={styles.error} />
      <LevelSlider
        percent={clampedPercent}
        onChange={(nextPercent) => onChange(createQuantity((capacityKg * nextPercent) / 100, mode))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  modes: { width: 112 },
  body: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    marginTop: spacing.sm,
  },
  figures: { width: 140, gap: spacing.xs },
  figure: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
  unit: { marginBottom: spacing.sm },
  error: { justifyContent: "center" },
  slider: { height: MIN_TOUCH_SIZE },
  scale: { flexDirection: "row", justifyContent: "space-between" },
});
