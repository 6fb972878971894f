import { Icon } from "../common/Icon.jsx";
import { ListRow } from "./ListRow.jsx";

/** A ListRow that is one choice of several. */
export function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        <Icon
          name={isSelected ? "check-circle" : "circle-outline"}
          size={24}
          color={isSelected ? "primary" : "outline"}
        />
      }
      {...rowProps}
    />
  );
}
