import type { MapProvider } from '../../src/components/map/mapProvider';

/** A phone with no tiles and no network, so that the route is drawn on the app's own grid. */
export function createFakeMapProvider(): MapProvider {
  return {
    TileMap: null,
    watchConnectivity(listener) {
      listener(false);
      return () => undefined;
    },
  };
}
