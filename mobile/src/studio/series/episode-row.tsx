import type { Episode } from '@microdrama/contract';
import { router } from 'expo-router';

import { AppText } from '@/components/app-text';
import { Artwork } from '@/components/artwork';
import { clockTime } from '@/components/clock-time';
import { ListRow } from '@/components/list-row';
import { ProgressStrip } from '@/components/progress-strip';
import { t } from '@/i18n';

import { useVideoStatus } from '../uploads/video-status';

export function EpisodeRow({ episode }: { episode: Episode }) {
  const { id, seriesId, number, posterUrl, durationSec, cues } = episode;
  const { text, tone, share } = useVideoStatus(episode);
  const title = t('studio.episode.heading', { number, title: episode.title });
  const facts = [clockTime(durationSec), t('studio.cueCount', { count: cues.length })];
  return (
    <ListRow
      title={title}
      subtitle={episode.uploadState === 'ready' ? facts.join(' · ') : undefined}
      label={`${title}, ${text}`}
      leading={<Artwork uri={posterUrl} name={episode.title} width={40} />}
      onPress={() => router.push({ pathname: '/studio/episode', params: { seriesId, id } })}
    >
      <AppText variant="detail" tone={tone}>
        {text}
      </AppText>
      {share !== undefined && <ProgressStrip share={share} />}
    </ListRow>
  );
}
