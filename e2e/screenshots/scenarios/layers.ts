import { DISC_LIMITS } from '../../../src/model/limits';
import { dismissTips, fillField, openExample, pressButtons } from '../actions';
import { DEVICES } from '../devices';
import type { Scenario } from '../Scenario';

const EXAMPLE_LAYER_COUNT = 4;

export const layers: Scenario = {
  states: {
    async 'layer-move'(app) {
      await openExample(app);
      await dismissTips(app);
      await pressButtons(app, 'Layer 2', 'Layer 2');
    },
    'layer-rotate': (app) => app.pressButton('Rotate'),
    async 'layer-offset'(app) {
      await app.pressButton('Offset');
      await fillField(app, 'Offset angle value', '20');
    },
    'layer-order': (app) => app.pressButton('Order'),
    async 'layer-invalid-number'(app) {
      await app.pressButton('Move');
      await fillField(app, 'Across value', '9000');
    },
    'layer-delete': (app) => app.pressButton('Delete'),
    async 'merge-too-few'(app) {
      await app.page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).tap();
      await pressButtons(app, 'Cancel', 'Hide layer 4', 'Merge');
    },
    'merge-ready': (app) => pressButtons(app, 'Layer 1', 'Layer 2'),
    async 'studio-24-layers'(app) {
      await app.pressButton('Close');
      for (let count = EXAMPLE_LAYER_COUNT; count < DISC_LIMITS.layerCount; count += 1) {
        await app.pressButton('Add layer');
      }
    },
    'merge-24-layers': (app) => app.pressButton('Merge'),
  },
};

const DRAG_ACTIVATION_DURATION_MS = 800;

/** A drag does not survive a change of orientation, so it is captured on one device. */
export const layerDrag: Scenario = {
  devices: { phone: DEVICES.phone },
  states: {
    async 'studio-dragging-layer'(app) {
      await openExample(app);
      await dismissTips(app);
      await app.pressButton('Layer 2');
      await app.page.waitForTimeout(DRAG_ACTIVATION_DURATION_MS);
      const { x, y } = (await app.getControl('Layer 1').boundingBox())!;
      await app.sendTouches('touchStart', [{ x: x + 20, y: y + 20 }]);
      await app.page.waitForTimeout(DRAG_ACTIVATION_DURATION_MS);
      for (const offset of [30, 50, 70]) {
        await app.sendTouches('touchMove', [{ x: x + offset, y: y + 20 }]);
      }
    },
  },
};
