import { Semaphore } from 'async-mutex';
import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { z } from 'zod';

import { THEME_NAMES } from '../../src/constants/themes';
import { launchChromium } from '../browser/launchChromium';
import { openPreviewPage, type PreviewPage } from '../browser/previewPage';
import { startPreviewServer } from '../browser/previewServer';

import type { Scene } from './scene';
import { SCENES } from './scenes/allScenes';

const OUTPUT_DIRECTORY = 'screenshots';
/** Longer than the gauge's and the navigator's animations. */
const ANIMATION_DELAY_MS = 1000;
const LAYOUT_DELAY_MS = 200;
/** Sunday 10 January 2027, 08:12 UTC. */
const SCENE_START_TIME_MS = Date.UTC(2027, 0, 10, 8, 12);

/** The errors that scenes cause on purpose, to show a failure state. */
const SIMULATED_ERROR = /\(simulated\)|no such table|Invalid time value/;

const SIZE_NAMES = ['390x844', '360x640', '844x390', '820x1180'] as const;
const SIZES = {
  '390x844': { width: 390, height: 844, insets: { top: 47, bottom: 24, left: 0, right: 0 } },
  '360x640': { width: 360, height: 640, insets: { top: 24, bottom: 0, left: 0, right: 0 } },
  '844x390': { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  '820x1180': { width: 820, height: 1180, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
};

const optionsSchema = z.object({
  only: z.string().default(''),
  theme: z.array(z.enum(THEME_NAMES)).default([...THEME_NAMES]),
  size: z.array(z.enum(SIZE_NAMES)).default(['390x844', '360x640', '844x390']),
});
type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      only: { type: 'string' },
      theme: { type: 'string', multiple: true },
      size: { type: 'string', multiple: true },
    },
  });
  return optionsSchema.parse(values);
}

async function createScreenSetter(page: Page): Promise<(sizeName: keyof typeof SIZES) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async (sizeName) => {
    const { width, height, insets } = SIZES[sizeName];
    await page.setViewportSize({ width, height });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  };
}

async function runScene(scene: Scene, previewPage: PreviewPage, options: Options): Promise<void> {
  const { page } = previewPage;
  const setScreen = await createScreenSetter(page);
  await setScreen('390x844');
  await page.evaluate((timeMs) => preview.simulation.time.setTimeMs(timeMs), SCENE_START_TIME_MS);
  await scene.run(previewPage, async (stateName) => {
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    for (const size of options.size) {
      await setScreen(size);
      for (const theme of options.theme) {
        await page.evaluate((name) => void preview.services.settingsStore.setState({ theme: name }), theme);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scene.name}-${stateName}-${theme}-${size}.png`) });
      }
    }
    await setScreen('390x844');
  });
  const pageErrors = previewPage.errors.filter((error) => !SIMULATED_ERROR.test(error));
  if (pageErrors.length > 0) throw new Error(`The page logged errors:\n${pageErrors.join('\n')}`);
}

async function main(): Promise<void> {
  const options = parseOptions();
  const scenes = SCENES.filter((scene) => new RegExp(options.only).test(scene.name));
  if (scenes.length === 0) {
    throw new Error(`--only=${options.only} matches none of ${SCENES.map(({ name }) => name).join(', ')}.`);
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const server = await startPreviewServer();
  const browser = await launchChromium();
  const semaphore = new Semaphore(availableParallelism());

  async function captureScene(scene: Scene): Promise<void> {
    const previewPage = await openPreviewPage(browser, server.url, { deviceScaleFactor: 2 });
    try {
      await runScene(scene, previewPage, options);
      console.log(`${scene.name}: done`);
    } catch (error) {
      console.error(`${scene.name}: failed`, error);
      process.exitCode = 1;
    }
    await previewPage.page.close();
  }

  await Promise.all(scenes.map((scene) => semaphore.runExclusive(() => captureScene(scene))));
  await browser.close();
  await server.close();
}

void main();
