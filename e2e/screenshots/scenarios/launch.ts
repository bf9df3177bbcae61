import { openExample } from '../actions';
import { editDatabase } from '../faults';
import type { Scenario } from '../Scenario';

const SQLITE_MODULE_PATTERN = /sql-wasm.*\.wasm/;

export const launch: Scenario = {
  states: {
    async 'launch-unexpected-error'(app) {
      await openExample(app);
      // The Zoom panel formats its level, 2.5, while it renders.
      await app.page.evaluate(() => {
        const { toFixed } = Number.prototype;
        // eslint-disable-next-line no-extend-native -- Injects the fault from outside the app.
        Number.prototype.toFixed = function (digitCount) {
          if (Number(this) === 2.5) throw new Error('Simulated render error');
          return toFixed.call(this, digitCount);
        };
      });
      await app.pressButton('Zoom');
      await app.waitForText('Something went wrong');
    },
    async 'launch-partly-recovered'(app) {
      await editDatabase(app, "UPDATE strokes SET colorIndex = 99 WHERE brush = 'glow'");
      await app.waitForText('Some saved work was damaged');
    },
    async 'launch-load-failed'(app) {
      await editDatabase(app, 'DROP TABLE settings');
      await app.waitForText(/Your (saved )?discs/);
    },
    async 'launch-newer-database'(app) {
      await editDatabase(app, 'PRAGMA user_version = 99');
      await app.waitForText('Update Spin Art');
    },
    async 'launch-loading'(app) {
      // A request that is never answered keeps the load pending, as a large disc does.
      await app.page.route(SQLITE_MODULE_PATTERN, () => {});
      await app.page.reload();
      await app.waitForText('Opening your disc');
    },
  },
};
