import initSqlJs from 'sql.js';

import type { Preview } from '../support/openPreview';

declare const window: Window & { restoreFileWrites(): void };

const DATABASE_NAME = 'spin-art.sqlite';
const AUTOSAVE_DURATION_MS = 1000;

/** Quits the app, runs `sql` on the preview's stored database, and starts the app again. */
export async function editDatabase({ page }: Preview, sql: string): Promise<void> {
  const appUrl = page.url();
  await page.waitForTimeout(AUTOSAVE_DURATION_MS);
  // Only a page of the same origin can reach the file.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(new URL('blank', appUrl).href);

  const bytes = await page.evaluate(async (name) => {
    const handle = await (await navigator.storage.getDirectory()).getFileHandle(name);
    return new Uint8Array(await (await handle.getFile()).arrayBuffer());
  }, DATABASE_NAME);
  const database = new (await initSqlJs()).Database(bytes);
  database.exec(sql);
  await page.evaluate(
    async ({ name, editedBytes }) => {
      const handle = await (await navigator.storage.getDirectory()).getFileHandle(name);
      await new Blob([editedBytes]).stream().pipeTo(await handle.createWritable());
    },
    { name: DATABASE_NAME, editedBytes: new Uint8Array(database.export()) },
  );
  database.close();
  await page.goto(appUrl);
}

/** After `allowedCount` more writes, every file but the database stalls or fails on a write. */
export function breakFileWrites({ page }: Preview, fault: 'stall' | 'fail', allowedCount = 0) {
  return page.evaluate(
    (options) => {
      const { prototype } = FileSystemFileHandle;
      const { createWritable } = prototype;
      const { promise: restoration, resolve } = Promise.withResolvers<void>();
      let writeCount = 0;
      prototype.createWritable = async function () {
        if (this.name !== options.databaseName && ++writeCount > options.allowedCount) {
          if (options.fault === 'fail') throw new Error(`Simulated write error for ${this.name}`);
          await restoration;
        }
        return createWritable.call(this);
      };
      window.restoreFileWrites = () => {
        prototype.createWritable = createWritable;
        resolve();
      };
    },
    { fault, allowedCount, databaseName: DATABASE_NAME },
  );
}

export function restoreFileWrites({ page }: Preview): Promise<void> {
  return page.evaluate(() => window.restoreFileWrites());
}
