// Run by the benchmark, which reads the counts from RENDER_COUNTS_PATH. Screens render only under Jest's React Native preset.
import { writeFileSync } from 'node:fs';

import { countAnimationCommits, countEngineReadingRenders, countHiddenScreenCommits } from './renderCounts';

const counts = {};

afterAll(() => writeFileSync(process.env.RENDER_COUNTS_PATH!, JSON.stringify(counts)));

it.each([
  ['animation', countAnimationCommits],
  ['engineReadings', countEngineReadingRenders],
  ['hiddenScreens', countHiddenScreenCommits],
])('counts the renders for %s', async (name, countRenders) => {
  counts[name] = await countRenders();

  expect(Math.max(...Object.values(counts[name]))).toBeGreaterThan(0);
});
