import { useEffect, useRef, useState } from "react";
import { useScrollContent } from "../layout/ScrollContent.jsx";

/**
 * Tracks the focus of the text input that receives `focusProps`. While it is focused, the
 * enclosing ScrollContent keeps the view of `viewRef` above the keyboard.
 */
export function useInputFocus({ selectTextOnFocus }) {
  const scrollContent = useScrollContent();
  const viewRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  const focusProps = {
    // Android selects the text again at the first layout after focus. Typing can cause that
    // layout, and the next character would then replace the ones before it.
    selectTextOnFocus: selectTextOnFocus && !isFocused,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };

  useEffect(() => {
    if (isFocused) return scrollContent?.trackFocusedView(viewRef.current);
  }, [isFocused, scrollContent]);

  return { viewRef, isFocused, focusProps };
}
