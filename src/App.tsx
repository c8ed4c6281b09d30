import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { KeepAwakeWhileRecording } from './components/KeepAwakeWhileRecording';
import { LimiterFlash } from './components/LimiterFlash';
import { MapProviderContext, type MapProvider } from './components/map/mapProvider';
import { LoadingState } from './components/MessageState';
import { AppearanceProvider } from './components/providers/AppearanceProvider';
import { FeedbackProvider } from './components/providers/FeedbackProvider';
import { QueryProvider } from './components/providers/QueryProvider';
import { Screen } from './components/Screen';
import { ServicesContext, useServices } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { OnboardingScreen } from './screens/onboarding/OnboardingScreen';
import { RenderFailedScreen } from './screens/startup/RenderFailedScreen';
import { StartupFailedScreen } from './screens/startup/StartupFailedScreen';
import type { Services } from './services/createServices';
import { FONT_ASSETS } from './theme/fonts';

interface AppProps {
  /** The entry point creates and starts the services, because they also run with no screen. */
  services: Services;
  map: MapProvider;
}

export function App({ services, map }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isStarting = useStore(services.startupStore, (startup) => startup.status === 'loading');
  // A speedometer in the system font is better than none.
  const canRender = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canRender && !isStarting) SplashScreen.hide();
  }, [canRender, isStarting]);

  if (!canRender) return null;
  return (
    <ServicesContext value={services}>
      <MapProviderContext value={map}>
        <I18nextProvider i18n={services.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <AppearanceProvider>
                <ErrorBoundary FallbackComponent={RenderFailedScreen} onError={services.reportError}>
                  <FeedbackProvider>
                    <QueryProvider>
                      <Portal.Host>
                        <CurrentScreen />
                      </Portal.Host>
                    </QueryProvider>
                  </FeedbackProvider>
                </ErrorBoundary>
                <KeepAwakeWhileRecording />
                <LimiterFlash />
              </AppearanceProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </MapProviderContext>
    </ServicesContext>
  );
}

function CurrentScreen(): ReactElement {
  const { liveStore, startupStore } = useServices();
  const startup = useStore(startupStore);
  const hasVehicle = useStore(liveStore, (state) => state.activeVehicle !== null);

  if (startup.status === 'failed') return <StartupFailedScreen error={startup.error} />;
  if (startup.status === 'loading') {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return hasVehicle ? <RootNavigator /> : <OnboardingScreen />;
}
