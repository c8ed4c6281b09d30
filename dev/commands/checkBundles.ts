// Exports the production entry for both platforms, prints the sizes, and fails if a bundle contains development code.
import { sum } from 'd3-array';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../node/runExpo';

const OUTPUT_DIRECTORY = 'build/native';
const DEVELOPMENT_SOURCE = /^\/?(dev|test)\/|^\/?src\/.*__tests__/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCount = sum(relativePaths, (relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

async function main(): Promise<void> {
  await runExpo('.', [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  for (const [platform, { bundle, assets }] of Object.entries(readJson<ExportMetadata>('metadata.json').fileMetadata)) {
    const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
    if (!sources.includes('/src/App.tsx')) throw new Error(`The ${platform} source map does not list /src/App.tsx.`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    if (developmentSources.length > 0)
      throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
    const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
    const assetSize = formatTotalSize(assets.map((asset) => asset.path));
    console.log(
      `${platform}: ${formatTotalSize([bundle])} of bytecode from ${sources.length} modules, ${assetSize} of assets (${fontCount} fonts)`,
    );
  }
}

void main();
