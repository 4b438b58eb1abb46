// Rasterizes each overlay in assets/manikin to a WebP file of the same name and size.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../e2e/support/chromium';

const ARTWORK_DIRECTORY = path.join(__dirname, '../../assets/manikin');

/** Runs in the browser. Resolves to the WebP file's bytes in base64. */
async function rasterizeSvg(svg: string): Promise<string> {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([svg], { type: 'image/svg+xml' }));
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: 1500, height: 2000 });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/webp', 0.85).split(',')[1];
}

async function renderOverlays(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  const fileNames = await readdir(ARTWORK_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.svg'))) {
    const svgPath = path.join(ARTWORK_DIRECTORY, fileName);
    const webp = await page.evaluate(rasterizeSvg, await readFile(svgPath, 'utf8'));
    await writeFile(svgPath.replace(/\.svg$/, '.webp'), webp, 'base64');
  }
  await browser.close();
}

void renderOverlays();
