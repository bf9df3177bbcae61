import { openExample, pressButtons, pressPreviewControl } from '../actions';
import { breakFileWrites, restoreFileWrites } from '../faults';
import type { Scenario } from '../Scenario';

export const exporting: Scenario = {
  states: {
    'export-nothing-to-play': (app) => app.pressButton('Export'),
    async 'export-options-print'(app) {
      await app.pressButton('Close');
      await openExample(app);
      await pressButtons(app, 'Export', 'Print', 'Viewing slits');
    },
    'export-options-gif': (app) => app.pressButton('GIF'),
    'export-options-mp4': (app) => pressButtons(app, 'MP4', '720', '16 s'),
    async 'export-progress'(app) {
      await breakFileWrites(app, 'stall', 20);
      await app.pressButton('Start export');
      await app.waitForText(/Making your video… [1-9]/);
    },
    async 'export-cancelled'(app) {
      await app.pressButton('Cancel');
      await restoreFileWrites(app);
      await app.waitForText('Export cancelled');
    },
    async 'export-failed'(app) {
      await breakFileWrites(app, 'fail');
      await app.pressButton('Start export');
      await app.waitForText('Export failed');
    },
    async 'export-not-enough-space'(app) {
      await restoreFileWrites(app);
      await pressPreviewControl(app, 'Fill storage');
      await pressButtons(app, 'PNG', 'Start export');
      await app.waitForText('Not enough space');
    },
    async 'export-done'(app) {
      await pressPreviewControl(app, 'Fill storage');
      await app.pressButton('Start export');
      await app.waitForText('Your picture is ready');
    },
    async 'export-photos-denied'(app) {
      await pressPreviewControl(app, 'Deny photos');
      await app.pressButton('Save to Photos');
    },
  },
};
