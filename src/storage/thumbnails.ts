import type { DatabaseConnection } from '../services/DatabaseService';
import type { DiscRow } from './tables';

/** Resolves to a data URI, or to null if the disc has changed since its thumbnail was stored. */
export async function loadThumbnail(
  connection: DatabaseConnection,
  discId: string,
): Promise<string | null> {
  const [row] = await connection.execute(
    `SELECT dataUri FROM thumbnails JOIN discs ON discs.id = discId
     WHERE discId = ? AND discUpdatedAtMs = updatedAtMs AND dataUri LIKE 'data:image/%'`,
    [discId],
  );
  return row === undefined ? null : String(row.dataUri);
}

/** `version` is the disc that `dataUri` shows. Does nothing if that disc has been purged. */
export function saveThumbnail(
  connection: DatabaseConnection,
  version: Pick<DiscRow, 'id' | 'updatedAtMs'>,
  dataUri: string,
): Promise<void> {
  const sql = `INSERT OR REPLACE INTO thumbnails (discId, discUpdatedAtMs, dataUri)
    SELECT id, ?, ? FROM discs WHERE id = ?`;
  return connection.executeBatch([{ sql, parameters: [version.updatedAtMs, dataUri, version.id] }]);
}
