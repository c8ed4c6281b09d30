import { createContext, useContext, type ComponentType, type ReactNode } from 'react';

import type { Coordinate } from '../../database/entities';
import type { Unsubscribe } from '../../utils/emitter';

export interface RouteLine {
  color: string;
  coordinates: Coordinate[];
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** Centered on `coordinate`. */
  icon: ReactNode;
}

/** A center and the spans around it, in degrees. The longitude span may cross the antimeridian. */
export interface MapRegion {
  center: Coordinate;
  latSpan: number;
  lonSpan: number;
}

export interface TileMapProps {
  region: MapRegion;
  lines: RouteLine[];
  lineWidth: number;
  /** Later markers are drawn above earlier ones. */
  markers: MapMarker[];
  isDark: boolean;
  /** Called when the tiles of `region` have been drawn. */
  onLoaded: () => void;
}

export interface MapProvider {
  /** Null when the build cannot show tiles. */
  TileMap: ComponentType<TileMapProps> | null;
  /** Calls `listener` with the current state, and again after each change. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export const MapProviderContext = createContext<MapProvider | null>(null);

export function useMapProvider(): MapProvider {
  const provider = useContext(MapProviderContext);
  if (!provider) throw new Error('useMapProvider requires a MapProviderContext ancestor.');
  return provider;
}
