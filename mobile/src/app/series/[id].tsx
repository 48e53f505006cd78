import { useLocalSearchParams } from 'expo-router';

import { SeriesScreen } from '@/catalog/series-screen';

export default function SeriesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SeriesScreen key={id} id={id} />;
}
