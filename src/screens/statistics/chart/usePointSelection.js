import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

// The tooltip outlasts the touch, because the finger may have covered it.
const DESELECT_DELAY_MS = 3000;
const DRAG_THRESHOLD = 8;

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

  // A vertical drag scrolls the screen instead.
  const gesture = Gesture.Pan()
    .withTestId('chartPan')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(selectTouchedPoint)
    .onUpdate(selectTouchedPoint)
    .onFinalize(() => setIsReleased(true));

  return { gesture, selectedIndex, setSelectedIndex };
}
