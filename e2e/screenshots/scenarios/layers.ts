import { DISC_LIMITS } from '../../../src/model/limits';
import { dismissTips, fillField, openExample, pressButtons } from '../actions';
import { DEVICES, emulateDevice } from '../devices';
import type { Device, Scenario } from '../Scenario';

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

function createLayerDragScenario(deviceName: string, device: Device): Scenario {
  return {
    devices: { [deviceName]: device },
    states: {
      async 'studio-dragging-layer'(app) {
        await emulateDevice(app.page, device);
        await openExample(app);
        await app.page.waitForTimeout(DRAG_ACTIVATION_DURATION_MS);
        const { x, y } = (await app.getControl('Layer 1').boundingBox())!;
        await app.sendTouches('touchStart', [{ x: x + 20, y: y + 20 }]);
        await app.page.waitForTimeout(DRAG_ACTIVATION_DURATION_MS);
        const isVertical = device.width > device.height;
        for (const offset of [30, 40, 50, 60]) {
          await app.sendTouches('touchMove', [
            isVertical ? { x: x + 20, y: y + offset } : { x: x + offset, y: y + 20 },
          ]);
        }
      },
    },
  };
}

/** A drag does not survive a change of orientation, so each device has its own scenario. */
export const layerDrags = Object.fromEntries(
  Object.entries(DEVICES).map(([name, device]) => [
    `${name}LayerDrag`,
    createLayerDragScenario(name, device),
  ]),
);
