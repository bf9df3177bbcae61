import { openPreview, type Preview, type PreviewOptions } from '../support/openPreview';
import { DEVICES, emulateDevice } from './devices';
import type { Scenario } from './Scenario';

/** Leaves the whole window to the app. `pressPreviewControl` still reaches the controls. */
const STYLE_SHEET = `
  html #preview-controls { display: none; }
  html body #root { width: 100% !important; }
  html #external-display { position: fixed; visibility: hidden; }
`;

/** Longer than any entrance animation and than the delay of layer thumbnails. */
export const SETTLE_DURATION_MS = 450;

/** Opens a fresh installation on a phone, with preview controls that take no space. */
export async function openDevicePreview(options: PreviewOptions = {}): Promise<Preview> {
  const app = await openPreview({ ...options, hasControls: true });
  await app.page.addInitScript((text) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(text);
    document.adoptedStyleSheets = [styleSheet];
  }, STYLE_SHEET);
  await emulateDevice(app.page, DEVICES.phone);
  await app.reload();
  return app;
}

/** Drives the app through `scenario`, and calls `onState` in each state that matches `pattern`. */
export async function visitStates(
  scenario: Scenario,
  options: PreviewOptions & { readonly pattern?: RegExp },
  onState: (app: Preview, stateName: string) => Promise<void>,
): Promise<void> {
  const { pattern = /./ } = options;
  const states = Object.entries(scenario.states);
  const stateCount = states.findLastIndex(([stateName]) => pattern.test(stateName)) + 1;
  if (stateCount === 0) return;

  const app = await openDevicePreview(options);
  try {
    for (const [stateName, reachState] of states.slice(0, stateCount)) {
      await reachState(app);
      await app.page.waitForTimeout(SETTLE_DURATION_MS);
      if (pattern.test(stateName)) await onState(app, stateName);
    }
  } finally {
    await app.close();
  }
}
