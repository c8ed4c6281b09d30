import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../helpers/renderApp';

describe('switching to mph during a trip at 100 km/h', () => {
  async function switchToMph() {
    const { driveAtSpeed } = await renderApp();
    await driveAtSpeed(100, 3);
    await pressControl('Start trip');
    await driveAtSpeed(100, 30);
    expect(screen.getByLabelText('Speed: 100 km/h')).toBeOnTheScreen();
    await pressControl('Settings', 'tab');
    await pressControl('mph', 'radio');
    await pressControl('Dashboard', 'tab');
  }

  it('shows 62 mph on the gauge', async () => {
    await switchToMph();

    expect(screen.getByLabelText('Speed: 62 mph')).toBeOnTheScreen();
  });

  it('shows 62 mph in the trip detail', async () => {
    await switchToMph();
    await pressControl('Stop trip');

    expect(screen.getByRole('heading', { name: 'Morning drive' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Max: 62 mph')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average: 62 mph')).toBeOnTheScreen();
  });
});
