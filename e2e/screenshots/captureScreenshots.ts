import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { Preview } from '../support/openPreview';
import { servePreview } from '../support/servePreview';
import { DEVICES, emulateDevice } from './devices';
import { findViolations } from './findViolations';
import type { Device } from './Scenario';
import { SCENARIOS } from './scenarios';
import { SETTLE_DURATION_MS, visitStates } from './visitStates';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const THEME_CHANGE_DURATION_MS = 100;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    device: { type: 'string', multiple: true },
    theme: { type: 'string', multiple: true },
    scale: { type: 'string', default: '1' },
  },
});
const themes = (['dark', 'light'] as const).filter((name) => options.theme?.includes(name) ?? true);

async function captureState(app: Preview, stateName: string, devices: Record<string, Device>) {
  const violations = new Set<string>();
  for (const [index, [deviceName, device]] of Object.entries(devices).entries()) {
    if (options.device && !options.device.includes(deviceName)) continue;
    await emulateDevice(app.page, device);
    await app.page.waitForTimeout(SETTLE_DURATION_MS);
    for (const theme of themes) {
      await app.setSystemTheme(theme);
      await app.page.waitForTimeout(THEME_CHANGE_DURATION_MS);
      await app.saveScreenshot(join(OUTPUT_DIRECTORY, `${stateName}.${deviceName}.${theme}.png`));
      // Alternating the theme covers every layout and both palettes in half the time.
      if (theme !== themes[index % themes.length]) continue;
      for (const violation of await findViolations(app.page)) violations.add(violation);
    }
  }
  await emulateDevice(app.page, DEVICES.phone);
  await app.page.waitForTimeout(SETTLE_DURATION_MS);

  console.log([stateName, ...violations].join('\n  '));
  if (violations.size > 0) process.exitCode = 1;
}

/** Usage: npm run screenshots -- [STATE_PATTERN] [--device NAME] [--theme NAME] [--scale N] */
async function captureScreenshots(): Promise<void> {
  const server = await servePreview();
  const visitOptions = {
    baseUrl: server.baseUrl,
    deviceScaleFactor: Number(options.scale),
    pattern: new RegExp(positionals[0] ?? '.'),
  };
  try {
    for (const scenario of Object.values(SCENARIOS)) {
      await visitStates(scenario, visitOptions, (app, stateName) =>
        captureState(app, stateName, scenario.devices ?? DEVICES),
      );
    }
  } finally {
    server.close();
  }
}

void captureScreenshots();
