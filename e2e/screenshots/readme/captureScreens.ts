import type { Preview } from '../../support/openPreview';
import { openExample, pressButtons } from '../actions';

const RENDER_DURATION_MS = 6000;

/** Returns PNG files of the Studio, the object menu, the Player and My discs. */
export async function captureScreens(app: Preview): Promise<Buffer[]> {
  const images: Buffer[] = [];
  async function captureScreen(theme: 'dark' | 'light'): Promise<void> {
    await app.setSystemTheme(theme);
    await app.page.waitForTimeout(RENDER_DURATION_MS);
    images.push(await app.page.screenshot());
  }

  await app.selectTab('Studio');
  await openExample(app, 'Night bloom');
  await pressButtons(app, 'Ink', 'Turquoise');
  await captureScreen('dark');

  await openExample(app, 'Swallows');
  await pressButtons(app, 'Layer 3', 'Layer 3', 'Select an object', 'Planets');
  await captureScreen('light');

  await app.pressButton('Cancel');
  await openExample(app, 'Supernova');
  await app.selectTab('Player');
  await captureScreen('dark');

  await app.selectTab('Studio');
  await app.pressButton('My discs');
  await captureScreen('light');
  return images;
}
