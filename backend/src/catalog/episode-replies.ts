import {
  type Cue,
  type Episode,
  type Product,
  type Progress,
  videoFailureMessages,
} from '@microdrama/contract';
import { type Placeholder, type SQL, sql } from 'drizzle-orm';

import { imageUrl, videoUrls } from '../media/urls';
import type { EpisodeRow, SeriesRow } from '../studio/edits';
import type { cues, products } from '../studio/tables';
import type { Context } from './context';

type ProductFields = Omit<typeof products.$inferSelect, 'creatorId' | 'createdAt'>;
type CueFields = Omit<typeof cues.$inferSelect, 'productId'> & { product: ProductFields };

export interface EpisodeFields extends Omit<EpisodeRow, 'createdAt'> {
  progress: Progress | null;
  cues: CueFields[] | null;
}

/**
 * The `episodes` row in scope, with its cues and the user's progress. Read in the statement that
 * checks the series' status, it can never hold an edit that a reviewer has not seen.
 */
export const episodeJson = (
  userId: string | Placeholder,
): SQL<EpisodeFields> => sql`json_build_object(
  'id', episodes.id, 'seriesId', episodes.series_id, 'number', episodes.number,
  'title', episodes.title, 'videoAssetId', episodes.video_asset_id,
  'durationMs', episodes.duration_ms, 'width', episodes.width, 'height', episodes.height,
  'uploadState', episodes.upload_state, 'failureCode', episodes.failure_code,
  'progress', (
    select json_build_object(
      'positionSec', position_sec, 'completed', completed, 'updatedAt', progress.updated_at)
    from progress where progress.user_id = ${userId} and progress.episode_id = episodes.id),
  'cues', (
    select json_agg(json_build_object(
      'id', cues.id, 'episodeId', cues.episode_id, 'startMs', start_ms, 'endMs', end_ms,
      'product', (
        select json_build_object(
          'id', products.id, 'title', products.title, 'imageId', image_id,
          'linkUrl', link_url, 'priceText', price_text)
        from products where products.id = cues.product_id)
    ) order by start_ms)
    from cues where cues.episode_id = episodes.id))`;

export const toProduct = ({ origin }: Context, row: ProductFields): Product => ({
  id: row.id,
  title: row.title,
  imageUrl: imageUrl(origin, row.imageId),
  linkUrl: row.linkUrl,
  priceText: row.priceText,
});

export const cueWindow = ({ startMs, endMs }: { startMs: number; endMs: number }) => ({
  startSec: startMs / 1000,
  durationSec: (endMs - startMs) / 1000,
});

export const toCue = (context: Context, row: CueFields): Cue => ({
  id: row.id,
  episodeId: row.episodeId,
  productId: row.product.id,
  ...cueWindow(row),
  product: toProduct(context, row.product),
});

/** An episode with a video is ready, whatever became of a later upload. */
export const shownUploadState = (row: Pick<EpisodeRow, 'videoAssetId' | 'uploadState'>) =>
  row.videoAssetId ? 'ready' : row.uploadState;

function uploadFields(row: EpisodeFields, isCreator: boolean) {
  const failureCode = row.uploadState === 'failed' ? row.failureCode : null;
  const newest = {
    uploadState: row.uploadState,
    failureCode,
    failureReason: failureCode && videoFailureMessages[failureCode],
  };
  if (!row.videoAssetId) return { ...newest, replacement: null };
  return {
    uploadState: shownUploadState(row),
    failureCode: null,
    failureReason: null,
    replacement: isCreator && row.uploadState !== 'ready' ? newest : null,
  };
}

export function toEpisode(
  context: Context,
  { status, creatorId }: Pick<SeriesRow, 'status' | 'creatorId'>,
  row: EpisodeFields,
): Episode {
  const signer = { origin: context.origin, secret: context.secrets.media };
  return {
    id: row.id,
    seriesId: row.seriesId,
    number: row.number,
    title: row.title,
    ...uploadFields(row, creatorId === context.caller.userId),
    videoAssetId: row.videoAssetId,
    ...(row.videoAssetId
      ? videoUrls(signer, row.videoAssetId, status === 'approved')
      : { playbackUrl: null, posterUrl: null }),
    width: row.width,
    height: row.height,
    durationSec: row.durationMs && Math.max(1, Math.round(row.durationMs / 1000)),
    durationMs: row.durationMs,
    progress: row.progress && {
      ...row.progress,
      updatedAt: new Date(row.progress.updatedAt).toISOString(),
    },
    cues: (row.cues ?? []).map((cue) => toCue(context, cue)),
  };
}
