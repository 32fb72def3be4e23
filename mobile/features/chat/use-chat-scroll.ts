import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR_END = 80;

interface ChatScroll extends ScrollViewProps {
  ref: RefObject<ScrollView | null>;
}

/**
 * Keeps the end in view whenever a message is sent or answered, and as the keyboard opens, unless the
 * user has scrolled back since. Then it holds their place when earlier turns are added above.
 */
export function useChatScroll(
  firstTurnId: string | undefined,
  newestMessageId: string | undefined,
): ChatScroll {
  const ref = useRef<ScrollView>(null);
  const place = useRef({ offset: 0, contentHeight: 0, isFollowing: true, firstTurnId });

  function follow(): void {
    if (place.current.isFollowing) ref.current?.scrollToEnd({ animated: false });
  }

  useLayoutEffect(() => {
    place.current.isFollowing = true;
    ref.current?.scrollToEnd({ animated: false });
  }, [newestMessageId]);

  return {
    ref,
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
      if (!before.isFollowing && before.firstTurnId !== firstTurnId) {
        ref.current?.scrollTo({ y: before.offset + contentHeight - before.contentHeight, animated: false });
      }
      place.current = { ...before, contentHeight, firstTurnId };
      follow();
    },
  };
}
