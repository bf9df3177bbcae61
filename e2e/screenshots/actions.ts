import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Preview } from '../support/openPreview';

export async function pressButtons(app: Preview, ...names: string[]): Promise<void> {
  for (const name of names) await app.pressButton(name);
}

/** Presses Fill storage, Connect display or another control that `openDevicePreview` hides. */
export function pressPreviewControl(app: Preview, name: string): Promise<void> {
  return app.page
    .locator('#preview-controls')
    .getByText(name, { exact: true })
    .dispatchEvent('click');
}

export async function openExample(app: Preview, title = 'Night bloom'): Promise<void> {
  await pressButtons(app, 'My discs', `Open example ${title}`);
  await app.getDisc().waitFor();
}

export async function dismissTips(app: Preview): Promise<void> {
  const dismissButton = app.getControl('Dismiss tip');
  while (await dismissButton.isVisible()) await dismissButton.tap();
}

export function fillField(app: Preview, label: string, text: string): Promise<void> {
  return app.page.getByRole('textbox', { name: label }).fill(text);
}

export function pickContent(app: Preview, buttonName: string, name: string, data: Buffer | string) {
  const filePath = join(app.outputDirectory, name);
  writeFileSync(filePath, data);
  return app.pickFile(buttonName, filePath);
}
