import { createContext, useContext, useMemo, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";

const ScrollContentContext = createContext(null);

function measureVerticalBounds(view) {
  return new Promise((resolve) => {
    view.measureInWindow((_x, y, _width, height) => resolve({ top: y, bottom: y + height }));
  });
}

function computeScrollDistance(viewport, target) {
  // An error message is under its field, so scrolling up centers it to reveal the field too.
  if (target.top < viewport.top) return target.top - (viewport.top + viewport.bottom) / 2;
  // A target that is taller than the viewport keeps its top edge visible.
  return Math.min(Math.max(target.bottom - viewport.bottom, 0), target.top - viewport.top);
}

/** A scrolling column with the screen gutter and the gap between cards. */
export function ScrollContent({ bottomPadding = spacing.lg, children }) {
  const scrollViewRef = useRef(null);
  const focusedViewRef = useRef(null);
  const scrollY = useRef(0);

  const scrollContent = useMemo(
    () => ({
      async scrollToView(view) {
        const views = [scrollViewRef.current.getNativeScrollRef(), view];
        const [viewport, target] = await Promise.all(views.map(measureVerticalBounds));
        const distance = computeScrollDistance(viewport, target);
        if (distance !== 0) {
          scrollViewRef.current?.scrollTo({ y: Math.max(scrollY.current + distance, 0) });
        }
      },

      /** Keeps `view` visible when the viewport resizes, until the returned function is called. */
      trackFocusedView(view) {
        focusedViewRef.current = view;
        return () => {
          if (focusedViewRef.current === view) focusedViewRef.current = null;
        };
      },
    }),
    [],
  );

  // The keyboard shrinks the viewport after the input gets focus, and iOS does not scroll again.
  function scrollToFocusedView() {
    if (focusedViewRef.current) scrollContent.scrollToView(focusedViewRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={scrollToFocusedView}
      onScroll={(event) => {
        scrollY.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      <ScrollContentContext value={scrollContent}>{children}</ScrollContentContext>
    </ScrollView>
  );
}

/** Returns `{ scrollToView, trackFocusedView }` of the enclosing ScrollContent, or null. */
export const useScrollContent = () => useContext(ScrollContentContext);

/** A View that the enclosing ScrollContent reveals when it appears: an error or an open picker. */
export function ScrollIntoView(props) {
  const scrollContent = useScrollContent();
  const viewRef = useRef(null);
  return (
    <View
      ref={viewRef}
      onLayout={() => viewRef.current && scrollContent?.scrollToView(viewRef.current)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
