import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useColors } from "../../hooks/useColors.js";

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = "onSurfaceVariant" }) {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
