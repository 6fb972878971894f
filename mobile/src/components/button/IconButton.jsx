import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, radii, TONES } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { Icon } from "../common/Icon.jsx";
import { Touchable } from "../common/Touchable.jsx";

/** `label` is the accessible name. Without `tone`, the button has no background. */
export function IconButton({ icon, label, tone, size = MIN_TOUCH_SIZE, style, onPress }) {
  const backgroundColor = useColors()[TONES[tone]?.background];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
    >
      <Icon name={icon} size={24} color={TONES[tone]?.foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
