import { fireEvent, screen } from '@testing-library/react-native';

import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { openTrip } from '../../../../test/helpers/historyScreens';
import { pressControl, renderApp, runInApp } from '../../../../test/helpers/renderApp';
import { insertFinishedTrip } from '../../../../test/helpers/tripFixtures';

async function openForm(dependencies = createNodeDependencies()) {
  const app = await renderApp({ dependencies, prepare: insertFinishedTrip });
  await openTrip('Morning drive');
  await pressControl(/^Purpose and note/);
  return app;
}

const typeText = (label: string, text: string) =>
  runInApp(() => fireEvent.changeText(screen.getByLabelText(label), text));

test('a new title is trimmed and appears in the log', async () => {
  await openForm();

  await typeText('Title', "  Mum's birthday ");
  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: /^Mum's birthday, 07:00/ })).toBeOnTheScreen();
});

test('the purpose and note appear in Trip detail', async () => {
  await openForm();

  await pressControl('Business', 'radio');
  await typeText('Note', 'Client visit');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Business, Client visit' })).toBeOnTheScreen();
});

test.each([
  ['Title', '   ', 'Give the trip a title.'],
  ['Title', 'a'.repeat(81), 'Use at most 80 characters.'],
  ['Note', 'a'.repeat(501), 'Use at most 500 characters.'],
])('an invalid %s is refused (case %#)', async (label, text, message) => {
  await openForm();

  await typeText(label, text);
  await pressControl('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('leaving with unsaved text asks first', async () => {
  await openForm();
  await typeText('Note', 'Draft');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the text', async () => {
  const { services } = await openForm({ ...createNodeDependencies(), reportError: jest.fn() });
  await typeText('Note', 'Draft');
  await services.database.write((transaction) =>
    transaction.execute("CREATE TRIGGER diskFull BEFORE UPDATE ON trips BEGIN SELECT RAISE(FAIL, 'disk full'); END"),
  );

  await pressControl('Save');

  expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen();
});

test("Trip detail's menu opens the form", async () => {
  await renderApp({ prepare: insertFinishedTrip });
  await openTrip('Morning drive');

  await pressControl('More actions');
  await pressControl('Rename or add a note');

  expect(screen.getByDisplayValue('Morning drive')).toBeOnTheScreen();
});
