import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Coordinate } from '../../database/entities';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';

import { buildRoutePath, createRouteProjection, getRouteRegion } from './routeGeometry';

const SIZE = { width: 52, height: 52 };

export const RouteThumbnail = memo(function RouteThumbnail({ route }: { route: Coordinate[] }): ReactElement {
  const { colors } = useAppTheme();
  const path = buildRoutePath(route, createRouteProjection(getRouteRegion(route), SIZE, spacing.sm));
  return (
    <View style={useStyles().thumbnail} aria-hidden>
      <Svg {...SIZE}>
        <Path
          d={path}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: { ...SIZE, borderRadius: radius.small, backgroundColor: colors.surfaceVariant },
}));
