import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

// The selection persists after the touch ends, because the finger may have covered the tooltip.
const DESELECT_DELAY_MS = 3000;
const DRAG_THRESHOLD = 8;
// Longer than the default, so that a long press also selects.
const MAX_TAP_DURATION_MS = 5000;

/** Returns the gesture that selects the point under the finger, and that point's index or null. */
export function usePointSelection(scale) {
  const [selectedIndex, setSelectedIndex] = useState(null);
  const [isReleased, setIsReleased] = useState(false);

  useEffect(() => {
    if (!isReleased) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setSelectedIndex(null);
      setIsReleased(false);
    }, DESELECT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReleased]);

  function selectTouchedPoint({ x }) {
    setSelectedIndex(scale.getNearestIndex(x));
    setIsReleased(false);
  }

  function handleTap(event, isSuccess) {
    if (isSuccess) {
      selectTouchedPoint(event);
      setIsReleased(true);
    }
  }

  // A vertical drag scrolls the screen and selects nothing.
  const pan = Gesture.Pan()
    .withTestId('chartPan')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(selectTouchedPoint)
    .onUpdate(selectTouchedPoint)
    .onEnd(() => setIsReleased(true));
  const tap = Gesture.Tap()
    .withTestId('chartTap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd(handleTap);

  return { gesture: Gesture.Race(pan, tap), selectedIndex };
}
