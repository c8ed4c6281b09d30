import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useAppTheme } from '../../theme/useAppTheme';

import type { GraphModel } from './graphModel';
import { SERIES_COLORS } from './seriesColors';

const AREA_OPACITY = 0.14;

export const GraphLines = memo(function GraphLines({ model }: { model: GraphModel }): ReactElement {
  const { colors } = useAppTheme();
  const { width, height, lanes } = model;
  return (
    <Svg width={width} height={height}>
      {lanes.map((lane) => (
        <G key={lane.name}>
          <Path d={`M0,${lane.topY}H${width}`} stroke={colors.outline} strokeDasharray="2 4" />
          <Path d={`M0,${lane.baselineY}H${width}`} stroke={colors.outline} />
          <Path d={lane.areaPath} fill={colors[SERIES_COLORS[lane.name]]} fillOpacity={AREA_OPACITY} />
          <Path
            testID={`${lane.name}-line`}
            d={lane.linePath}
            fill="none"
            stroke={colors[SERIES_COLORS[lane.name]]}
            strokeWidth={1.75}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
    </Svg>
  );
});
