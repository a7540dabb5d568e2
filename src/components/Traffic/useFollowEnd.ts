import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** Within this many dp of its end, a list counts as being at the end. */
const END_ZONE = 24;

/** Props for a ScrollView that stays at its end until the user scrolls back. */
export function useFollowEnd(following: boolean, onFollow: (following: boolean) => void) {
  const ref = useRef<ScrollView>(null);
  const position = useRef({ offset: 0, contentHeight: 0, dragging: false });
  const scrollToEnd = () => {
    if (following && !position.current.dragging) ref.current?.scrollToEnd({ animated: false });
  };
  useEffect(scrollToEnd, [following]);

  const handlers: ScrollViewProps = {
    scrollEventThrottle: 16,
    onLayout: scrollToEnd,
    onScrollBeginDrag: () => (position.current.dragging = true),
    onScrollEndDrag: () => (position.current.dragging = false),
    onContentSizeChange: (_width, height) => {
      const { offset, contentHeight } = position.current;
      position.current.contentHeight = height;
      if (following) scrollToEnd();
      // Older lines were added above. This keeps the lines that are in view where they are.
      else ref.current?.scrollTo({ y: offset + height - contentHeight, animated: false });
    },
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const movedBack = contentOffset.y < position.current.offset;
      const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      Object.assign(position.current, {
        offset: contentOffset.y,
        contentHeight: contentSize.height,
      });
      if (following && movedBack && fromEnd > END_ZONE) onFollow(false);
    },
  };
  return { ref, ...handlers };
}
