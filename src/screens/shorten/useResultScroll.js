import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Scrolls each new `result` into view, since a small screen or large text lays it out below the
 * visible area. `scrollRef` is for the scroll view, and `handleResultLayout` for the result card.
 */
export function useResultScroll(result) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const scrolledResultRef = useRef(null);

  // The card is laid out again whenever the form above it changes height.
  function handleResultLayout({ nativeEvent: { layout } }) {
    if (scrolledResultRef.current !== result) {
      scrolledResultRef.current = result;
      scrollRef.current.scrollTo({ y: layout.y, animated: !isMotionReduced });
    }
  }

  return { scrollRef, handleResultLayout };
}
