import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../helpers/renderApp';
import { createScriptedDependencies } from '../helpers/scriptedAdapter';

async function connectStandIn() {
  const { adapter, dependencies } = createScriptedDependencies({
    pids: { '0C': null },
    script: (command) => (command === '010C' ? '41 0C 1A F8\r\r>' : undefined),
  });
  const app = await renderApp({ dependencies });
  await pressControl(/^Connect adapter/);
  await pressControl(/^OBDII/);
  await app.advanceTime(2000);
  return { ...app, adapter };
}

test('engine readings: the reply "41 0C 1A F8" shows as live and 1726 RPM', async () => {
  await connectStandIn();
  expect(screen.getByText('Live')).toBeOnTheScreen();

  await pressControl('Back');
  expect(screen.getByLabelText('RPM: 1,726 rpm')).toBeOnTheScreen();
});

test('adapter loss: silence is an error after about 6 s', async () => {
  const { adapter, advanceTime } = await connectStandIn();
  adapter.script = () => [];

  await advanceTime(5800);
  expect(screen.getByText('Live')).toBeOnTheScreen();
  await advanceTime(500);
  expect(screen.getAllByText('Adapter not answering')).not.toHaveLength(0);
});

test('adapter loss: reconnect attempts follow until the adapter answers', async () => {
  const { adapter, advanceTime } = await connectStandIn();
  const workingScript = adapter.script;
  adapter.script = () => [];
  await advanceTime(30_000);
  expect(adapter.attemptTimesMs).toHaveLength(3);

  adapter.script = workingScript;
  await advanceTime(10_000);
  expect(screen.getByText('Live')).toBeOnTheScreen();
});
