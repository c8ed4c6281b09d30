import type { Browser } from 'playwright-core';

import { launchChromium } from '../../dev/browser/launchChromium';
import { openPreviewPage, type PreviewPage } from '../../dev/browser/previewPage';

let browser: Browser;
const openPages: PreviewPage[] = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  for (const { page, errors } of openPages.splice(0)) {
    await page.close();
    expect(errors).toEqual([]);
  }
});

afterAll(() => browser.close());

/** Opens a fresh installation in Chromium. The test fails if the page logs an error. */
export async function openPreview() {
  const previewPage = await openPreviewPage(browser, process.env.PREVIEW_URL!);
  openPages.push(previewPage);
  return previewPage;
}
