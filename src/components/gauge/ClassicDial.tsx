import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { applyOpacity, CLASSIC_DIAL_COLORS } from '../../theme/themes';
import { useAppTheme } from '../../theme/useAppTheme';

import type { DialProps } from './dialProps';
import { CENTER, createArcPath, createRadialPath, VIEW_BOX } from './gaugeGeometry';
import { GaugePointer } from './GaugePointer';
import { GaugeTicks } from './GaugeTicks';

const LIMIT_BAND_RADIUS = 161;
const NEEDLE_PATH = `M${CENTER} 32L${CENTER + 4.5} ${CENTER}L${CENTER} ${CENTER + 26}L${CENTER - 4.5} ${CENTER}Z`;

/** The dial of the Classic theme: a needle over a cream face in a brass bezel. */
export function ClassicDial({ size, scale, animatedFraction, limitFraction, isOverLimit }: DialProps): ReactElement {
  const { numberFont } = useAppTheme();
  const { bezel, face, faintInk, ink, needle } = CLASSIC_DIAL_COLORS;
  return (
    <>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle cx={CENTER} cy={CENTER} r={176} fill={isOverLimit ? needle : bezel} />
        <Circle cx={CENTER} cy={CENTER} r={168} fill={face} stroke={faintInk} strokeWidth={3} />
        {limitFraction !== null && (
          <>
            <Path
              d={createArcPath(limitFraction, 1, LIMIT_BAND_RADIUS)}
              fill="none"
              stroke={applyOpacity(needle, 0.45)}
              strokeWidth={6}
            />
            <Path d={createRadialPath(limitFraction, 156, 166)} stroke={needle} strokeWidth={4} />
          </>
        )}
        <GaugeTicks
          scale={scale}
          reachedCount={0}
          reachedColor={ink}
          color={ink}
          fontFamily={numberFont}
          fontSize={18}
        />
      </Svg>
      <GaugePointer size={size} animatedFraction={animatedFraction}>
        <Path d={NEEDLE_PATH} fill={needle} />
        <Circle cx={CENTER} cy={CENTER} r={9.5} fill={bezel} stroke={ink} strokeWidth={7} />
      </GaugePointer>
    </>
  );
}
