import { and, eq, inArray, notExists, type SQL, sql } from 'drizzle-orm';

import { profiles } from '../account/tables';
import { accounts } from '../auth/tables';
import type { Db } from '../platform/database/database';
import type { Services } from '../platform/services';
import { episodes, products, series } from '../studio/tables';
import { images } from './image-tables';
import { imageKey, uploadKey, videoKey } from './keys';
import { purgeFiles } from './purge';
import { uploads, videoAssets } from './tables';

// Each of these deletes up to a batch of rows, queues the removal of their files in the same
// transaction, and gives the count. Files never go first, so no row is left without them.

export const DISCARD_BATCH = 200;

async function discard(
  services: Services,
  tx: Db,
  table: typeof images | typeof uploads | typeof videoAssets,
  keyOf: (folder: string, id: string) => string,
  condition: SQL | undefined,
): Promise<number> {
  const rows = await tx
    .select({ id: table.id, folder: accounts.mediaFolder })
    .from(table)
    .innerJoin(accounts, eq(accounts.userId, table.ownerId))
    .where(condition)
    .limit(DISCARD_BATCH)
    .for('update', { of: table });
  if (rows.length === 0) return 0;

  // The condition is asked again, since a row may have come into use while we waited for its lock.
  const locked = rows.map(({ id }) => id);
  const deleted = await tx
    .delete(table)
    .where(and(inArray(table.id, locked), condition))
    .returning({ id: table.id });
  const gone = new Set(deleted.map(({ id }) => id));
  const keys = rows.flatMap(({ id, folder }) => (gone.has(id) ? [keyOf(folder, id)] : []));
  await purgeFiles(services, tx, keys);
  return keys.length;
}

export const discardUploads = (services: Services, tx: Db, condition: SQL | undefined) =>
  discard(services, tx, uploads, uploadKey, condition);

/** Leaves any video that an episode plays. Discarding one that is being made stops its transcode. */
export function discardUnusedVideos(services: Services, tx: Db, condition: SQL) {
  const playedBy = tx
    .select({ one: sql`1` })
    .from(episodes)
    .where(and(eq(episodes.id, videoAssets.episodeId), eq(episodes.videoAssetId, videoAssets.id)));
  return discard(services, tx, videoAssets, videoKey, and(condition, notExists(playedBy)));
}

/** Leaves any image that is a thumbnail, a product's image or a profile's photo. */
export function discardUnusedImages(services: Services, tx: Db, condition: SQL) {
  const unused = [series.thumbnailId, products.imageId, profiles.photoId].map(
    (use) => sql`not exists (select from ${use.table} where ${use} = ${images.id})`,
  );
  return discard(services, tx, images, imageKey, and(condition, ...unused));
}
