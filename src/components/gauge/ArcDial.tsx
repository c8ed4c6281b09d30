import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { applyOpacity } from '../../theme/themes';
import { useAppTheme } from '../../theme/useAppTheme';

import type { DialProps } from './dialProps';
import { ARC_LENGTH, CENTER, createArcPath, createRadialPath, VIEW_BOX } from './gaugeGeometry';
import { GaugePointer } from './GaugePointer';
import { GaugeTicks } from './GaugeTicks';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ARC_WIDTH = 12;
const GLOW_WIDTH = 22;
const TRACK_PATH = createArcPath(0, 1);
const POINTER_PATH = `M${CENTER - 3.5} 2L${CENTER + 3.5} 2L${CENTER} 39Z`;

/** The dial of the Dark, Light and Neon themes: an arc that fills with the speed. */
export function ArcDial({
  size,
  scale,
  fraction,
  animatedFraction,
  limitFraction,
  isOverLimit,
}: DialProps): ReactElement {
  const { colors, name, numberFont } = useAppTheme();
  const arcColor = isOverLimit ? colors.error : colors.primary;
  const reachedCount = fraction > 0 ? Math.floor((fraction * scale.max) / scale.step) + 1 : 0;

  return (
    <>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path d={TRACK_PATH} fill="none" stroke={colors.surfaceVariant} strokeWidth={ARC_WIDTH} strokeLinecap="round" />
        {limitFraction !== null && (
          <Path
            d={createArcPath(limitFraction, 1)}
            fill="none"
            stroke={applyOpacity(colors.error, 0.22)}
            strokeWidth={ARC_WIDTH}
          />
        )}
        {name === 'neon' && (
          <SpeedArc animatedFraction={animatedFraction} color={applyOpacity(arcColor)} width={GLOW_WIDTH} />
        )}
        <SpeedArc animatedFraction={animatedFraction} color={arcColor} width={ARC_WIDTH} />
        <GaugeTicks
          scale={scale}
          reachedCount={reachedCount}
          reachedColor={colors.text}
          color={colors.secondaryText}
          fontFamily={numberFont}
          fontSize={16}
        />
        {limitFraction !== null && (
          <Path
            d={createRadialPath(limitFraction, 160, 177)}
            stroke={isOverLimit ? colors.text : colors.error}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <GaugePointer size={size} animatedFraction={animatedFraction}>
        {fraction > 0 && <Path d={POINTER_PATH} fill={colors.text} />}
      </GaugePointer>
    </>
  );
}

interface SpeedArcProps extends Pick<DialProps, 'animatedFraction'> {
  color: string;
  width: number;
}

function SpeedArc({ animatedFraction, color, width }: SpeedArcProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - animatedFraction.get()),
    // An empty dash would still draw its round caps.
    opacity: animatedFraction.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedPath
      d={TRACK_PATH}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
      animatedProps={animatedProps}
    />
  );
}
