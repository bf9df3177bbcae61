import { join } from 'node:path';

import { launchChromium } from '../../e2e/support/launchChromium';
import { createIconSvg, type IconOptions } from './createIconSvg';

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/icons');
const SIZE_PX = 1024;

/** Android masks an adaptive icon's 108 dp canvas, and guarantees only the central 66 dp. */
const ADAPTIVE_SAFE_SCALE = 66 / 108;

const ICONS: Record<string, IconOptions> = {
  'icon.png': { discScale: 0.88, background: 'gradient', artwork: 'disc' },
  'ios-dark.png': { discScale: 0.88, background: 'none', artwork: 'disc' },
  'android-foreground.png': { discScale: ADAPTIVE_SAFE_SCALE, background: 'none', artwork: 'disc' },
  'android-background.png': { discScale: 1, background: 'gradient', artwork: 'none' },
  'android-monochrome.png': { discScale: 0.58, background: 'none', artwork: 'silhouette' },
  'splash.png': { discScale: 0.99, background: 'none', artwork: 'disc' },
};

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
    for (const [fileName, options] of Object.entries(ICONS)) {
      await page.setContent(`<body style="margin: 0">${createIconSvg(options)}</body>`);
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, fileName),
        omitBackground: options.background === 'none',
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
