import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { createRandom } from '../../src/model/createRandom';
import { loadWorkspace } from '../../src/storage/workspace';
import { createTemporaryDatabase } from './setUpDatabase';

const DATABASE_COUNT = 20;
const KILLS_PER_DATABASE = 10;
const STROKE_INTERVAL_MS = 50;
const MAX_LOST_STROKE_COUNT = 500 / STROKE_INTERVAL_MS;
const MAX_KILL_DELAY_MS = 15;

// Starting 200 processes takes over a minute on a busy machine.
jest.setTimeout(600_000);

function bundleDrawingProcess(outputDirectory: string) {
  const scriptPath = join(outputDirectory, 'drawingProcess.js');
  const entryPoints = [join(__dirname, 'drawingProcess.ts')];
  const options = { entryPoints, outfile: scriptPath, bundle: true, platform: 'node' };
  // esbuild's API rejects the typed arrays of Jest's sandbox, so it runs in its own process.
  const script = `require('esbuild').buildSync(${JSON.stringify(options)})`;
  expect(spawnSync(process.execPath, ['-e', script], { cwd: __dirname }).status).toBe(0);
  return scriptPath;
}

/** Sends SIGKILL `delayMs` after the drawing starts, and resolves to the stroke count by then. */
async function drawAndKill(scriptPath: string, filePath: string, delayMs: number) {
  const child = spawn(process.execPath, [scriptPath, filePath, `${STROKE_INTERVAL_MS}`]);
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delayMs));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(readFileSync(`${filePath}.log`, 'utf8').trim().split('\n').at(-1));
}

test('after each of 200 kills the database opens with every stroke older than 500 ms', async () => {
  const scriptPath = bundleDrawingProcess(dirname(createTemporaryDatabase().filePath));

  async function killRepeatedly(seed: number) {
    const database = createTemporaryDatabase();
    const getRandom = createRandom(seed);
    for (let killIndex = 0; killIndex < KILLS_PER_DATABASE; killIndex += 1) {
      const delayMs = getRandom() * MAX_KILL_DELAY_MS;
      const drawnCount = await drawAndKill(scriptPath, database.filePath, delayMs);

      const { workspace, disc } = await loadWorkspace(database);
      const strokeIds = disc.layers[0].strokes.map(({ id }) => id);
      expect(strokeIds.length).toBeGreaterThanOrEqual(drawnCount - MAX_LOST_STROKE_COUNT);
      expect(strokeIds).toEqual(strokeIds.map((_, index) => `${index}`));
      expect(workspace.storedDisc.repairs).toEqual([]);
      expect(database.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
      await workspace.connection.close();
    }
  }

  for (let seed = 0; seed < DATABASE_COUNT; seed += 4) {
    await Promise.all([seed, seed + 1, seed + 2, seed + 3].map(killRepeatedly));
  }
});
