import type { Series, SeriesCard } from '@microdrama/contract';
import { sql } from 'drizzle-orm';

import { imageUrl } from '../media/urls';
import type { SeriesRow } from '../studio/edits';
import { series } from '../studio/tables';
import type { Context } from './context';

export const cardColumns = {
  id: series.id,
  name: series.name,
  genre: series.genre,
  thumbnailId: series.thumbnailId,
  episodeCount: series.episodeCount,
  creatorUsername: sql<
    string | null
  >`(select username from profiles where profiles.user_id = series.creator_id)`,
};

export const seriesColumns = {
  ...cardColumns,
  creatorId: series.creatorId,
  status: series.status,
  revision: series.revision,
  reviewNote: series.reviewNote,
  submittedAt: series.submittedAt,
  approvedAt: series.approvedAt,
  createdAt: series.createdAt,
  updatedAt: series.updatedAt,
};

type Selected<Columns> = Pick<SeriesRow & Pick<SeriesCard, 'creatorUsername'>, keyof Columns & Key>;
type Key = keyof SeriesRow | 'creatorUsername';

export const toCard = ({ origin }: Context, row: Selected<typeof cardColumns>): SeriesCard => ({
  id: row.id,
  name: row.name,
  genre: row.genre,
  thumbnailUrl: imageUrl(origin, row.thumbnailId),
  creatorUsername: row.creatorUsername,
  episodeCount: row.episodeCount,
});

export function toSeries(context: Context, row: Selected<typeof seriesColumns>): Series {
  const { userId, role } = context.caller;
  return {
    ...toCard(context, row),
    creatorId: row.creatorId,
    status: row.status,
    revision: row.revision,
    reviewNote: row.creatorId === userId || role === 'reviewer' ? row.reviewNote : null,
    submittedAt: row.submittedAt?.toISOString() ?? null,
    approvedAt: row.approvedAt?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
}
