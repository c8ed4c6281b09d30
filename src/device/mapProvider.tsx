import Constants from 'expo-constants';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import type { MapProvider } from '../components/map/mapProvider';

import { GoogleTileMap } from './mapView';

/** Without a key, mounting a Google map crashes the app. app.config.ts records which platforms were built with one. */
function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}

export function createDeviceMapProvider(reportError: (error: unknown) => void): MapProvider {
  return {
    TileMap: hasGoogleMapsKey() ? GoogleTileMap : null,
    watchConnectivity(listener) {
      // The initial state is obsolete after a change event, and unused after unsubscribing.
      let needsInitialState = true;
      const subscription = addNetworkStateListener((state) => {
        needsInitialState = false;
        listener(state.isInternetReachable === true);
      });
      getNetworkStateAsync().then((state) => {
        if (needsInitialState) listener(state.isInternetReachable === true);
      }, reportError);
      return () => {
        needsInitialState = false;
        subscription.remove();
      };
    },
  };
}
