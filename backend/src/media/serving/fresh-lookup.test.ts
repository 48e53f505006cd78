import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { freshLookup } from './fresh-lookup';

function manualLookup() {
  const queries = [];
  const find = freshLookup(
    (ids) => new Promise((resolve, reject) => queries.push({ ids, resolve, reject })),
  );
  return { queries, find };
}

it('answers everyone who asked together with one query', async () => {
  const { queries, find } = manualLookup();
  const answers = Promise.all([find('a'), find('b'), find('a')]);
  await setImmediate();
  expect(queries.map(({ ids }) => ids)).toEqual([['a', 'b']]);
  queries[0].resolve([{ id: 'a' }]);
  expect(await answers).toEqual([{ id: 'a' }, undefined, { id: 'a' }]);
});

it('never answers from a query that began before the question', async () => {
  const { queries, find } = manualLookup();
  const early = find('a');
  await setImmediate();
  const late = find('a');
  queries[0].resolve([{ id: 'a' }]);
  expect(await early).toEqual({ id: 'a' });
  queries[1].resolve([]);
  expect(await late).toBeUndefined();
});

it('fails only those whose query failed', async () => {
  const { queries, find } = manualLookup();
  const early = find('a');
  await setImmediate();
  const late = find('a');
  queries[0].reject(new Error('connection lost'));
  await expect(early).rejects.toThrow('connection lost');
  queries[1].resolve([{ id: 'a' }]);
  expect(await late).toEqual({ id: 'a' });
});
