import { t } from './i18n';

test('a count chooses its plural', () => {
  expect([0, 1, 2].map((count) => t('common.episodeCount', { count }))).toEqual([
    '0 episodes',
    '1 episode',
    '2 episodes',
  ]);
});

test('a user’s text stays text, even when it looks like a placeholder', () => {
  const name = '%{episodes} {{name}} $& _#$#_';
  expect(t('catalog.cardLabel', { name, episodes: '3' })).toBe(`${name}, 3`);
});
