import { sql, type Expression, type SqlBool } from 'kysely';
import { Refusal } from '../api/refusal';

interface Place {
  atMs: number;
  id: string;
}

/** The rows of the table `r` that come after a cursor, in the order of their time and id. */
export function beyond(cursor: string | undefined, direction: '<' | '>'): Expression<SqlBool> {
  if (cursor === undefined) return sql.lit(true);
  const [, atMs, id] = /^(-?\d{1,15})\.([\w-]{1,64})$/.exec(cursor) ?? [];
  if (id === undefined) throw new Refusal(400, 'after: must be the "next" of an earlier page');
  return sql`(r.at_ms, r.id) ${sql.raw(direction)} (${Number(atMs)}, ${id})`;
}

/** `rows` holds one more than the page when another follows. */
export function toPage<Row extends Place, Item>(
  rows: Row[],
  size: number,
  toItem: (row: Row) => Item,
): { items: Item[]; next: string | null } {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size).map(toItem), next: last ? `${last.atMs}.${last.id}` : null };
}
