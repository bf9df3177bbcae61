import { readFileSync, writeFileSync } from 'node:fs';

import type { FakeDatabaseService } from '../fakes/createFakeDatabaseService';

const PAGE_BYTE_COUNT = 4096;

/** Overwrites the first database page that contains `content`. */
export function overwritePage(database: FakeDatabaseService, content: string | Uint8Array) {
  database.killConnection();
  const bytes = readFileSync(database.filePath);
  const offset = bytes.indexOf(content);
  if (offset < 0) throw new Error(`No page contains the content ${content}`);
  const pageOffset = offset - (offset % PAGE_BYTE_COUNT);
  writeFileSync(database.filePath, bytes.fill(0xff, pageOffset, pageOffset + PAGE_BYTE_COUNT));
}

export function overwriteHeader(database: FakeDatabaseService) {
  overwritePage(database, 'SQLite format 3');
}
