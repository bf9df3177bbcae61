import * as v from 'valibot';

import type { SqlRow, SqlStatement, SqlValue } from '../services/DatabaseService';
import { isBlob } from './points';
import type { Table } from './tables';

const QUARANTINE_SQL =
  'INSERT INTO quarantinedRows (tableName, content, reason, quarantinedAtMs) VALUES (?, ?, ?, ?)';

function getParameters(columns: readonly string[], row: SqlRow): SqlValue[] {
  return columns.map((column) => {
    const value = row[column];
    return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
  });
}

/** JSON.stringify would write an ArrayBuffer as `{}`. */
function replaceBlob(_key: string, value: unknown): unknown {
  return isBlob(value) ? Array.from(new Uint8Array(value)) : value;
}

export function createQuarantineStatement(
  table: Table<unknown>,
  row: SqlRow,
  reason: string,
): SqlStatement {
  return {
    sql: QUARANTINE_SQL,
    parameters: [table.name, JSON.stringify(row, replaceBlob), reason, Date.now()],
  };
}

export function hasQuarantineStatement(statements: readonly SqlStatement[]): boolean {
  return statements.some(({ sql }) => sql === QUARANTINE_SQL);
}

/** An invalid `row` is quarantined instead, so that it cannot block the rest of a save. */
export function createUpsertStatement(table: Table<unknown>, row: SqlRow): SqlStatement {
  const result = v.safeParse(table.schema, row);
  return result.success
    ? { sql: table.upsertSql, parameters: getParameters(table.columns, row) }
    : createQuarantineStatement(table, row, v.summarize(result.issues));
}

export function createDeleteStatement(table: Table<unknown>, key: SqlRow): SqlStatement {
  return { sql: table.deleteSql, parameters: getParameters(table.keyColumns, key) };
}

/** Returns the statements that move a stored row into quarantine. */
export function createRemovalStatements(
  table: Table<unknown>,
  row: SqlRow,
  reason: string,
): SqlStatement[] {
  return [createQuarantineStatement(table, row, reason), createDeleteStatement(table, row)];
}

/** Returns null for an invalid `row`, and appends the statements that quarantine it to `repairs`. */
export function parseRow<Row>(table: Table<Row>, row: SqlRow, repairs: SqlStatement[]): Row | null {
  const result = v.safeParse(table.schema, row);
  if (result.success) return result.output;
  repairs.push(...createRemovalStatements(table, row, v.summarize(result.issues)));
  return null;
}
