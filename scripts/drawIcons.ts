// Draws the launcher and splash images from the geometry of the in-app logo.
import { chromium } from '@playwright/test';

import { LOGO_EQUALS_SIGN, LOGO_ROTATION, LOGO_SQUARE } from '@/src/shared/lib/logo';
import { COLORS } from '@/src/theme/colors';

import { getChromiumLaunchOptions } from './chromium';

const IMAGE_SIZE = 1024;
const { accent, brandSurface, onBrand } = COLORS.light;

interface IconStyle {
  color: string;
  /** The size of the logo's view box, as a fraction of the image. */
  scale: number;
  background?: string;
}

// Android masks an adaptive icon down to its central 61%, so the star stays well inside that circle.
const ICONS: Record<string, IconStyle> = {
  'icon.png': { color: accent, scale: 0.92, background: brandSurface },
  'adaptive-icon.png': { color: accent, scale: 0.62 },
  'monochrome-icon.png': { color: onBrand, scale: 0.62 },
  'splash-icon.png': { color: accent, scale: 1.3 },
};

function buildIconHtml({ color, scale, background = 'transparent' }: IconStyle): string {
  const side = 100 / scale;
  const origin = 50 - side / 2;
  const { x, y, width, height, rx } = LOGO_SQUARE;
  const square = `x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}"`;
  return `<body style="margin: 0; background: ${background}">
    <svg viewBox="${origin} ${origin} ${side} ${side}" style="display: block">
      <mask id="mark">
        <rect ${square} fill="white" />
        <rect ${square} fill="white" transform="${LOGO_ROTATION}" />
        <path d="${LOGO_EQUALS_SIGN.d}" stroke="black" stroke-width="${LOGO_EQUALS_SIGN.strokeWidth}" stroke-linecap="round" />
      </mask>
      <rect width="100" height="100" fill="${color}" mask="url(#mark)" />
    </svg>
  </body>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, style] of Object.entries(ICONS)) {
    await page.setContent(buildIconHtml(style));
    await page.screenshot({ path: `assets/images/${fileName}`, omitBackground: !style.background });
  }
  await browser.close();
}

void drawIcons();
