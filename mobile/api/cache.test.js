import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryCache, queryClient, restoreQueryCache } from './cache';

jest.useFakeTimers();

const HOME = [
  ['/products', { featured: true }],
  ['/categories', {}],
  ['/orders', {}, 'paged'],
];

/** Reads each of `keys` in turn, lets the cache be saved, and ends the app. */
async function browse(keys) {
  const stop = persistQueryCache();
  for (const key of keys) {
    queryClient.setQueryData(key, { items: [] });
    jest.advanceTimersByTime(1);
  }
  await jest.advanceTimersByTimeAsync(5_000);
  stop();
  queryClient.clear();
}

const isKept = (key) => queryClient.getQueryData(key) !== undefined;

test('no number of searches and products pushes out Home, or the newest of them', async () => {
  const later = Array.from({ length: 150 }, (_, n) => [
    ['/products', { q: `word ${n}` }, 'paged'],
    [`/products/id-${n}`, {}],
  ]).flat();
  await browse([...HOME, ...later]);
  await restoreQueryCache();
  expect([...HOME, ...later.slice(-60)].filter((key) => !isKept(key))).toEqual([]);
  expect(isKept(later[0])).toBe(false);
});

test('what another version saved is dropped', async () => {
  await browse(HOME);
  const saved = JSON.parse(await AsyncStorage.getItem('answers'));
  await AsyncStorage.setItem('answers', JSON.stringify({ ...saved, buster: '' }));
  await restoreQueryCache();
  expect(HOME.filter(isKept)).toEqual([]);
});
