import { range } from 'd3-array';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';
import { joinQuantity } from '../../utils/formatter';
import { AppText } from '../AppText';

import type { TileMapProps } from './mapProvider';
import { getMapScale } from './mapScale';
import { MARKER_SIZE } from './MarkerIcon';
import { buildRoutePath, createRouteProjection, type RouteProjection } from './routeGeometry';

/** Keeps the route clear of the legend and the scale bar. */
const ROUTE_PADDING = 36;
const CELLS_PER_SCALE_BAR = 2;

type RouteGridProps = Pick<TileMapProps, 'region' | 'lines' | 'lineWidth' | 'markers'>;

/** The route on a plain grid with a scale bar, for when there are no map tiles. */
export function RouteGrid({ region, lines, lineWidth, markers }: RouteGridProps): ReactElement {
  const styles = useStyles();
  const [size, measureLayout] = useLayoutSize();
  const projection = useMemo(() => size && createRouteProjection(region, size, ROUTE_PADDING), [region, size]);

  return (
    <View testID="route-grid" style={styles.grid} onLayout={measureLayout}>
      {size && projection && (
        <>
          <GridDrawing size={size} projection={projection} lines={lines} lineWidth={lineWidth} />
          {markers.map(({ id, coordinate, icon }) => (
            <View
              key={id}
              testID={`${id}-marker`}
              style={[styles.marker, { left: projection.getX(coordinate), top: projection.getY(coordinate) }]}
            >
              {icon}
            </View>
          ))}
        </>
      )}
    </View>
  );
}

interface GridDrawingProps extends Pick<RouteGridProps, 'lines' | 'lineWidth'> {
  size: Size;
  projection: RouteProjection;
}

const GridDrawing = memo(function GridDrawing({ size, projection, lines, lineWidth }: GridDrawingProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const unit = useSettings((settings) => settings.unit);
  const scale = getMapScale(projection.metersPerPixel, unit, useFormatter());
  const cellSize = scale.barWidth / CELLS_PER_SCALE_BAR;
  const columns = range(size.width - spacing.lg, 0, -cellSize).map((x) => `M${x},0V${size.height}`);
  const rows = range(size.height - spacing.md, 0, -cellSize).map((y) => `M0,${y}H${size.width}`);

  return (
    <>
      <Svg {...size}>
        <Path d={[...columns, ...rows].join('')} stroke={colors.outline} strokeOpacity={0.5} />
        {lines.map((line, lineIndex) => (
          <Path
            key={lineIndex}
            testID="route-line"
            d={buildRoutePath(line.coordinates, projection)}
            fill="none"
            stroke={line.color}
            strokeWidth={lineWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <View style={styles.scale}>
        <AppText variant="label" color="secondaryText">
          {joinQuantity(scale.label)}
        </AppText>
        <View style={[styles.scaleBar, { width: scale.barWidth }]} />
      </View>
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2, marginTop: -MARKER_SIZE / 2 },
  scale: { position: 'absolute', right: spacing.lg, bottom: spacing.md, alignItems: 'center' },
  scaleBar: { height: 5, borderColor: colors.secondaryText, borderWidth: 1.5, borderTopWidth: 0 },
}));
