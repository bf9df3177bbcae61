import type { DiscSummary } from '../model/discSummary';
import type { Disc } from '../model/records';
import type { DatabaseService } from '../services/DatabaseService';
import { listDiscs, setDiscDeletionTime } from './discLibrary';
import { loadDisc } from './loadDisc';
import { openDatabase } from './openDatabase';
import { insertDisc } from './planDiscWrite';
import { loadPreferences, planPreferencesWrite, type Preferences } from './preferences';
import { classifyStorageError } from './storageErrors';

interface Salvage {
  readonly discs: readonly { disc: Disc; summary: DiscSummary }[];
  readonly preferences?: Preferences;
}

/** Any other failure may be temporary, so it must not pass for lost data. */
function ignoreDamage(error: unknown): null {
  if (classifyStorageError(error) !== 'damagedFile') throw error;
  return null;
}

async function readSalvage(service: DatabaseService): Promise<Salvage> {
  const connection = await openDatabase(service).catch(ignoreDamage);
  if (connection === null) return { discs: [] };
  try {
    const discs = [];
    for (const summary of (await listDiscs(connection).catch(ignoreDamage)) ?? []) {
      const loaded = await loadDisc(connection, summary.id).catch(ignoreDamage);
      if (loaded !== null) discs.push({ disc: loaded.disc, summary });
    }
    const storedPreferences = await loadPreferences(connection).catch(ignoreDamage);
    return { discs, preferences: storedPreferences?.preferences };
  } finally {
    await connection.close();
  }
}

/**
 * Archives a damaged file and replaces it with a database of everything that is still readable.
 * No connection may be open. Resolves to the number of recovered discs.
 */
export async function rebuildDatabase(service: DatabaseService): Promise<number> {
  const { discs, preferences } = await readSalvage(service);
  await service.archiveFile(`damaged-${Date.now()}.sqlite`);

  const connection = await openDatabase(service);
  try {
    for (const { disc, summary } of discs) {
      await insertDisc(connection, disc, summary.updatedAtMs);
      if (summary.deletedAtMs !== null) {
        await setDiscDeletionTime(connection, disc.id, summary.deletedAtMs);
      }
    }
    if (preferences !== undefined) {
      const plan = planPreferencesWrite(await loadPreferences(connection), preferences);
      await connection.executeBatch(plan.statements);
    }
    return discs.length;
  } finally {
    await connection.close();
  }
}
