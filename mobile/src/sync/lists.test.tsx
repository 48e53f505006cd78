import { act, renderHook } from '@testing-library/react-native';

import { QueryProvider } from '@/api/query-client';

import { api } from '../../testing/api';
import { pass } from '../../testing/app';
import { phone, setOnline } from '../../testing/phone';
import { aSeries } from '../../testing/replies';
import { signIn } from '../../testing/session';
import { useContinueWatching, useFavorites } from './lists';
import { useSeries } from './series';
import { checkpointProgress, saveProgress, setFavorite } from './writes';

const series = aSeries();
const [first] = series.episodes;

async function watch(useData) {
  await signIn();
  api.on('getSeries', series);
  const onRender = jest.fn();
  const { result } = renderHook(() => (onRender(), useData()), { wrapper: QueryProvider });
  await pass(100);
  return { result, onRender };
}

const useScreens = () => ({ detail: useSeries(series.id).data, row: useContinueWatching().data });

test('new progress shows at once while offline, and other episodes keep their identity', async () => {
  const { result } = await watch(useScreens);
  const untouched = result.current.detail.episodes[1];
  act(() => setOnline(false));
  await act(() => saveProgress(first, 40));
  expect(result.current.detail.episodes[0].progress.positionSec).toBe(40);
  expect(result.current.detail.episodes[1]).toBe(untouched);
  expect(result.current.row).toMatchObject([{ episode: { progress: { positionSec: 40 } } }]);
});

test('checkpoints render nothing', async () => {
  const { onRender } = await watch(useScreens);
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();
  for (const position of [1, 2, 3]) {
    checkpointProgress(first, position);
    await pass(1000);
  }
  expect(onRender).not.toHaveBeenCalled();
});

test('a favorite made offline shows in a list that was never fetched', async () => {
  phone.online = false;
  const { result } = await watch(() => useFavorites().data);
  await act(() => setFavorite(series, true));
  expect(result.current).toMatchObject([{ id: series.id, name: series.name }]);
});
