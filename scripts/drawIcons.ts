/** Renders assets/mark.svg into the pictures that app.json names. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { palettes } from '@/theme';

import { chromiumPath } from './chromium';

interface Picture {
  name: string;
  pixels: number;
  /** The share of the picture's width that the mark takes. */
  scale: number;
  color: string;
  background?: string;
}

const ASSETS = join(__dirname, '../assets');
const { light, dark } = palettes;

const PICTURES: Picture[] = [
  { name: 'icon', pixels: 1024, scale: 0.62, color: light.onPrimary, background: light.primary },
  { name: 'icon-dark', pixels: 1024, scale: 0.62, color: dark.primary },
  // Launchers may crop to a circle 61% wide. Android also tints this one as the monochrome icon.
  { name: 'adaptive-icon', pixels: 1024, scale: 0.39, color: light.onPrimary },
  { name: 'notification-icon', pixels: 96, scale: 0.9, color: 'white' },
  { name: 'splash', pixels: 512, scale: 1, color: light.primary },
  { name: 'splash-dark', pixels: 512, scale: 1, color: dark.primary },
];

function htmlOf({ scale, color, background = 'transparent' }: Picture): string {
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { width: ${scale * 100}%; color: ${color} }
    </style>
    ${readFileSync(join(ASSETS, 'mark.svg'), 'utf8')}`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    for (const picture of PICTURES) {
      await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
      await page.setContent(htmlOf(picture));
      await page.screenshot({ path: join(ASSETS, `${picture.name}.png`), omitBackground: true });
      console.log(`Drew assets/${picture.name}.png`);
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
