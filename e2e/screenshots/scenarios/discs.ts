import { openExample, pickContent, pressButtons } from '../actions';
import { editDatabase } from '../faults';
import type { Scenario } from '../Scenario';

/** Copies Night bloom 199 times, each a day older, in other colors and with other symmetry. */
const COPY_DISC_SQL = `
  CREATE TEMP TABLE copies AS
    WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 199)
    SELECT n, 'copy-' || n AS copyId, id AS sourceId FROM numbers, discs WHERE title = 'Night bloom';
  INSERT INTO discs
    SELECT copyId, 'Disc ' || (200 - n), n * 7 % 12, activeLayerId, 0, 0, NULL,
      updatedAtMs - n * 86400000, NULL
    FROM copies JOIN discs ON id = sourceId;
  INSERT INTO layers
    SELECT copyId, id, position, isVisible, hMirror, vMirror, central,
      radialCount * (2 + n % 3) / 4, offsetDeg
    FROM copies JOIN layers ON discId = sourceId;
  INSERT INTO geometries SELECT copyId, id, points FROM copies JOIN geometries ON discId = sourceId;
  INSERT INTO strokes
    SELECT copyId, id, layerId, position, geometryId, isReflected, scale, rotationDeg, dx, dy, brush,
      CASE WHEN colorIndex < 10 THEN (colorIndex + n * 3) % 10 ELSE colorIndex END, groupId
    FROM copies JOIN strokes ON discId = sourceId;
`;

const THUMBNAIL_DURATION_MS = 3000;

export const discs: Scenario = {
  states: {
    async 'discs-one'(app) {
      await openExample(app);
      await app.pressButton('My discs');
      await app.page.waitForTimeout(THUMBNAIL_DURATION_MS);
    },
    'discs-menu': (app) => app.pressButton('Options for Night bloom'),
    'discs-rename': (app) => app.pressButton('Rename'),
    async 'discs-import-failed'(app) {
      await app.pressButton('Cancel');
      await pickContent(app, 'Import disc', 'Notes.spinart', 'Not a disc');
      await app.waitForText('Couldn’t import');
    },
    'discs-nothing-deleted': (app) => pressButtons(app, 'Close', 'Recently deleted'),
    async 'discs-200'(app) {
      await editDatabase(app, COPY_DISC_SQL);
      await app.pressButton('My discs');
      await app.page.waitForTimeout(THUMBNAIL_DURATION_MS);
    },
    async 'discs-recently-deleted'(app) {
      await pressButtons(app, 'Options for Disc 199', 'Delete');
      await pressButtons(app, 'Options for Disc 198', 'Delete', 'Recently deleted');
    },
  },
};
