import { randomUUID } from 'node:crypto';

import type { Cue, Episode, InboxItem, Product, Profile, SeriesDetail } from '@microdrama/contract';

export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const PHONE = '+919876543210';

const LONG_AGO = '2026-01-01T00:00:00.000Z';
const mediaUrl = (name: string) => `https://api.example.com/media/${name}`;

export const aProfile = (fields: Partial<Profile> = {}): Profile => ({
  userId: USER_ID,
  phone: PHONE,
  role: 'user',
  name: null,
  username: null,
  bio: null,
  email: null,
  photoUrl: null,
  pushEnabled: true,
  ...fields,
});

export const aProduct = (fields: Partial<Product> = {}): Product => ({
  id: randomUUID(),
  title: 'Silk scarf',
  imageUrl: mediaUrl('scarf'),
  linkUrl: 'https://shop.example.com/scarf',
  priceText: '₹499',
  ...fields,
});

export function aCue({ product = aProduct(), ...fields }: Partial<Cue> = {}): Cue {
  const ids = { id: randomUUID(), episodeId: randomUUID(), productId: product.id };
  return { ...ids, startSec: 12, durationSec: 5, product, ...fields };
}

/** Ready, and a minute long. */
export function anEpisode({ number = 1, id = randomUUID(), ...fields }: Partial<Episode> = {}) {
  return {
    id,
    seriesId: randomUUID(),
    number,
    title: `Episode title ${number}`,
    uploadState: 'ready',
    failureCode: null,
    failureReason: null,
    replacement: null,
    videoAssetId: `asset-${id}`,
    playbackUrl: mediaUrl(`${id}/master.m3u8`),
    posterUrl: mediaUrl(`${id}/poster.jpg`),
    width: 720,
    height: 1280,
    durationSec: 60,
    durationMs: 60_000,
    progress: null,
    ...fields,
    cues: (fields.cues ?? []).map((cue) => ({ ...cue, episodeId: id })),
  } satisfies Episode;
}

/** Approved, with three episodes unless they are given, each by the fields that differ. */
export function aSeries({
  id = randomUUID(),
  episodes = [{}, {}, {}],
  ...fields
}: Partial<Omit<SeriesDetail, 'episodes'>> & { episodes?: Partial<Episode>[] } = {}): SeriesDetail {
  return {
    id,
    name: 'Monsoon Letters',
    genre: 'Drama',
    thumbnailUrl: mediaUrl(id),
    creatorUsername: 'studio_one',
    episodeCount: episodes.length,
    creatorId: randomUUID(),
    status: 'approved',
    revision: 1,
    reviewNote: null,
    submittedAt: LONG_AGO,
    approvedAt: LONG_AGO,
    updatedAt: LONG_AGO,
    favorite: false,
    favoriteUpdatedAt: null,
    episodes: episodes.map((episode, index) =>
      anEpisode({ number: index + 1, ...episode, seriesId: id }),
    ),
    ...fields,
  };
}

export { cardOf } from '@/sync/overlay';

export const anInboxItem = (fields: Partial<InboxItem> = {}): InboxItem => ({
  id: randomUUID(),
  title: 'New this week',
  body: 'Three series have arrived.',
  targetType: 'none',
  targetId: null,
  seriesId: null,
  imageUrl: null,
  createdAt: LONG_AGO,
  read: false,
  ...fields,
});
