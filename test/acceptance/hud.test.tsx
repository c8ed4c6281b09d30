import { fireEvent, screen, within } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { pressControl, renderApp, runInApp } from '../helpers/renderApp';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };
const mockWakeLocks = { count: 0 };

// The library holds a wake lock while the calling component is mounted.
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLocks.count++;
      return () => void mockWakeLocks.count--;
    }, []),
}));

const getDisplay = () => screen.getByRole('button', { name: /^Head-up display/ });

async function openHud() {
  const app = await renderApp();
  await app.driveAtSpeed(87, 3);
  await pressControl('HUD');
  return app;
}

describe('the HUD', () => {
  it('shows the speed mirrored', async () => {
    await openHud();

    expect(within(getDisplay()).getByText('87')).toBeOnTheScreen();
    expect(getDisplay()).toHaveStyle(MIRRORED_STYLE);
  });

  it('toggles the mirror on a tap', async () => {
    await openHud();
    await pressControl(/^Head-up display/);
    expect(getDisplay()).not.toHaveStyle(MIRRORED_STYLE);

    await pressControl(/^Head-up display/);
    expect(getDisplay()).toHaveStyle(MIRRORED_STYLE);
  });

  it('keeps the screen awake until it is closed', async () => {
    await openHud();
    expect(mockWakeLocks.count).toBe(1);

    await runInApp(() => fireEvent(getDisplay(), 'longPress'));
    expect(mockWakeLocks.count).toBe(0);
  });

  it('exits to the dashboard on a long press', async () => {
    await openHud();
    await runInApp(() => fireEvent(getDisplay(), 'longPress'));

    expect(screen.queryByRole('button', { name: /^Head-up display/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'HUD' })).toBeOnTheScreen();
  });

  it('exits by an accessibility action', async () => {
    await openHud();
    await runInApp(() => fireEvent(getDisplay(), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } }));

    expect(screen.queryByRole('button', { name: /^Head-up display/ })).toBeNull();
  });

  it('hides the status bar', async () => {
    await openHud();

    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.hidden).toBe(true);
  });

  it('shows a hint outside the mirrored area, for a few seconds', async () => {
    await openHud();
    expect(getDisplay()).not.toContainElement(screen.getByText('Tap to flip · Hold to exit'));

    await runInApp(() => jest.advanceTimersByTime(4000));
    expect(screen.queryByText('Tap to flip · Hold to exit')).toBeNull();
  });

  it('replaces the speed with a dash and the cause when fixes stop', async () => {
    const { advanceTime } = await openHud();
    await advanceTime(6000);

    expect(getDisplay()).toHaveTextContent('—No GPS');
  });

  it('alerts and shows the limit when it is exceeded', async () => {
    const { dependencies, driveAtSpeed, services } = await openHud();
    await runInApp(() => services.limiter.updateConfig({ enabled: true, thresholdKmh: 90 }));
    await driveAtSpeed(95, 1);

    expect(dependencies.limiter.alertPlayer.alerts).toEqual(['sound']);
    expect(getDisplay()).toHaveAccessibleName('Head-up display: 95 km/h, over the limit');
    expect(within(getDisplay()).getByText('90')).toBeOnTheScreen();
  });
});
