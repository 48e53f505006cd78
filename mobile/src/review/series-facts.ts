import type { Series } from '@microdrama/contract';

import { t } from '@/i18n';

export const seriesFacts = ({ creatorUsername, genre, episodeCount }: Series): string =>
  [
    creatorUsername ? t('common.handle', { username: creatorUsername }) : t('common.creator'),
    genre && t(`common.genres.${genre}`),
    t('common.episodeCount', { count: episodeCount }),
  ]
    .filter(Boolean)
    .join(' · ');
