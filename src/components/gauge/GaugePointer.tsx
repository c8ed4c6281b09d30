import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { getAngleDegrees, VIEW_BOX } from './gaugeGeometry';

interface GaugePointerProps {
  size: number;
  animatedFraction: SharedValue<number>;
  /** SVG shapes that point straight up. */
  children: ReactNode;
}

/** Rotates a view rather than an SVG group, so that a frame redraws nothing. */
export function GaugePointer({ size, animatedFraction, children }: GaugePointerProps): ReactElement {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${getAngleDegrees(animatedFraction.get())}deg` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}
