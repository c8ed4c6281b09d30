import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A drag belongs to the direction in which it first travels this far: sideways scrubs, vertically scrolls. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubAreaProps {
  label: string;
  /** What screen readers announce after each step. */
  valueText: string;
  onScrub: (x: number) => void;
  onStep: (direction: 1 | -1) => void;
}

/** Covers its parent, and reports the position of a tap or a sideways drag. */
export function ScrubArea({ label, valueText, onScrub, onStep }: ScrubAreaProps): ReactElement {
  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('scrub')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(({ x }) => onScrub(x))
      .onUpdate(({ x }) => onScrub(x));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(({ x }) => onScrub(x));
    return Gesture.Race(pan, tap);
  }, [onScrub]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
