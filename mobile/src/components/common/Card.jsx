import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { Touchable } from "./Touchable.jsx";

/** A rounded surface. With `onPress`, the whole card is a button. */
export function Card({ style, ...props }) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  const colorStyle = { backgroundColor: colors.surface, boxShadow: `0 1px 2px ${colors.shadow}` };
  return <Container style={[styles.card, colorStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg },
});
