import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');

const BACKGROUND = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#0A2FB8"/><stop offset="1" stop-color="#2563EB"/></linearGradient><rect width="100" height="100" fill="url(#g)"/>`;
const SHEET = `<rect x="26" y="21" width="46" height="60" rx="8" fill="#fff"/>
  <path d="M36 36h16" stroke="#0A2FB8" stroke-width="5" stroke-linecap="round"/>
  <path d="M35 49h28M35 58h28M35 67h17" stroke="#9DB6FF" stroke-width="3.5" stroke-linecap="round"/>
  <path d="M72 11l3.5 8.5L84 23l-8.5 3.5L72 35l-3.5-8.5L60 23l8.5-3.5z" fill="#FCD34D"/>`;
const SILHOUETTE = `<path d="M28 8h44a10 10 0 0 1 10 10v64a10 10 0 0 1-10 10H28a10 10 0 0 1-10-10V18A10 10 0 0 1 28 8zM31 26v8h22v-8zM31 46v7h38v-7zM31 64v7h38v-7z" fill="#fff" fill-rule="evenodd"/>`;

const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, markup: BACKGROUND + SHEET },
  // Android masks all but the central two thirds of an adaptive icon.
  {
    fileName: 'adaptive-icon.png',
    sizePx: 1024,
    markup: `<g transform="translate(17 17) scale(.66)">${SHEET}</g>`,
  },
  { fileName: 'notification-icon.png', sizePx: 96, markup: SILHOUETTE },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { fileName, sizePx, markup } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${markup}</svg>`,
    );
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
