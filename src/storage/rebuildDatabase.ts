import type { DiscSummary } from '../model/discSummary';
import type { Disc } from '../model/records';
import type { DatabaseService } from '../services/DatabaseService';
import { listDiscs, setDiscDeletionTime } from './discLibrary';
import { loadDisc } from './loadDisc';
import { openDatabase } from './openDatabase';
import { insertDisc } from './planDiscWrite';
import { loadPreferences, planPreferencesWrite, type Preferences } from './preferences';
import { classifyStorageError } from './storageErrors';

interface RecoveredDisc {
  readonly disc: Disc;
  readonly summary: Pick<DiscSummary, 'updatedAtMs' | 'deletedAtMs'>;
}

interface RecoveredData {
  readonly discs: readonly RecoveredDisc[];
  readonly preferences?: Preferences;
}

/** Any other failure may be temporary, so it must not pass for lost data. */
function ignoreDamage(error: unknown): null {
  if (classifyStorageError(error) !== 'damagedFile') throw error;
  return null;
}

async function readIntactData(service: DatabaseService): Promise<RecoveredData> {
  const connection = await openDatabase(service).catch(ignoreDamage);
  if (connection === null) return { discs: [] };
  try {
    const discs: RecoveredDisc[] = [];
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

/** A generous bound for a stroke's rows and index entries, without its points. */
const STROKE_ROW_BYTE_COUNT = 600;
const SCHEMA_BYTE_COUNT = 1_000_000;

/** Running out of space after the file is archived would strand the discs not yet copied. */
function assertEnoughSpace(discs: readonly RecoveredDisc[], availableByteCount: number): void {
  const strokes = discs.flatMap(({ disc }) => disc.layers.flatMap((layer) => layer.strokes));
  const geometries = [...new Set(strokes.map((stroke) => stroke.geometry))];
  const contentByteCount = geometries.reduce(
    (sum, { points }) => sum + points.byteLength,
    strokes.length * STROKE_ROW_BYTE_COUNT,
  );
  // Each page is written to the log first and to the database afterward.
  const requiredByteCount = SCHEMA_BYTE_COUNT + 2 * contentByteCount;
  if (requiredByteCount > availableByteCount) {
    throw new Error(
      `The disk is full: rebuildDatabase needs ${requiredByteCount} bytes, and availableByteCount is ${availableByteCount}`,
    );
  }
}

/**
 * Archives a damaged file and replaces it with a database of everything that is still readable.
 * No connection may be open. `openState` is in memory and replaces its stored version.
 * Resolves to the number of recovered discs.
 */
export async function rebuildDatabase(
  service: DatabaseService,
  openState?: { disc: Disc; preferences: Preferences },
  availableByteCount = Infinity,
): Promise<number> {
  const recovered = await readIntactData(service);
  const preferences = openState?.preferences ?? recovered.preferences;
  const discs = recovered.discs.filter(({ disc }) => disc.id !== openState?.disc.id);
  if (openState !== undefined) {
    discs.unshift({
      disc: openState.disc,
      summary: { updatedAtMs: Date.now(), deletedAtMs: null },
    });
  }
  assertEnoughSpace(discs, availableByteCount);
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
