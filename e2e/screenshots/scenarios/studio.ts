import { dismissTips, openExample, pressButtons, pressPreviewControl } from '../actions';
import type { Scenario } from '../Scenario';

export const studio: Scenario = {
  states: {
    'studio-empty': (app) => app.waitForText('Tap Auto,'),
    'studio-radial': (app) => app.pressButton('Radial'),
    async 'studio-drawing'(app) {
      await pressButtons(app, 'Done', 'Auto');
      await app.dragTouch(await app.getDiscPoint(0.05), await app.getDiscPoint(0.85), 2000);
      await app.pressButton('Auto');
    },
    async 'studio-ghosts'(app) {
      await dismissTips(app);
      await openExample(app);
      await app.pressButton('Layer 2');
    },
    'studio-hidden-layer': (app) => app.pressButton('Hide layer 1'),
    async 'studio-zoom-menu'(app) {
      await pressButtons(app, 'Show layer 1', 'Layer 1', 'Zoom');
    },
    'studio-zoomed': (app) => app.pressButton('Done'),
    async 'studio-spin-menu'(app) {
      await app.pressButton('Reset zoom');
      await app.getControl('Auto').click({ delay: 900 });
      await app.pressButton('Frame guides');
    },
    'studio-frame-guides': (app) => app.pressButton('Done'),
    async 'studio-on-tv'(app) {
      await app.selectTab('Settings');
      await app.pressButton('Frame guides');
      await app.selectTab('Studio');
      await pressPreviewControl(app, 'Connect display');
    },
    async 'studio-save-failing'(app) {
      await pressPreviewControl(app, 'Disconnect display');
      await pressPreviewControl(app, 'Fill storage');
      await app.pressButton('Central');
      await app.waitForText('Not saved');
    },
    async 'studio-recording'(app) {
      await pressPreviewControl(app, 'Fill storage');
      await app.getControl('Retry').waitFor({ state: 'hidden' });
      await pressButtons(app, 'REC', 'Undo');
    },
    'export-recording': (app) => app.pressButton('REC'),
    'export-recording-discard': (app) => app.pressButton('Close'),
    async 'settings-default'(app) {
      await app.pressButton('Discard');
      await app.selectTab('Settings');
    },
    'settings-new-disc': (app) => app.pressButton('New disc'),
  },
};
