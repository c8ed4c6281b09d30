import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../helpers/renderApp';

describe('a limiter at 50 km/h', () => {
  async function exceedLimit() {
    const { dependencies, driveAtSpeed } = await renderApp();
    await pressControl('Limiter off');
    await pressControl('Warn me over the limit', 'switch');
    await pressControl('50 km/h', 'radio');
    await pressControl('Back');
    await driveAtSpeed(45, 3);
    await driveAtSpeed(55, 1);
    return { driveAtSpeed, alerts: dependencies.limiter.alertPlayer.alerts };
  }

  it('alerts at 55 and says so on the dashboard', async () => {
    const { alerts } = await exceedLimit();

    expect(alerts).toEqual(['sound']);
    expect(screen.getByRole('button', { name: 'Over the limit' })).toBeOnTheScreen();
  });

  it('does not alert at 48', async () => {
    const { alerts, driveAtSpeed } = await exceedLimit();
    await driveAtSpeed(48, 15);

    expect(alerts).toHaveLength(1);
  });

  it('alerts again at 56 when 10 s have passed', async () => {
    const { alerts, driveAtSpeed } = await exceedLimit();
    await driveAtSpeed(48, 9);
    await driveAtSpeed(56, 1);

    expect(alerts).toHaveLength(2);
  });

  it('does not alert at 56 before 10 s have passed', async () => {
    const { alerts, driveAtSpeed } = await exceedLimit();
    await driveAtSpeed(48, 3);
    await driveAtSpeed(56, 6);

    expect(alerts).toHaveLength(1);
  });
});
