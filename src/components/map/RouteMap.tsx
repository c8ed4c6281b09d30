import { useEffect, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Coordinate } from '../../database/entities';
import { useFormatter } from '../../hooks/useFormatter';
import { applyOpacity } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';
import { joinQuantity } from '../../utils/formatter';
import { AppText } from '../AppText';

import { useMapProvider, type MapMarker, type TileMapProps } from './mapProvider';
import { MarkerIcon, type MarkerKind } from './MarkerIcon';
import { createRouteLines, getRouteRegion, type RoutePoint } from './routeGeometry';
import { RouteGrid } from './RouteGrid';
import { createSpeedColorScale } from './speedColors';

const LINE_WIDTH = 4.5;
/** A tile map shows exactly the region that it is given, which would put the route's ends on its edges. */
const TILE_REGION_SCALE = 1.5;

interface RouteMapProps {
  points: RoutePoint[];
  maxSpeedKmh: number;
  cursor: Coordinate | null;
  style?: StyleProp<ViewStyle>;
}

type RouteDrawing = Omit<TileMapProps, 'isDark' | 'onLoaded'>;

function createMarkers(kind: MarkerKind, coordinate: Coordinate | null | undefined): MapMarker[] {
  return coordinate ? [{ id: kind, coordinate, icon: <MarkerIcon kind={kind} /> }] : [];
}

/** The route colored by speed: on map tiles when they are available, otherwise on a grid. */
export function RouteMap({ points, maxSpeedKmh, cursor, style }: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const themeName = useAppTheme().name;
  const { TileMap, watchConnectivity } = useMapProvider();
  const [isOnline, setIsOnline] = useState(false);
  useEffect(() => watchConnectivity(setIsOnline), [watchConnectivity]);

  const colorScale = useMemo(() => createSpeedColorScale(themeName, maxSpeedKmh), [themeName, maxSpeedKmh]);
  const drawing: RouteDrawing = {
    region: useMemo(() => getRouteRegion(points), [points]),
    lines: useMemo(() => createRouteLines(points, colorScale), [points, colorScale]),
    lineWidth: LINE_WIDTH,
    markers: [
      ...createMarkers('end', points.at(-1)),
      ...createMarkers('start', points[0]),
      ...createMarkers('cursor', cursor),
    ],
  };
  const maxSpeed = joinQuantity(formatter.formatSpeed(maxSpeedKmh));

  return (
    <View accessible role="img" aria-label={t('tripDetail.map', { maxSpeed })} style={[styles.frame, style]}>
      {/* The map takes no touches, so that a drag which starts on it scrolls the page. */}
      <View style={styles.content}>
        {TileMap && isOnline ? <TilesUnderGrid TileMap={TileMap} drawing={drawing} /> : <RouteGrid {...drawing} />}
        <View style={styles.legend}>
          <AppText variant="label" color="secondaryText">
            {formatter.formatNumber(0)}
          </AppText>
          <View style={styles.swatches}>
            {colorScale.range().map((color) => (
              <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
            ))}
          </View>
          <AppText variant="label" color="secondaryText">
            {maxSpeed}
          </AppText>
        </View>
      </View>
    </View>
  );
}

interface TilesUnderGridProps {
  TileMap: ComponentType<TileMapProps>;
  drawing: RouteDrawing;
}

/** The map library has no event for tiles that fail, so the grid covers the map until its tiles have loaded. */
function TilesUnderGrid({ TileMap, drawing }: TilesUnderGridProps): ReactElement {
  const { isDark } = useAppTheme();
  const [isLoaded, setIsLoaded] = useState(false);
  const { center, latSpan, lonSpan } = drawing.region;
  const region = { center, latSpan: latSpan * TILE_REGION_SCALE, lonSpan: lonSpan * TILE_REGION_SCALE };
  return (
    <>
      <TileMap {...drawing} region={region} isDark={isDark} onLoaded={() => setIsLoaded(true)} />
      {!isLoaded && <RouteGrid {...drawing} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card, borderWidth: 1, borderColor: colors.outline },
  content: { flex: 1, pointerEvents: 'none' },
  legend: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: applyOpacity(colors.surface, 0.9),
  },
  swatches: { flexDirection: 'row', overflow: 'hidden', borderRadius: radius.round },
  swatch: { width: 12, height: 4 },
}));
