import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../helpers/renderApp';

describe('switching to mph during a trip at 100 km/h', () => {
  async function switchToMph() {
    const { drive } = await renderApp();
    await drive(100, 3);
    await press('Start trip');
    await drive(100, 30);
    expect(screen.getByLabelText('Speed: 100 km/h')).toBeOnTheScreen();
    await press('Settings', 'tab');
    await press('mph', 'radio');
    await press('Dashboard', 'tab');
  }

  it('shows 62 mph on the gauge', async () => {
    await switchToMph();

    expect(screen.getByLabelText('Speed: 62 mph')).toBeOnTheScreen();
  });

  it('shows 62 mph in the trip detail', async () => {
    await switchToMph();
    await press('Stop trip');

    expect(screen.getByRole('heading', { name: 'Morning drive' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Max: 62 mph')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average: 62 mph')).toBeOnTheScreen();
  });
});
