import { type SQL, sql } from 'drizzle-orm';

import type { Caller } from '../platform/http/caller';
import type { Settings } from '../platform/settings';
import { series } from '../studio/tables';

type Mode = Pick<Settings, 'tryOut'>;

const served = ({ tryOut }: Mode): SQL => (tryOut ? sql`true` : sql`not ${series.sample}`);

/** The series that anyone may watch. */
export const inCatalog = (settings: Mode): SQL =>
  sql`(${series.status} = 'approved' and ${served(settings)})`;

/** The catalog, the caller's own series and, for a reviewer, all that is not a draft. */
export function visibleTo(settings: Mode, caller: Pick<Caller, 'userId' | 'role'>): SQL {
  const shown =
    caller.role === 'reviewer'
      ? sql`(${series.status} <> 'draft' and ${served(settings)})`
      : inCatalog(settings);
  return sql`(${shown} or ${series.creatorId} = ${caller.userId})`;
}
