import * as yup from 'yup';

import { dashboardPeriods, eventTypes, genres } from '../enums';
import { limits } from '../limits';
import { linkProblem } from '../rules/link';
import { parsePhone } from '../rules/phone';
import { compactDigits, tidyLine, tidyText } from '../rules/text';
import {
  batch,
  choice,
  flag,
  id,
  imageUrl,
  maxCharacters,
  name,
  note,
  number,
  optionalText,
  record,
  text,
  tidyToken,
  time,
} from './fields';

const phone = () => text((typed) => parsePhone(typed) ?? '').required('invalid_phone');

export const otpInput = record({ phone: phone() });

export const verifyInput = record({
  phone: phone(),
  code: text(compactDigits)
    .matches(new RegExp(`^\\d{${limits.codeLength}}$`), 'invalid_code')
    .required('invalid_code'),
});

export const refreshInput = record({ refreshToken: text().required('required') });

/** A field that is left out stays as it is; a blank or null one is cleared. */
export const profileInput = record({
  name: optionalText(tidyLine).test(maxCharacters(limits.nameLength, 'name_length')),
  username: optionalText((typed) => tidyToken(typed).toLowerCase()).matches(
    new RegExp(`^[a-z0-9_]{${limits.usernameMinLength},${limits.usernameLength}}$`),
    'invalid_username',
  ),
  bio: optionalText(tidyText).test(maxCharacters(limits.bioLength, 'bio_length')),
  email: optionalText(tidyToken)
    .max(limits.emailLength, 'invalid_email')
    .email('invalid_email')
    // yup accepts a host with no dot, which no mail reaches.
    .matches(/\.[^.@]{2,}$/, 'invalid_email'),
  photoUrl: imageUrl().nullable(),
  pushEnabled: flag(),
});

const seriesArt = { genre: choice(genres).nullable(), thumbnailUrl: imageUrl().nullable() };

export const seriesInput = record({ name: name().required('name_length'), ...seriesArt });

export const seriesChange = record({ name: name(), ...seriesArt });

const episodeNumber = () =>
  number()
    .typeError('invalid_episode_number')
    .integer('invalid_episode_number')
    .min(1, 'invalid_episode_number')
    .max(limits.episodeNumber, 'invalid_episode_number');

export const episodeInput = record({
  number: episodeNumber().required('invalid_episode_number'),
  title: name().required('name_length'),
});

export const episodeChange = record({ number: episodeNumber(), title: name() });

/** Its rules are `videoFileProblem`. */
export const uploadInput = record({
  size: number().integer('invalid').min(0, 'invalid').required('required'),
  fileName: text().max(limits.fileNameLength, 'too_long').required('required'),
  durationSec: number().min(0, 'invalid').nullable(),
});

const link = () =>
  text((typed) => tidyToken(typed).replace(/^https:/i, 'https:')).test('link', (value, context) => {
    const problem = value === undefined ? null : linkProblem(value);
    return problem ? context.createError({ message: problem }) : true;
  });

const priceText = () =>
  optionalText(tidyLine).test(maxCharacters(limits.priceTextLength, 'price_length'));

export const productInput = record({
  title: name().required('name_length'),
  imageUrl: imageUrl().required('required'),
  linkUrl: link().required('https_required'),
  priceText: priceText(),
});

export const productChange = record({
  title: name(),
  imageUrl: imageUrl(),
  linkUrl: link(),
  priceText: priceText(),
});

const cueStart = () => number().min(0, 'cue_start').max(limits.videoSec, 'cue_past_end');

const cueDuration = () =>
  number()
    .typeError('cue_duration')
    .min(0.001, 'cue_duration')
    .max(limits.videoSec, 'cue_past_end');

/** Its fit in an episode is `cueProblem`. */
export const cueInput = record({
  productId: id().required('required'),
  startSec: cueStart().required('required'),
  durationSec: cueDuration().required('cue_duration'),
});

export const cueChange = record({
  productId: id(),
  startSec: cueStart(),
  durationSec: cueDuration(),
});

const progressWrite = record({
  episodeId: id().required('required'),
  positionSec: number().min(0, 'invalid').required('required'),
  updatedAt: time().required('required'),
  videoAssetId: text().max(64, 'invalid').nullable(),
});

const favoriteWrite = record({
  seriesId: id().required('required'),
  favorite: flag().required('required'),
  updatedAt: time().required('required'),
});

const eventWrite = record({
  id: id().required('required'),
  type: choice(eventTypes).required('required'),
  seriesId: id().required('required'),
  episodeId: id().nullable(),
  cueId: id().nullable(),
  at: time().required('required'),
});

export const progressBatch = record({ items: batch(progressWrite) });
export const favoriteBatch = record({ items: batch(favoriteWrite) });
export const eventBatch = record({ items: batch(eventWrite) });
export const readBatch = record({ ids: batch(id().required('required')) });

const revision = () =>
  number()
    .integer('invalid')
    .min(0, 'invalid')
    .max(2 ** 31 - 1, 'invalid')
    .required('required');

export const approvalInput = record({ revision: revision() });
export const rejectionInput = record({ revision: revision(), note: note() });
export const announcementInput = record({ title: name().required('name_length'), body: note() });

const cursor = () => text().max(200, 'invalid');

export const pageQuery = record({ cursor: cursor() });

export const dashboardQuery = record({
  // A query string holds only text, so this one number is coerced.
  days: yup.number().typeError('invalid').oneOf(dashboardPeriods, 'invalid').default(7),
  cursor: cursor(),
});

export type ProfileInput = yup.InferType<typeof profileInput>;
export type SeriesInput = yup.InferType<typeof seriesInput>;
export type EpisodeInput = yup.InferType<typeof episodeInput>;
export type ProductInput = yup.InferType<typeof productInput>;
export type CueInput = yup.InferType<typeof cueInput>;
export type ProgressWrite = yup.InferType<typeof progressWrite>;
export type FavoriteWrite = yup.InferType<typeof favoriteWrite>;
export type EventWrite = yup.InferType<typeof eventWrite>;
