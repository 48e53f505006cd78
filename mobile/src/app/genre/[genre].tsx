import { genres } from '@microdrama/contract';
import { useLocalSearchParams } from 'expo-router';

import { GenreScreen } from '@/catalog/genre-screen';
import { MissingScreen } from '@/components/fallback-screens';

export default function GenreRoute() {
  const params = useLocalSearchParams<{ genre: string }>();
  const genre = genres.find((known) => known.toLowerCase() === params.genre.toLowerCase());
  return genre ? <GenreScreen genre={genre} /> : <MissingScreen />;
}
