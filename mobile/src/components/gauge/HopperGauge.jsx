import { useEffect, useId } from "react";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from "react-native-svg";
import { useColors } from "../../hooks/useColors.js";
import {
  createEmptyAreaPath,
  HEIGHT,
  HIGHLIGHT_PELLETS_PATH,
  OUTLINE_PATH,
  SHADOW_PELLETS_PATH,
  TICKS_PATH,
  WIDTH,
} from "./hopperPaths.js";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A hopper filled to `percent`. Decorative: the figures beside it state the level. */
export function HopperGauge({ percent, width }) {
  const colors = useColors();
  const id = useId();
  const animatedPercent = useSharedValue(percent);

  // withTiming finishes at once when the system asks for reduced motion.
  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: 400 }));
  }, [animatedPercent, percent]);

  const emptyAreaProps = useAnimatedProps(() => ({
    d: createEmptyAreaPath(animatedPercent.get()),
  }));

  // The hopper is drawn full, and the empty area covers it from the top.
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Defs>
        <ClipPath id={`${id}clip`}>
          <Path d={OUTLINE_PATH} />
        </ClipPath>
        <LinearGradient id={`${id}fill`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.2" stopColor={colors.pelletTop} />
          <Stop offset="1" stopColor={colors.pelletBottom} />
        </LinearGradient>
      </Defs>
      <G clipPath={`url(#${id}clip)`} strokeWidth={3.4} strokeLinecap="round">
        <Path d={OUTLINE_PATH} fill={`url(#${id}fill)`} />
        <Path d={SHADOW_PELLETS_PATH} stroke={colors.pelletShadow} strokeOpacity={0.4} />
        <Path d={HIGHLIGHT_PELLETS_PATH} stroke={colors.pelletHighlight} strokeOpacity={0.6} />
        <AnimatedPath animatedProps={emptyAreaProps} fill={colors.surfaceVariant} />
      </G>
      <G fill="none" stroke={colors.outline} strokeLinecap="round" strokeLinejoin="round">
        <Path d={TICKS_PATH} strokeWidth={1.5} />
        <Path d={OUTLINE_PATH} strokeWidth={2.2} />
      </G>
    </Svg>
  );
}
