import * as yup from 'yup';

import { genres, roles, seriesStatuses, targetTypes, uploadStates } from '../enums';
import { videoFailures } from '../video-failures';

// These describe replies. They give the types and the OpenAPI document, and tests check every
// reply against them; the server does not, since that costs more than most queries.
const string = () => yup.string().defined();
const number = () => yup.number().defined();
const boolean = () => yup.boolean().defined();
const time = () => yup.string().datetime().defined();
const oneOf = <T extends string>(options: readonly T[]) => yup.string().oneOf(options).defined();
const list = <T>(item: yup.ISchema<T>) => yup.array(item).defined();
const shape = <Shape extends yup.ObjectShape>(fields: Shape) => yup.object(fields).noUnknown();
const page = <T>(item: yup.ISchema<T>) => shape({ items: list(item), nextCursor: yup.string() });

export const health = shape({ status: oneOf(['ok']) });

export const tokens = shape({ accessToken: string(), refreshToken: string() });

export const signIn = tokens.shape({ userId: string(), isNew: boolean(), role: oneOf(roles) });

export const profile = shape({
  userId: string(),
  phone: string(),
  role: oneOf(roles),
  name: string().nullable(),
  username: string().nullable(),
  bio: string().nullable(),
  email: string().nullable(),
  photoUrl: string().nullable(),
  pushEnabled: boolean(),
});

export const deletionSummary = shape({
  series: shape({ draft: number(), submitted: number(), approved: number(), rejected: number() }),
  episodes: number(),
  products: number(),
  favorites: number(),
  episodesWatched: number(),
});

export const product = shape({
  id: string(),
  title: string(),
  imageUrl: string(),
  linkUrl: string(),
  priceText: string().nullable(),
});

export const ownProduct = product.shape({
  creatorId: string(),
  cueCount: number(),
  /** Submitted, approved or rejected series that cue it, which an edit returns to draft. */
  reviewedSeriesCount: number(),
});

export const cue = shape({
  id: string(),
  episodeId: string(),
  productId: string(),
  startSec: number(),
  durationSec: number(),
  product,
});

export const progress = shape({ positionSec: number(), completed: boolean(), updatedAt: time() });

const failure = {
  failureCode: oneOf(videoFailures).nullable(),
  failureReason: string().nullable(),
};

export const episode = shape({
  id: string(),
  seriesId: string(),
  number: number(),
  title: string(),
  /** `uploading` from creation until a file has arrived. Stays `ready` during a replacement. */
  uploadState: oneOf(uploadStates),
  ...failure,
  /** The upload that will replace a ready video. Only its creator sees it. */
  replacement: shape({ uploadState: oneOf(uploadStates), ...failure }).nullable(),
  videoAssetId: string().nullable(),
  playbackUrl: string().nullable(),
  posterUrl: string().nullable(),
  /** The upright picture's size. These and the durations are 0 until the video is ready. */
  width: number(),
  height: number(),
  durationSec: number(),
  durationMs: number(),
  progress: progress.nullable(),
  cues: list(cue),
});

export const seriesCard = shape({
  id: string(),
  name: string(),
  genre: oneOf(genres).nullable(),
  thumbnailUrl: string().nullable(),
  creatorUsername: string().nullable(),
  episodeCount: number(),
});

export const series = seriesCard.shape({
  creatorId: string(),
  status: oneOf(seriesStatuses),
  revision: number(),
  /** Only its creator and reviewers see it. */
  reviewNote: string().nullable(),
  submittedAt: time().nullable(),
  approvedAt: time().nullable(),
  updatedAt: time(),
});

export const seriesDetail = series.shape({
  /** The caller's last favorite write, so that the app can weigh a queued one against it. */
  favorite: boolean(),
  favoriteUpdatedAt: time().nullable(),
  episodes: list(episode),
});

export const catalog = shape({
  rows: list(shape({ genre: oneOf(genres), items: list(seriesCard) })),
});

export const continueCard = shape({ series: seriesCard, episode, watchedAt: time() });

export const favoriteCard = seriesCard.shape({ favoritedAt: time() });

export const notification = shape({
  id: string(),
  title: string(),
  body: string(),
  targetType: oneOf(targetTypes),
  targetId: string().nullable(),
  /** The target, or its episode's series. */
  seriesId: string().nullable(),
  imageUrl: string().nullable(),
  createdAt: time(),
  read: boolean(),
});

const counts = { views: number(), plays: number(), cueClicks: number() };

export const seriesStats = shape({
  seriesId: string(),
  name: string(),
  ...counts,
  episodes: list(shape({ episodeId: string(), number: number(), title: string(), ...counts })),
});

export const dashboard = page(seriesStats).shape({
  /** Over all the caller's series, oldest first, with a row for every day of the period. */
  days: list(shape({ day: string(), ...counts })),
});

export const upload = shape({ uploadUrl: string() });
export const image = shape({ url: string() });

export const seriesCardPage = page(seriesCard);
export const seriesPage = page(series);
export const continuePage = page(continueCard);
export const favoritePage = page(favoriteCard);
export const productPage = page(ownProduct);
export const notificationPage = page(notification).shape({ unreadCount: number() });

export type Tokens = yup.InferType<typeof tokens>;
export type SignIn = yup.InferType<typeof signIn>;
export type Profile = yup.InferType<typeof profile>;
export type DeletionSummary = yup.InferType<typeof deletionSummary>;
export type Product = yup.InferType<typeof product>;
export type OwnProduct = yup.InferType<typeof ownProduct>;
export type Cue = yup.InferType<typeof cue>;
export type Progress = yup.InferType<typeof progress>;
export type Episode = yup.InferType<typeof episode>;
export type SeriesCard = yup.InferType<typeof seriesCard>;
export type Series = yup.InferType<typeof series>;
export type SeriesDetail = yup.InferType<typeof seriesDetail>;
export type Catalog = yup.InferType<typeof catalog>;
export type ContinueCard = yup.InferType<typeof continueCard>;
export type FavoriteCard = yup.InferType<typeof favoriteCard>;
export type InboxItem = yup.InferType<typeof notification>;
export type SeriesStats = yup.InferType<typeof seriesStats>;
export type Dashboard = yup.InferType<typeof dashboard>;

export interface Page<T> {
  items: T[];
  nextCursor?: string | undefined;
}
