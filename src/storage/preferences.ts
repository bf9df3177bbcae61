import * as v from 'valibot';

import type { ImportedTrack } from '../model/music';
import { BRUSH_SIZE_RANGE, SPIN_SPEED_RANGE } from '../model/ranges';
import {
  DEFAULT_SETTINGS,
  DRAWING_TOOLS,
  GEARS,
  THEME_PREFERENCES,
  type Settings,
} from '../model/settings';
import type { DatabaseConnection, SqlStatement } from '../services/DatabaseService';
import { createIntegerSchema, createRangeSchema, paintColorIndexSchema } from './fieldSchemas';
import { createDeleteStatement, createUpsertStatement, parseRow } from './statements';
import type { WritePlan } from './StoredDisc';
import { IMPORTED_TRACKS, SETTINGS } from './tables';

/** Everything stored that belongs to the app and not to a disc. */
export interface Preferences {
  readonly settings: Settings;
  readonly currentDiscId: string | null;
  readonly importedTracks: readonly ImportedTrack[];
}

/** What the database holds of the preferences. A save writes only the differences from it. */
export interface StoredPreferences {
  preferences: Preferences;
  /** Quarantines the invalid rows that the load found; runs with the next save. */
  repairs: readonly SqlStatement[];
}

const SETTING_SCHEMAS: { [Name in keyof Settings]: v.GenericSchema<Settings[Name]> } = {
  theme: v.picklist(THEME_PREFERENCES),
  isPressureOn: v.boolean(),
  isOnionSkinOn: v.boolean(),
  isSectorGuideOn: v.boolean(),
  tool: v.picklist(DRAWING_TOOLS),
  brushSizePt: createRangeSchema(BRUSH_SIZE_RANGE),
  paintColorIndex: paintColorIndexSchema,
  spinSpeedDegPerS: createRangeSchema(SPIN_SPEED_RANGE),
  spinDirection: v.picklist([1, -1]),
  gear: v.picklist(GEARS),
  isLoopOn: v.boolean(),
  isStrobeOn: v.boolean(),
  trackId: v.nullable(v.string()),
  completedHintCount: createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }),
};

/** A missing or unacceptable setting takes its default, so adding one needs no migration. */
function parseSettings(valueByName: ReadonlyMap<string, unknown>): Settings {
  const validEntries = Object.entries<v.GenericSchema>(SETTING_SCHEMAS)
    .filter(([name, schema]) => v.is(schema, valueByName.get(name)))
    .map(([name]) => [name, valueByName.get(name)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) };
}

export async function loadPreferences(connection: DatabaseConnection): Promise<StoredPreferences> {
  const repairs: SqlStatement[] = [];
  const settingRows = await connection.execute('SELECT * FROM settings');
  const valueByName = new Map(
    settingRows
      .flatMap((row) => parseRow(SETTINGS, row, repairs) ?? [])
      .map(({ name, value }) => [name, value]),
  );
  const trackRows = await connection.execute('SELECT * FROM importedTracks ORDER BY position');
  const preferences = {
    settings: parseSettings(valueByName),
    currentDiscId: v.parse(
      v.fallback(v.nullable(v.string()), null),
      valueByName.get('currentDiscId'),
    ),
    importedTracks: trackRows
      .flatMap((row) => parseRow(IMPORTED_TRACKS, row, repairs) ?? [])
      .map(({ position: _position, ...track }) => track),
  };
  return { preferences, repairs };
}

function getSettingValues({ settings, currentDiscId }: Preferences): Record<string, unknown> {
  return { ...settings, currentDiscId };
}

function planSettings(previous: Preferences, next: Preferences): SqlStatement[] {
  const previousValues = getSettingValues(previous);
  return Object.entries(getSettingValues(next))
    .filter(([name, value]) => !Object.is(value, previousValues[name]))
    .map(([name, value]) =>
      createUpsertStatement(SETTINGS, { name, value: JSON.stringify(value) }),
    );
}

function planTracks(
  previous: readonly ImportedTrack[],
  next: readonly ImportedTrack[],
): SqlStatement[] {
  if (previous.length === next.length && next.every((track, index) => track === previous[index])) {
    return [];
  }
  return [
    ...previous.map(({ id }) => createDeleteStatement(IMPORTED_TRACKS, { id })),
    ...next.map((track, position) =>
      createUpsertStatement(IMPORTED_TRACKS, { ...track, position }),
    ),
  ];
}

export function planPreferencesWrite(stored: StoredPreferences, next: Preferences): WritePlan {
  return {
    statements: [
      ...stored.repairs,
      ...planSettings(stored.preferences, next),
      ...planTracks(stored.preferences.importedTracks, next.importedTracks),
    ],
    markCommitted: () => Object.assign(stored, { preferences: next, repairs: [] }),
  };
}
