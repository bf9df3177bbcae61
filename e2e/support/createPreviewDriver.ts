import { join } from 'node:path';
import type { Locator, Page } from 'playwright-core';

import { createPointerInput, type Point } from './createPointerInput';
import { decodeImage, type RgbaImage } from './media';

export type PreviewDriver = Awaited<ReturnType<typeof createPreviewDriver>>;

const CONTROL_ROLES = ['button', 'switch', 'radio', 'checkbox', 'menuitem', 'link'] as const;

/** Operates the app as a user does: by touch, and by the names that a screen reader speaks. */
export async function createPreviewDriver(page: Page, outputDirectory: string) {
  /** The last match is the topmost one when a sheet or dialog covers a screen. */
  function getControl(name: string | RegExp): Locator {
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .last();
  }

  function getDisc(): Locator {
    return page.getByLabel('Disc', { exact: true }).filter({ visible: true }).last();
  }

  /** `radius` is 1 at the outer edge of the rim; `angleDeg` runs clockwise from the right. */
  async function getDiscPoint(radius: number, angleDeg = 0): Promise<Point> {
    const box = await getDisc().boundingBox();
    if (!box) throw new Error('The disc is not visible');
    const angleRad = (angleDeg * Math.PI) / 180;
    return {
      x: box.x + (box.width / 2) * (1 + radius * Math.cos(angleRad)),
      y: box.y + (box.height / 2) * (1 + radius * Math.sin(angleRad)),
    };
  }

  async function waitForLaunch(): Promise<void> {
    await page.getByRole('tab', { name: 'Studio' }).waitFor();
  }

  async function pressButton(name: string | RegExp): Promise<void> {
    await getControl(name).tap();
  }

  /** Presses a control that downloads a file, and resolves to the file's path. */
  async function downloadFile(buttonName: string): Promise<string> {
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(buttonName)]);
    const filePath = join(outputDirectory, download.suggestedFilename());
    await download.saveAs(filePath);
    return filePath;
  }

  /** Presses a control that opens the document picker, and picks `filePath`. */
  async function pickFile(buttonName: string, filePath: string): Promise<void> {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButton(buttonName),
    ]);
    await chooser.setFiles(filePath);
  }

  async function capturePixels(target: Locator = getDisc()): Promise<RgbaImage> {
    const path = join(outputDirectory, 'capture.png');
    await target.screenshot({ path });
    return decodeImage(path);
  }

  return {
    ...(await createPointerInput(page)),
    page,
    outputDirectory,
    getControl,
    getDisc,
    getDiscPoint,
    waitForLaunch,
    pressButton,
    downloadFile,
    pickFile,
    capturePixels,
    selectTab: (name: string) => page.getByRole('tab', { name }).tap(),
    waitForText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    saveScreenshot: (path: string) => page.screenshot({ path }),
    setViewport: (viewport: { width: number; height: number }) => page.setViewportSize(viewport),
    setSystemTheme: (colorScheme: 'light' | 'dark') => page.emulateMedia({ colorScheme }),
    async reload(): Promise<void> {
      await page.reload();
      await waitForLaunch();
    },
  };
}
