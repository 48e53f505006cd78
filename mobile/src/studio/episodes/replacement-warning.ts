import { cueEndMs, type Episode, type SeriesStatus, toMs } from '@microdrama/contract';

import { t } from '@/i18n';

import { editWarning, paragraphs } from '../questions';

function cueWarning({ cues }: Episode, durationSec: number | null): string | null {
  if (cues.length === 0) return null;
  // The picker's length is a guide at best. The server's measurement decides.
  const count = cues.filter((cue) => durationSec && cueEndMs(cue) > toMs(durationSec)).length;
  return count > 0
    ? t('studio.episode.replaceLosesCues', { count })
    : t('studio.episode.replaceMayLoseCues');
}

/** All that a creator loses when a video of this length takes the place of a ready one. */
export const replacementWarning = (
  status: SeriesStatus,
  episode: Episode,
  durationSec: number | null,
): string =>
  paragraphs(
    t('studio.episode.replaceMessage'),
    cueWarning(episode, durationSec),
    editWarning(status),
  );
