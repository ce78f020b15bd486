import { useCallback, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type ScrollView, type ScrollViewProps, type View } from 'react-native';

interface ScrollIntoView {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the one view that holds the scrolled content. */
  contentRef: RefObject<View | null>;
  /** Brings a descendant to the middle, unless it is in view already. */
  reveal: (target: View) => void;
}

export function useScrollIntoView(): ScrollIntoView {
  const ref = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const reveal = useCallback((target: View) => {
    // By then whatever changed with the target has been laid out.
    setTimeout(async () => {
      const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
      if (!contentRef.current) return;
      target.measureLayout(contentRef.current, (_x, y, _width, height) => {
        const { top, height: visible } = viewport.current;
        if (y >= top && y + height <= top + visible) return;
        ref.current?.scrollTo({ y: Math.max(0, y - (visible - height) / 2), animated });
      });
    }, 120);
  }, []);
  return {
    contentRef,
    reveal,
    scrollProps: {
      ref,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => void (viewport.current.height = nativeEvent.layout.height),
    },
  };
}
