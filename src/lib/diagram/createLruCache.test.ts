import { createLruCache } from './createLruCache';

test('returns the cached value of a known key', () => {
  const cache = createLruCache<string>(2);
  cache.getOrCreate('key', () => 'first');

  expect(cache.getOrCreate('key', () => 'second')).toBe('first');
});

test('evicts the least recently used value when it exceeds its capacity', () => {
  const onEvict = jest.fn();
  const cache = createLruCache<string>(2, onEvict);

  for (const key of ['a', 'b', 'a', 'c']) cache.getOrCreate(key, () => key);

  expect(onEvict.mock.calls).toEqual([['b']]);
});
