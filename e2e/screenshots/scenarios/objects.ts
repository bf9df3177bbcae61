import { dismissTips, fillField, openExample, pickContent, pressButtons } from '../actions';
import type { Scenario } from '../Scenario';

export const objects: Scenario = {
  states: {
    async 'object-move'(app) {
      await openExample(app);
      await dismissTips(app);
      await pressButtons(app, 'Add layer', 'Turquoise');
      const center = await app.getDiscPoint(0.58, -90);
      const getLoopPoint = (progress: number) => ({
        x: center.x + 14 * Math.sin(2 * Math.PI * progress),
        y: center.y + 26 * Math.cos(2 * Math.PI * progress),
      });
      await app.traceTouches((progress) => [getLoopPoint(progress)], 2000);
      await app.longPress(getLoopPoint(0));
    },
    'object-copy': (app) => app.pressButton('Copy'),
    'object-rotate': (app) => app.pressButton('Rotate'),
    'object-resize': (app) => app.pressButton('Resize'),
    'object-central': (app) => app.pressButton('Central'),
    'object-near-by': (app) => app.pressButton('Near By'),
    'object-recolor': (app) => app.pressButton('Recolor'),
    async 'object-planets'(app) {
      await app.pressButton('Planets');
      await fillField(app, 'Count value', '8');
    },
    'object-planets-motion': (app) => app.pressButton('Pulse'),
    'object-group': (app) => pressButtons(app, 'Done', 'Layer 5', 'Select an object'),
  },
};

/** A sunflower of dots in one group, which twelve Planets would take past 50,000 objects. */
function createLargeGroupFile(): string {
  const strokes = Array.from({ length: 4200 }, (_, index) => ({
    geometryIndex: 0,
    isReflected: false,
    scale: 1,
    rotationDeg: 0,
    dx: 2.6 * Math.sqrt(index) * Math.cos(index * 2.39996),
    dy: 2.6 * Math.sqrt(index) * Math.sin(index * 2.39996),
    brush: 'ink',
    colorIndex: Math.floor(Math.sqrt(index) / 6.5),
    groupId: 'sunflower',
  }));
  const symmetry = { hMirror: false, vMirror: false, central: false, radialCount: 1 };
  return JSON.stringify({
    format: 'spin-art-disc',
    version: 1,
    title: 'Sunflower',
    turntableColorIndex: 1,
    rotationDeg: 0,
    isAutoOn: false,
    strobeStepCount: null,
    activeLayerIndex: 0,
    layers: [{ isVisible: true, ...symmetry, offsetDeg: 0, strokes }],
    geometries: [[0, 0, -96]],
  });
}

export const limits: Scenario = {
  states: {
    async 'studio-limit-reached'(app) {
      await app.pressButton('My discs');
      await pickContent(app, 'Import disc', 'Sunflower.spinart', createLargeGroupFile());
      await app.pressButton('Open Sunflower');
      await app.getDisc().waitFor();
      await pressButtons(app, 'Layer 1', 'Select an object', 'Planets');
      await app.waitForText('50,000 objects');
    },
  },
};
