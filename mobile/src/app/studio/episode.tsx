import { useLocalSearchParams } from 'expo-router';

import { EpisodeEditorScreen } from '@/studio/episodes/episode-editor-screen';

export default function EpisodeEditorRoute() {
  const { seriesId, id } = useLocalSearchParams<{ seriesId: string; id?: string }>();
  return <EpisodeEditorScreen seriesId={seriesId} id={id} />;
}
