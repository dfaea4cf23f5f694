// Renders assets/logo.svg to the PNGs in assets/images/. Usage: node scripts/generate-icons.mjs
import { chromium } from '@playwright/test';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { findChromium } from './findChromium.js';

const LOGO_SVG = readFileSync(new URL('../assets/logo.svg', import.meta.url), 'utf8');
const OUTPUT_DIRECTORY = new URL('../assets/images/', import.meta.url);

const BACKGROUND_CSS = 'main { background: #2563EB }';
const ROUNDED_BACKGROUND_CSS = `${BACKGROUND_CSS} main { border-radius: 22.5% }`;

/** Android tints a monochrome icon by its alpha channel, so the yellow half is transparent. */
const MONOCHROME_CSS = 'svg { filter: brightness(0) } .yellow { fill: none }';

const ICON_LOGO_SCALE = 0.88;

/** The safe zone of an adaptive icon is a 66 dp circle on a 108 dp layer. */
const ADAPTIVE_LOGO_SCALE = 0.56;

const IMAGES = [
  // Chromium writes a fully opaque screenshot without an alpha channel, as the App Store requires.
  { fileName: 'icon.png', sizePixels: 1024, logoScale: ICON_LOGO_SCALE, css: BACKGROUND_CSS },
  { fileName: 'adaptive-icon.png', sizePixels: 432, logoScale: ADAPTIVE_LOGO_SCALE, css: '' },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePixels: 432,
    logoScale: ADAPTIVE_LOGO_SCALE,
    css: MONOCHROME_CSS,
  },
  {
    fileName: 'splash.png',
    sizePixels: 512,
    logoScale: ICON_LOGO_SCALE,
    css: ROUNDED_BACKGROUND_CSS,
  },
];

async function renderImage(page, { sizePixels, logoScale, css }) {
  await page.setViewportSize({ width: sizePixels, height: sizePixels });
  await page.setContent(`
    <style>
      main { position: fixed; inset: 0; display: grid; place-items: center }
      svg { width: ${logoScale * sizePixels}px }
      ${css}
    </style>
    <main>${LOGO_SVG}</main>
  `);
  return page.screenshot({ omitBackground: true });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    const png = await renderImage(page, image);
    writeFileSync(new URL(image.fileName, OUTPUT_DIRECTORY), png);
    console.log(`${image.fileName}: ${png.length} bytes`);
  }
} finally {
  await browser.close();
}
