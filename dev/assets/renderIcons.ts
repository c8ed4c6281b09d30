import { readFileSync } from 'node:fs';

import { launchChromium } from '../browser/launchChromium';

const ICON_DIRECTORY = 'assets/icon';

const ICONS = [
  { source: 'icon', output: 'icon', sizePx: 1024 },
  { source: 'icon', output: 'about', sizePx: 264 },
  { source: 'adaptive-foreground', output: 'adaptive-foreground', sizePx: 1024 },
  { source: 'adaptive-monochrome', output: 'adaptive-monochrome', sizePx: 1024 },
  { source: 'splash', output: 'splash', sizePx: 1024 },
  { source: 'notification', output: 'notification', sizePx: 96 },
];

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const { source, output, sizePx } of ICONS) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      const svg = readFileSync(`${ICON_DIRECTORY}/${source}.svg`, 'utf8');
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
      await page.screenshot({ path: `${ICON_DIRECTORY}/${output}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
