import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR_END = 80;

interface ChatScroll extends ScrollViewProps {
  ref: RefObject<ScrollView | null>;
  /** Call at the top of the list, before earlier turns are added above it. */
  holdPlace(): void;
}

/**
 * Keeps the end in view whenever a message is sent or answered, and as the keyboard opens, unless the
 * user has scrolled back since.
 */
export function useChatScroll(newestMessageId: string | undefined): ChatScroll {
  const ref = useRef<ScrollView>(null);
  const place = useRef({ offset: 0, contentHeight: 0, isFollowing: true, isHeld: false });

  function follow(): void {
    if (place.current.isFollowing) ref.current?.scrollToEnd({ animated: false });
  }

  useLayoutEffect(() => {
    place.current.isFollowing = true;
    ref.current?.scrollToEnd({ animated: false });
  }, [newestMessageId]);

  return {
    ref,
    holdPlace: () => {
      place.current = { ...place.current, isFollowing: false, isHeld: true };
    },
    scrollEventThrottle: 16,
    onLayout: follow,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const { offset, contentHeight } = place.current;
      const isNearEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - NEAR_END;
      // The offset also falls when the content above shrinks, which is not the user's doing.
      const isScrolledBack = contentOffset.y < offset && Math.abs(contentSize.height - contentHeight) < 2;
      if (isNearEnd || isScrolledBack) place.current.isFollowing = isNearEnd;
      place.current.offset = contentOffset.y;
    },
    onContentSizeChange: (_, contentHeight) => {
      const before = place.current;
      place.current = { ...before, contentHeight, isHeld: false };
      if (before.isHeld) ref.current?.scrollTo({ y: contentHeight - before.contentHeight, animated: false });
      else follow();
    },
  };
}
