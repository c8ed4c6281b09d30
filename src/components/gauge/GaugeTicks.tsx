import { range } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { createRadialPath, getPoint } from './gaugeGeometry';
import type { GaugeScale } from './gaugeScale';

const TICKS_PER_STEP = 4;
const OUTER_RADIUS = 155;
const MAJOR_INNER_RADIUS = 144;
const MINOR_INNER_RADIUS = 149.5;
const LABEL_RADIUS = 126;
/** Moves a label's baseline so that its digits are centered on the point. */
const BASELINE_OFFSET_RATIO = 0.35;

interface GaugeTicksProps {
  scale: GaugeScale;
  /** The labelled ticks below this index use `reachedColor`. */
  reachedCount: number;
  reachedColor: string;
  color: string;
  fontFamily: string;
  fontSize: number;
}

export const GaugeTicks = memo(function GaugeTicks(props: GaugeTicksProps): ReactElement {
  const { scale, reachedCount, reachedColor, color, fontFamily, fontSize } = props;
  const stepCount = scale.max / scale.step;
  const tickCount = stepCount * TICKS_PER_STEP;
  const minorTicksPath = range(tickCount)
    .filter((index) => index % TICKS_PER_STEP !== 0)
    .map((index) => createRadialPath(index / tickCount, MINOR_INNER_RADIUS, OUTER_RADIUS))
    .join('');

  return (
    <G>
      <Path d={minorTicksPath} stroke={color} strokeWidth={1.2} strokeLinecap="round" opacity={0.7} />
      {range(stepCount + 1).map((index) => {
        const fraction = index / stepCount;
        const tickColor = index < reachedCount ? reachedColor : color;
        const { x, y } = getPoint(fraction, LABEL_RADIUS);
        return (
          <G key={index}>
            <Path
              d={createRadialPath(fraction, MAJOR_INNER_RADIUS, OUTER_RADIUS)}
              stroke={tickColor}
              strokeWidth={2.2}
              strokeLinecap="round"
            />
            <Text
              x={x}
              y={y + fontSize * BASELINE_OFFSET_RATIO}
              fill={tickColor}
              fontFamily={fontFamily}
              fontSize={fontSize}
              textAnchor="middle"
            >
              {index * scale.step}
            </Text>
          </G>
        );
      })}
    </G>
  );
});
