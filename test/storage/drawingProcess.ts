// The child process of processKill.test.ts. It opens the database at argv[2] and draws until it is
// killed, on a simulated clock, so that nearly all of its real time is spent inside saves.
import { appendFileSync, writeSync } from 'node:fs';
import { mock } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createAutosave } from '../../src/storage/createAutosave';
import { loadWorkspace, saveWorkspace } from '../../src/storage/workspace';
import { appendStroke } from '../builders/discs';
import { buildGeometry, buildStroke } from '../builders/strokes';
import { createFakeDatabaseService } from '../fakes/createFakeDatabaseService';
import '../setup/installIdleCallback';

async function drawUntilKilled(filePath: string, strokeIntervalMs: number) {
  const loaded = await loadWorkspace(createFakeDatabaseService(filePath));
  const { workspace } = loaded;
  let { disc } = loaded;
  const autosave = createAutosave(async () => {
    await saveWorkspace(workspace, disc, workspace.storedPreferences.preferences);
  });
  mock.timers.enable({ apis: ['setTimeout'] });

  // A file, because a write to a pipe fails with EAGAIN while the parent is too busy to read it.
  const logStrokeCount = () =>
    appendFileSync(`${filePath}.log`, `${disc.layers[0].strokes.length}\n`);
  logStrokeCount();
  writeSync(1, 'ready');
  for (;;) {
    const strokeIndex = disc.layers[0].strokes.length;
    disc = appendStroke(disc, buildStroke({ id: `${strokeIndex}`, geometry: buildGeometry(40) }));
    autosave.scheduleSave();
    logStrokeCount();
    mock.timers.tick(strokeIntervalMs);
    await setImmediate();
  }
}

drawUntilKilled(process.argv[2], Number(process.argv[3]));
