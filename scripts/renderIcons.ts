import { chromium } from '@playwright/test';

import { getThemeColor, ROLE_COLORS } from '../src/constants/colors';
import { getLaunchOptions } from './lib/chromium';

const SIZE = 1024;
const FOREST = getThemeColor(0, 'light');
const GOLD = getThemeColor(8, 'dark');
const WHITE = ROLE_COLORS.light.page;

/** A coin tucked into a stitched pocket. The details are cut out, so that one colour works too. */
function drawMark(scale: number, coinColor: string): string {
  return `
    <mask id="coin"><circle cx="70" cy="-178" r="145" fill="white"/>
      <circle cx="70" cy="-178" r="106" fill="none" stroke="black" stroke-width="16"/>
      <rect x="-200" y="-108" width="500" height="200"/></mask>
    <mask id="pocket"><rect x="-300" y="-100" width="600" height="420" fill="white"/>
      <path d="M-186-20V92C-186 164-94 204 0 236M186-20V92C186 164 94 204 0 236" fill="none"
        stroke="black" stroke-width="16" stroke-linecap="round" stroke-dasharray="26 38"/></mask>
    <g transform="scale(${scale})">
      <circle cx="70" cy="-178" r="145" fill="${coinColor}" mask="url(#coin)"/>
      <path d="M-210-86H210Q250-86 250-46V96C250 206 120 262 0 302C-120 262-250 206-250 96V-46Q-250-86-210-86Z"
        fill="${WHITE}" mask="url(#pocket)"/>
    </g>`;
}

// Android masks adaptive icons and the splash icon to a circle of two thirds of their width.
const ICONS = {
  icon: `<circle r="${SIZE}" fill="${FOREST}"/>${drawMark(1.1, GOLD)}`,
  'adaptive-icon': drawMark(0.78, GOLD),
  'monochrome-icon': drawMark(0.78, WHITE),
  'splash-icon': `<circle r="${SIZE / 2}" fill="${FOREST}"/>${drawMark(1, GOLD)}`,
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, shapes] of Object.entries(ICONS)) {
    await page.setContent(
      `<svg style="position:fixed;inset:0" viewBox="${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
