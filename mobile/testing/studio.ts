import type { OwnProduct, SeriesDetail } from '@microdrama/contract';

import { api } from './api';
import { aProduct, aSeries, USER_ID } from './replies';

/** A series as lists give it. */
export const listed = ({ episodes, favorite, favoriteUpdatedAt, ...series }: SeriesDetail) =>
  series;

export const anOwnProduct = (fields: Partial<OwnProduct> = {}): OwnProduct => ({
  ...aProduct(),
  creatorId: USER_ID,
  cueCount: 0,
  reviewedSeriesCount: 0,
  ...fields,
});

/** A draft that the server holds. Changing the result changes what it answers. */
export function heldSeries(fields: Parameters<typeof aSeries>[0] = {}) {
  const series = aSeries({ status: 'draft', episodes: [{}], ...fields });
  api.on('getSeries', () => series);
  api.on('listOwnSeries', () => ({ items: [listed(series)] }));
  return series;
}
