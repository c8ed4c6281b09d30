import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useSettings } from '../../hooks/useSettings';
import type { AppTheme } from '../../theme/themes';
import { useAppTheme } from '../../theme/useAppTheme';
import { convertSpeedFromKmh } from '../../utils/units';

import { ArcDial } from './ArcDial';
import { ClassicDial } from './ClassicDial';
import { GaugeReadout } from './GaugeReadout';
import type { GaugeScale } from './gaugeScale';

/** Just under the interval between fixes, so that the pointer moves without a pause. */
const POINTER_ANIMATION = { duration: 900, easing: Easing.out(Easing.quad) };

/** The arc is open at the bottom, so the lowest part of its square view box is empty. */
const ARC_HEIGHT_RATIO = 0.82;

/** Returns the gauge's height divided by its width. */
export function getGaugeHeightRatio(theme: AppTheme): number {
  return theme.name === 'classic' ? 1 : ARC_HEIGHT_RATIO;
}

interface GaugeProps {
  /** The width. */
  size: number;
  scale: GaugeScale;
  speedKmh: number | null;
  limitKmh: number | null;
  isOverLimit: boolean;
  odometerM: number | null;
}

export function Gauge({ size, scale, speedKmh, limitKmh, isOverLimit, odometerM }: GaugeProps): ReactElement {
  const theme = useAppTheme();
  const unit = useSettings((settings) => settings.unit);
  const getFraction = (valueKmh: number): number => Math.min(1, convertSpeedFromKmh(valueKmh, unit) / scale.max);
  const fraction = getFraction(speedKmh ?? 0);
  const animatedFraction = useSharedValue(fraction);

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, POINTER_ANIMATION));
  }, [animatedFraction, fraction]);

  const Dial = theme.name === 'classic' ? ClassicDial : ArcDial;
  return (
    <View style={[styles.gauge, { width: size, height: size * getGaugeHeightRatio(theme) }]}>
      <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
        <Dial
          size={size}
          scale={scale}
          fraction={fraction}
          animatedFraction={animatedFraction}
          limitFraction={limitKmh === null ? null : getFraction(limitKmh)}
          isOverLimit={isOverLimit}
        />
      </View>
      <GaugeReadout size={size} speedKmh={speedKmh} odometerM={odometerM} isOverLimit={isOverLimit} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotating pointer layer would otherwise widen a scroll view's content.
  gauge: { overflow: 'hidden', pointerEvents: 'none' },
  dial: { position: 'absolute' },
});
