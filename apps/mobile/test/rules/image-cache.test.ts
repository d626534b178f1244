import { expect, test, vi } from 'vitest';
import { ImageCache } from '@/hooks/image-cache';

function cacheOf(budgetBytes: number) {
  const alive = new Set<string>();
  let made = 0;
  const cache = new ImageCache(budgetBytes, () => {
    const uri = `picture-${(made += 1)}`;
    alive.add(uri);
    return { uri, release: () => void alive.delete(uri) };
  });
  async function show(key: string, read = async () => new Uint8Array(10)) {
    const controller = new AbortController();
    return { uri: await cache.hold(key, read, controller.signal), hide: () => controller.abort() };
  }
  return { cache, alive, show };
}

test('past its budget it releases the least recently used pictures, but none that is on screen', async () => {
  const { cache, alive, show } = cacheOf(30);
  await show('on screen');
  for (const key of ['a', 'b', 'a', 'c']) (await show(key)).hide();

  expect(['on screen', 'a', 'b', 'c'].filter((key) => cache.has(key))).toEqual(['on screen', 'a', 'c']);
  expect(alive.size).toBe(3);
});

test('two views of one picture share one read', async () => {
  const read = vi.fn(async () => new Uint8Array(10));
  const { show } = cacheOf(30);
  const views = await Promise.all([show('a', read), show('a', read)]);

  expect(views.map(({ uri }) => uri)).toEqual(['picture-1', 'picture-1']);
  expect(read).toHaveBeenCalledTimes(1);
});

test('clearing releases everything, and keeps nothing from a read that was under way', async () => {
  const { cache, alive, show } = cacheOf(30);
  await show('a');
  const late = show('b');
  cache.clear();

  expect((await late).uri).toBeNull();
  expect(alive.size).toBe(0);
});

test('a view reads for itself when the read that it waited for failed', async () => {
  const { show } = cacheOf(30);
  const failing = show('a', () => Promise.reject(new Error('offline')));
  const waiting = show('a');

  await expect(failing).rejects.toThrow('offline');
  expect((await waiting).uri).toBe('picture-1');
});
