import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { OptionRow } from "../list/OptionRow.jsx";
import { RowGroup } from "../list/RowGroup.jsx";

const ICON_BY_UNIT = { kg: "weight-kilogram", lb: "weight-pound" };

export function UnitOptions({ value, onChange }) {
  const { t } = useLocalization();
  return (
    <RowGroup role="radiogroup">
      {Object.entries(ICON_BY_UNIT).map(([unit, icon]) => (
        <OptionRow
          key={unit}
          icon={icon}
          title={t(`units.names.${unit}`)}
          subtitle={t(`units.descriptions.${unit}`)}
          isSelected={unit === value}
          onPress={() => onChange(unit)}
        />
      ))}
    </RowGroup>
  );
}
