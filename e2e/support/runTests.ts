import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { servePreview } from './servePreview';

/** Runs all Chromium tests against one build. Arguments go to `node --test` and name the files. */
async function runTests(testArguments: string[]): Promise<void> {
  const server = await servePreview();
  // Gestures run in real time, so browsers must not compete for the processor.
  const options = ['--import=tsx', '--test', '--test-concurrency=1', '--test-reporter=spec'];
  const child = spawn(
    process.execPath,
    [...options, ...(testArguments.length > 0 ? testArguments : ['e2e/**/*.test.ts'])],
    { stdio: 'inherit', env: { ...process.env, E2E_BASE_URL: server.baseUrl } },
  );
  const [exitCode] = await once(child, 'exit');
  server.close();
  process.exitCode = exitCode ?? 1;
}

void runTests(process.argv.slice(2));
