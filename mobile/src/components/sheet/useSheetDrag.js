import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ENTRY_OFFSET = 320;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 900;
// withTiming finishes at once when the system asks for reduced motion.
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Slides a sheet in, and calls `onClose` when it is dragged far or fast enough. */
export function useSheetDrag(onClose) {
  const offsetY = useSharedValue(ENTRY_OFFSET);

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      // The sheet returns in either case, because a form with changes may refuse to close.
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
    });

  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { dragGesture, dragStyle };
}
