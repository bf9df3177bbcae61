import { launchApp } from '../driver/launchApp';

describe('acceptance check 1: fresh install', () => {
  test('the Studio shows one empty layer numbered 1', async () => {
    const app = await launchApp();

    expect(app.getControl('Layer 1')).toBeChecked();
    expect(app.hasControl('Layer 2')).toBe(false);
    expect(app.getStrokeCount()).toBe(0);
  });

  test('no permission is requested', async () => {
    const app = await launchApp();

    expect(app.services.photoLibrary.permissionRequestCount).toBe(0);
  });
});
