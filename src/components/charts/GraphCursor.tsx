import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TripSample } from '../../database/tripSeriesRepository';
import { radius } from '../../theme/tokens';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';

import type { GraphModel } from './graphModel';
import { SERIES_COLORS } from './seriesColors';

const LINE_WIDTH = 1.5;
const DOT_SIZE = 12;

/** Plain views above the drawing, so that moving the cursor never redraws the lines. */
export function GraphCursor({ model, sample }: { model: GraphModel; sample: TripSample }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View testID="graph-cursor" style={[styles.line, { left: model.getX(sample) }]}>
      {model.lanes.map(({ name, getY }) => {
        const value = sample[name];
        if (value === null) return null;
        return (
          <View key={name} style={[styles.dot, { top: getY(value), backgroundColor: colors[SERIES_COLORS[name]] }]} />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    marginLeft: -LINE_WIDTH / 2,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    left: (LINE_WIDTH - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
