import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../helpers/renderApp';

describe('a limiter at 50 km/h', () => {
  async function exceedLimit() {
    const { dependencies, drive } = await renderApp();
    await press('Limiter off');
    await press('Warn me over the limit', 'switch');
    await press('50 km/h', 'radio');
    await press('Back');
    await drive(45, 3);
    await drive(55, 1);
    return { drive, alerts: dependencies.limiter.alertPlayer.alerts };
  }

  it('alerts at 55 and says so on the dashboard', async () => {
    const { alerts } = await exceedLimit();

    expect(alerts).toEqual(['sound']);
    expect(screen.getByRole('button', { name: 'Over the limit' })).toBeOnTheScreen();
  });

  it('does not alert at 48', async () => {
    const { alerts, drive } = await exceedLimit();
    await drive(48, 15);

    expect(alerts).toHaveLength(1);
  });

  it('alerts again at 56 when 10 s have passed', async () => {
    const { alerts, drive } = await exceedLimit();
    await drive(48, 9);
    await drive(56, 1);

    expect(alerts).toHaveLength(2);
  });

  it('does not alert at 56 before 10 s have passed', async () => {
    const { alerts, drive } = await exceedLimit();
    await drive(48, 3);
    await drive(56, 6);

    expect(alerts).toHaveLength(1);
  });
});
