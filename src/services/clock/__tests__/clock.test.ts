import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { createClock } from '../clock';

function createFrozenClock() {
  const { timeSource } = createNodeDependencies();
  timeSource.setTimersFrozen(true);
  return { clock: createClock(timeSource), timeSource };
}

it('runs only the overdue timers, earliest first', async () => {
  const { clock, timeSource } = createFrozenClock();
  const firedDelays = [];
  for (const delayMs of [200, 900, 100]) clock.setTimer(() => firedDelays.push(delayMs), delayMs);

  await timeSource.advanceTime(500);
  clock.runDueTimers();

  expect(firedDelays).toEqual([100, 200]);
});

it('does not fire a timer again when platform timers resume', async () => {
  const { clock, timeSource } = createFrozenClock();
  const callback = jest.fn();
  clock.setTimer(callback, 100);

  await timeSource.advanceTime(500);
  clock.runDueTimers();
  timeSource.setTimersFrozen(false);
  await timeSource.advanceTime(500);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('skips an overdue timer that an earlier one cancelled', async () => {
  const { clock, timeSource } = createFrozenClock();
  const callback = jest.fn();
  clock.setTimer(clock.setTimer(callback, 200), 100);

  await timeSource.advanceTime(500);
  clock.runDueTimers();

  expect(callback).not.toHaveBeenCalled();
});
