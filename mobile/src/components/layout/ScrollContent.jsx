import { createContext, useContext, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";

const ScrollToViewContext = createContext(null);

/** A scrolling column with the screen gutter and the gap between cards. */
export function ScrollContent({ bottomPadding = spacing.lg, children }) {
  const scrollViewRef = useRef(null);
  const scrollY = useRef(0);

  function scrollToView(view) {
    scrollViewRef.current
      ?.getNativeScrollRef()
      .measureInWindow((_x, viewportY, _width, viewportHeight) => {
        view.measureInWindow((_viewX, viewY, _viewWidth, viewHeight) => {
          const hiddenAbove = Math.max(viewportY - viewY, 0);
          const hiddenBelow = Math.max(viewY + viewHeight - (viewportY + viewportHeight), 0);
          if (hiddenAbove === 0 && hiddenBelow === 0) return;
          // An error message is under its field, so scrolling up also reveals what is above it.
          const distance = hiddenAbove > 0 ? -hiddenAbove - viewportHeight / 2 : hiddenBelow;
          scrollViewRef.current?.scrollTo({ y: Math.max(scrollY.current + distance, 0) });
        });
      });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={(event) => {
        scrollY.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </ScrollView>
  );
}

/** A View that the enclosing ScrollContent reveals when it appears: an error or an open picker. */
export function ScrollIntoView(props) {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef(null);
  return (
    <View
      ref={viewRef}
      onLayout={() => viewRef.current && scrollToView?.(viewRef.current)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
