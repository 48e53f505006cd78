import { COMPLETED_SHARE, limits, type ProgressWrite, toMs } from '@microdrama/contract';

import type { Claims } from '../platform/http/caller';
import type { Services } from '../platform/services';
import { clampedTime, COUNTS_FOR_SERIES, groupedWrites, latestOfEach } from './grouped-writes';

// Rows are written in key order, so that two groups cannot deadlock.
const steps = `
  target as (
    select item.*, episode.* from item left join lateral (
      select series_id, duration_ms, video_asset_id from episodes
      where id = item.episode_id for key share skip locked
    ) episode on true
  ), held_back as (
    select n from target
    where series_id is null and (select true from episodes where id = target.episode_id)
  ), saved as (
    insert into progress (user_id, episode_id, series_id, position_sec, completed, updated_at)
    select distinct on (user_id, episode_id)
      user_id, episode_id, series_id, least(position_ms, duration_ms) / 1000::float8,
      position_ms >= ceil(duration_ms * ${COMPLETED_SHARE}::float8), updated_at
    from target as item
    where video_asset_id::text = coalesce(watched_asset, video_asset_id::text)
      and (select ${COUNTS_FOR_SERIES} from series where id = item.series_id)
    order by user_id, episode_id, updated_at desc, n
    on conflict (user_id, episode_id) do update
    set position_sec = excluded.position_sec, completed = excluded.completed,
      updated_at = excluded.updated_at
    where excluded.updated_at > progress.updated_at
  )`;

export function progressWriter(services: Services) {
  const write = groupedWrites(services, {
    name: 'save_progress',
    columns: 'episode_id uuid, position_ms int, updated_at timestamptz, watched_asset text',
    steps,
  });
  return (caller: Claims, items: ProgressWrite[]) =>
    write(
      caller,
      latestOfEach(items, (item) => `${item.episodeId} ${item.videoAssetId}`).map((item) => ({
        episode_id: item.episodeId,
        // The statement cuts it to the episode's length; this only keeps it within an integer.
        position_ms: toMs(Math.min(item.positionSec, 2 * limits.videoSec)),
        updated_at: clampedTime(item.updatedAt),
        watched_asset: item.videoAssetId,
      })),
    );
}
