import { idField, limits, type Page, Refusal } from '@microdrama/contract';
import { asc, desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

interface Place {
  at: Date;
  id: string;
}

const cursorId = idField().required();

function readCursor(cursor: string): Place {
  const [, ms, id] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  if (!id || !cursorId.isValidSync(id)) throw new Refusal('invalid', { field: 'cursor' });
  return { at: new Date(Number(ms)), id };
}

/** The clauses for one page of a list ordered by a time, then an id. Give its rows to `pageOf`. */
export function keyset(
  order: 'newest' | 'oldest',
  columns: { at: PgColumn; id: PgColumn },
  cursor: string | undefined,
): { where: SQL | undefined; orderBy: SQL[]; limit: number } {
  const [direction, beyond] = order === 'newest' ? [desc, sql`<`] : [asc, sql`>`];
  const last = cursor ? readCursor(cursor) : undefined;
  return {
    where:
      last &&
      sql`(${columns.at}, ${columns.id}) ${beyond} (${last.at.toISOString()}::timestamptz, ${last.id}::uuid)`,
    orderBy: [direction(columns.at), direction(columns.id)],
    // The extra row shows that there is another page.
    limit: limits.pageItems + 1,
  };
}

export function pageOf<Row>(
  rows: Row[],
  placeOf: (row: Row) => { at: Date | null; id: string },
): Page<Row> {
  const items = rows.slice(0, limits.pageItems);
  const last = items.at(-1);
  if (last === undefined || rows.length === items.length) return { items };
  const { at, id } = placeOf(last);
  return { items, nextCursor: `${at?.getTime() ?? 0}_${id}` };
}
