import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR_END = 80;

interface ChatScroll extends ScrollViewProps {
  ref: RefObject<ScrollView | null>;
}

/**
 * Keeps the newest turn in view as replies arrive and the keyboard opens, unless the user has scrolled
 * back. Then it holds their place when earlier turns are added above.
 */
export function useChatScroll(firstTurnId: string | undefined, lastTurnId: string | undefined): ChatScroll {
  const ref = useRef<ScrollView>(null);
  const place = useRef({ offset: 0, contentHeight: 0, isFollowing: true, firstTurnId });

  function follow(): void {
    if (place.current.isFollowing) ref.current?.scrollToEnd({ animated: false });
  }

  useEffect(() => {
    place.current.isFollowing = true;
    ref.current?.scrollToEnd({ animated: false });
  }, [lastTurnId]);

  return {
    ref,
    scrollEventThrottle: 16,
    onLayout: follow,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const isNearEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - NEAR_END;
      if (isNearEnd || contentOffset.y < place.current.offset) place.current.isFollowing = isNearEnd;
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
