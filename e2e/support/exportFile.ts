import type { PreviewDriver } from './createPreviewDriver';

/** With the Export sheet open: presses each of `optionNames`, exports, and downloads the file. */
export async function exportFile(app: PreviewDriver, ...optionNames: string[]): Promise<string> {
  for (const name of optionNames) await app.pressButton(name);
  await app.pressButton('Start export');
  return app.downloadFile('Share');
}
