import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { ListSection } from "../list/ListSection.jsx";
import { OptionRow } from "../list/OptionRow.jsx";

const ICON_BY_UNIT = { kg: "weight-kilogram", lb: "weight-pound" };

export function UnitOptions({ value, onChange, footnote }) {
  const { t } = useLocalization();
  return (
    <ListSection footnote={footnote}>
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
    </ListSection>
  );
}
