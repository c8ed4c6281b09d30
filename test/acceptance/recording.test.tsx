import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../helpers/renderApp';

async function recordTwoMinuteDrive() {
  const app = await renderApp();
  await app.driveAtSpeed(60, 3);
  await pressControl('Start trip');
  await app.driveAtSpeed(60, 120);
  await pressControl('Stop trip');
  return app;
}

describe('a drive at 60 km/h for 2 minutes', () => {
  it('opens a trip of 2.0 km with a maximum and an average of 60 km/h', async () => {
    await recordTwoMinuteDrive();

    expect(screen.getByRole('heading', { name: 'Morning drive' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Max: 60 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average: 60 km/h')).toBeOnTheScreen();
  });

  it('adds a row to the log', async () => {
    await recordTwoMinuteDrive();
    await pressControl('Back');
    await pressControl('Trips', 'tab');

    expect(screen.getByRole('button', { name: /Morning drive.*2\.0 km/ })).toBeOnTheScreen();
  });

  it('advances the odometer once', async () => {
    await recordTwoMinuteDrive();
    await pressControl('Back');

    expect(screen.getByLabelText('Odometer: 2.0 km')).toBeOnTheScreen();
  });
});

describe('stopping a trip under 100 m', () => {
  async function stopShortTrip() {
    const app = await renderApp();
    await pressControl('Start trip');
    await app.driveAtSpeed(18, 10);
    await pressControl('Stop trip');
    return app;
  }

  it('discards it after the prompt', async () => {
    await stopShortTrip();
    await pressControl('Discard trip');
    await pressControl('Trips', 'tab');

    expect(screen.getByText('No trips yet — start one from the dashboard.')).toBeOnTheScreen();
  });

  it('keeps recording when the prompt is declined', async () => {
    await stopShortTrip();
    await pressControl('Keep recording');

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });
});
