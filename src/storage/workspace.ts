import { createDisc } from '../model/disc';
import { createDefaultTitle } from '../model/discTitle';
import type { Disc } from '../model/records';
import type { DatabaseConnection, DatabaseService } from '../services/DatabaseService';
import { listDiscs } from './discLibrary';
import { loadDisc, type LoadedDisc } from './loadDisc';
import { openDatabase } from './openDatabase';
import { planDiscWrite } from './planDiscWrite';
import {
  loadPreferences,
  planPreferencesWrite,
  type Preferences,
  type StoredPreferences,
} from './preferences';
import { hasQuarantineStatement } from './statements';
import { createStoredDisc, type StoredDisc } from './StoredDisc';

/** The open database, and what it holds of the open disc and the preferences. */
export interface Workspace {
  readonly connection: DatabaseConnection;
  readonly storedDisc: StoredDisc;
  readonly storedPreferences: StoredPreferences;
}

/** Loads the disc `preferredId`, or else the newest disc, or else creates an unsaved empty one. */
export async function loadPreferredDisc(
  connection: DatabaseConnection,
  preferredId: string | null,
  excludedId?: string,
): Promise<LoadedDisc> {
  const summaries = await listDiscs(connection);
  const candidates = summaries.filter(
    ({ id, deletedAtMs }) => deletedAtMs === null && id !== excludedId,
  );
  const summary = candidates.find(({ id }) => id === preferredId) ?? candidates[0];
  if (summary !== undefined) return loadDisc(connection, summary.id);
  const title = createDefaultTitle(summaries.map((other) => other.title));
  return { disc: createDisc(title), stored: createStoredDisc() };
}

/** Opens the database and reads the disc last used. On failure the connection is closed. */
export async function loadWorkspace(
  service: DatabaseService,
): Promise<{ workspace: Workspace; disc: Disc }> {
  const connection = await openDatabase(service);
  try {
    const storedPreferences = await loadPreferences(connection);
    const { currentDiscId } = storedPreferences.preferences;
    const { disc, stored } = await loadPreferredDisc(connection, currentDiscId);
    return { workspace: { connection, storedDisc: stored, storedPreferences }, disc };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** True if a load found invalid rows that no save has quarantined yet. */
export function hasRepairs({ storedDisc, storedPreferences }: Workspace): boolean {
  return storedDisc.repairs.length + storedPreferences.repairs.length > 0;
}

/** Writes every difference in one transaction. Calls must not overlap. */
export async function saveWorkspace(
  workspace: Workspace,
  disc: Disc,
  preferences: Omit<Preferences, 'currentDiscId'>,
): Promise<{ hasInvalidRecords: boolean }> {
  const { connection, storedDisc, storedPreferences } = workspace;
  const plans = [
    await planDiscWrite(storedDisc, disc, Date.now()),
    planPreferencesWrite(storedPreferences, { ...preferences, currentDiscId: disc.id }),
  ];
  const statements = plans.flatMap((plan) => plan.statements);
  const hasInvalidRecords = !hasRepairs(workspace) && hasQuarantineStatement(statements);
  if (statements.length > 0) await connection.executeBatch(statements);
  for (const plan of plans) plan.markCommitted();
  return { hasInvalidRecords };
}
