import { useLocalSearchParams } from 'expo-router';

import { SeriesEditorScreen } from '@/studio/series/series-editor-screen';

export default function SeriesEditorRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <SeriesEditorScreen id={id} />;
}
