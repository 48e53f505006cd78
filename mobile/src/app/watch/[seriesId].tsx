import { useLocalSearchParams } from 'expo-router';

import { WatchScreen } from '@/player/watch-screen';

export default function WatchRoute() {
  const { seriesId, episode, preview } = useLocalSearchParams<{
    seriesId: string;
    episode?: string;
    preview?: string;
  }>();
  return <WatchScreen seriesId={seriesId} episodeId={episode} preview={preview === '1'} />;
}
