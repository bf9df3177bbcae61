import type { DatabaseConnection } from '../services/DatabaseService';

/** The statements that turn one format version into the next. */
export type Migration = readonly string[];

// Strokes have no foreign key to their layer or geometry: a cascade would delete intact strokes
// together with a damaged row. `loadDisc` checks those references.
const CREATE_VERSION_1: Migration = [
  `CREATE TABLE discs (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    turntableColorIndex INTEGER NOT NULL,
    activeLayerId TEXT NOT NULL,
    rotationDeg REAL NOT NULL,
    isAutoOn INTEGER NOT NULL,
    strobeStepCount INTEGER,
    updatedAtMs INTEGER NOT NULL,
    deletedAtMs INTEGER
  ) STRICT`,
  `CREATE TABLE layers (
    discId TEXT NOT NULL REFERENCES discs ON DELETE CASCADE,
    id TEXT NOT NULL,
    position INTEGER NOT NULL,
    isVisible INTEGER NOT NULL,
    hMirror INTEGER NOT NULL,
    vMirror INTEGER NOT NULL,
    central INTEGER NOT NULL,
    radialCount INTEGER NOT NULL,
    offsetDeg REAL NOT NULL,
    PRIMARY KEY (discId, id)
  ) STRICT`,
  `CREATE TABLE geometries (
    discId TEXT NOT NULL REFERENCES discs ON DELETE CASCADE,
    id TEXT NOT NULL,
    points BLOB NOT NULL,
    PRIMARY KEY (discId, id)
  ) STRICT`,
  `CREATE TABLE strokes (
    discId TEXT NOT NULL REFERENCES discs ON DELETE CASCADE,
    id TEXT NOT NULL,
    layerId TEXT NOT NULL,
    position REAL NOT NULL,
    geometryId TEXT NOT NULL,
    isReflected INTEGER NOT NULL,
    scale REAL NOT NULL,
    rotationDeg REAL NOT NULL,
    dx REAL NOT NULL,
    dy REAL NOT NULL,
    brush TEXT NOT NULL,
    colorIndex INTEGER NOT NULL,
    groupId TEXT,
    PRIMARY KEY (discId, id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE thumbnails (
    discId TEXT PRIMARY KEY REFERENCES discs ON DELETE CASCADE,
    discUpdatedAtMs INTEGER NOT NULL,
    dataUri TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE importedTracks (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    relativePath TEXT NOT NULL,
    durationMs REAL NOT NULL,
    followsGear INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE quarantinedRows (
    id INTEGER PRIMARY KEY,
    tableName TEXT NOT NULL,
    content TEXT NOT NULL,
    reason TEXT NOT NULL,
    quarantinedAtMs INTEGER NOT NULL
  ) STRICT`,
];

/** Element n upgrades format version n. Append only: a released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [CREATE_VERSION_1];

/** Runs each missing migration in its own transaction, together with its version number. */
export async function runMigrations(
  connection: DatabaseConnection,
  fileVersion: number,
  migrations: readonly Migration[],
): Promise<void> {
  for (let version = fileVersion; version < migrations.length; version += 1) {
    const sqlTexts = [...migrations[version]!, `PRAGMA user_version = ${version + 1}`];
    await connection.executeBatch(sqlTexts.map((sql) => ({ sql })));
  }
}
