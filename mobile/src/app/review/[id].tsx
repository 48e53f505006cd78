import { useLocalSearchParams } from 'expo-router';

import { ReviewSeriesScreen } from '@/review/review-series-screen';

export default function ReviewSeriesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewSeriesScreen id={id} />;
}
