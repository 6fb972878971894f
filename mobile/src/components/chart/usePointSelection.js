import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { findNearestPoint } from "./chartLayout.js";

/** The axis on which a touch first moves this far decides between selecting and scrolling. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Selects one of `points` by a tap, a horizontal drag or a screen reader's swipe. */
export function usePointSelection(layout, points, chartTitle) {
  const [storedPoint, setStoredPoint] = useState(null);
  const selectedIndex = points.indexOf(storedPoint);
  const selectedPoint = points[selectedIndex];

  const selectNearestPoint = (event) => setStoredPoint(findNearestPoint(layout, points, event));

  const toggleNearestPoint = (event) => {
    const nearestPoint = findNearestPoint(layout, points, event);
    setStoredPoint(nearestPoint === selectedPoint ? null : nearestPoint);
  };

  function selectAdjacentPoint({ nativeEvent }) {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    const initialIndex = step > 0 ? 0 : points.length - 1;
    setStoredPoint(points[selectedPoint ? selectedIndex + step : initialIndex] ?? selectedPoint);
  }

  const dragGesture = Gesture.Pan()
    .withTestId(`${chartTitle} drag`)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(selectNearestPoint)
    .onUpdate(selectNearestPoint);
  const tapGesture = Gesture.Tap()
    .withTestId(`${chartTitle} tap`)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(toggleNearestPoint);
  const holdGesture = Gesture.LongPress().runOnJS(true).onStart(selectNearestPoint);

  return {
    selectedPoint,
    gesture: Gesture.Race(Gesture.Simultaneous(dragGesture, holdGesture), tapGesture),
    accessibilityProps: {
      accessibilityRole: "adjustable",
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: selectAdjacentPoint,
    },
  };
}
