import type { SharedValue } from 'react-native-reanimated';

import type { GaugeScale } from './gaugeScale';

export interface DialProps {
  size: number;
  scale: GaugeScale;
  /** The speed's position on the scale, from 0 to 1, and the value that follows it on the UI thread. */
  fraction: number;
  animatedFraction: SharedValue<number>;
  limitFraction: number | null;
  isOverLimit: boolean;
}
