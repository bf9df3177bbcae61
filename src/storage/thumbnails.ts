import type { DiscVersion } from '../model/discSummary';
import type { DatabaseConnection } from '../services/DatabaseService';

/** Resolves to a data URI, or to null if the stored thumbnail is missing or older than `version`. */
export async function loadThumbnail(
  connection: DatabaseConnection,
  version: DiscVersion,
): Promise<string | null> {
  const [row] = await connection.execute(
    `SELECT dataUri FROM thumbnails
     WHERE discId = ? AND discUpdatedAtMs >= ? AND dataUri LIKE 'data:image/%'`,
    [version.id, version.updatedAtMs],
  );
  return row === undefined ? null : String(row.dataUri);
}

/** `version` is the disc that `dataUri` shows. Does nothing if that disc has been purged. */
export function saveThumbnail(
  connection: DatabaseConnection,
  version: DiscVersion,
  dataUri: string,
): Promise<void> {
  const sql = `INSERT OR REPLACE INTO thumbnails (discId, discUpdatedAtMs, dataUri)
    SELECT id, ?, ? FROM discs WHERE id = ?`;
  return connection.executeBatch([{ sql, parameters: [version.updatedAtMs, dataUri, version.id] }]);
}
