import { DAY_MS } from '@clinic-photos/domain';
import { describe, expect, test } from 'vitest';
import { StorageFullError } from '../src';
import { LocalCopies } from '../src/files/local-copies';
import { roomMakingStore } from '../src/storage/device-store';
import { MemoryDisk } from './support';

const MEBIBYTE = 1024 * 1024;
const YEAR_MS = 365 * DAY_MS;

/** Copies on a disk of a given size that stores one byte for each part, with a clock that a test sets. */
class Shelf {
  readonly disk = new MemoryDisk();
  time = Date.parse('2027-01-01');
  clockLeadMs = 0;
  capacity = Infinity;
  copies!: LocalCopies;

  get free() {
    return this.capacity - this.copies.state.getState().usedBytes;
  }

  get names() {
    return [...new Set([...this.disk.cache.keys()].map((name) => name.replace(/\.\d+$/, '')))].sort();
  }

  /** As at a launch, with no network. */
  async start() {
    const { store, cache } = this.disk.ports();
    const ports = {
      store,
      cache: { ...cache, freeBytes: async () => this.free },
      device: { kind: 'phone', label: 'Phone' },
      clock: { now: () => this.time + this.clockLeadMs, after: () => () => undefined },
    };
    this.copies = new LocalCopies(ports, () => this.time);
    void this.copies.tend(new AbortController().signal);
    await this.copies.idle();
    return this;
  }

  async useDaily(days) {
    for (let day = 0; day < days; day++) {
      this.time += DAY_MS;
      await this.start();
    }
  }

  async keep(name, bytes = 1) {
    this.time += 1;
    await this.copies.keep(name, bytes, async () => Uint8Array.of(1));
  }

  async view(name) {
    this.copies.markViewed([name]);
    await this.copies.idle();
  }
}

async function syncedShelf(clockLeadMs = 0) {
  const shelf = await Object.assign(new Shelf(), { clockLeadMs }).start();
  await shelf.copies.expire();
  return shelf;
}

describe.each([0, YEAR_MS, -YEAR_MS])('with a clock %i ms off', (leadMs) => {
  test('copies expire offline, 30 days after their arrival or last viewing', async () => {
    const shelf = await syncedShelf(leadMs);
    await shelf.keep('unseen.preview');
    await shelf.keep('seen.preview');
    await shelf.useDaily(10);
    await shelf.view('seen.preview');
    await shelf.useDaily(20);
    expect(shelf.names).toEqual(['seen.preview', 'unseen.preview']);
    await shelf.useDaily(2);
    expect(shelf.names).toEqual(['seen.preview']);
    await shelf.useDaily(10);
    expect(shelf.names).toEqual([]);
  });

  test('nothing expires early when the clock jumps there offline, and the server puts it right', async () => {
    const shelf = await syncedShelf();
    await shelf.keep('unseen.preview');
    await shelf.keep('seen.preview');
    await shelf.useDaily(25);
    for (const lead of [leadMs, 2 * leadMs]) {
      shelf.clockLeadMs = lead;
      await shelf.useDaily(2);
    }
    await shelf.view('seen.preview');
    await shelf.copies.expire();
    expect(shelf.names).toEqual(['seen.preview', 'unseen.preview']);
    shelf.time += 30 * DAY_MS;
    await shelf.copies.expire();
    expect(shelf.names).toEqual(['seen.preview']);
    shelf.time += DAY_MS;
    await shelf.copies.expire();
    expect(shelf.names).toEqual([]);
  });
});

test('at the budget an original replaces only older originals, and a picture any original or an older picture', async () => {
  const shelf = await syncedShelf();
  await shelf.keep('a.preview', 500 * MEBIBYTE);
  const beforeAll = shelf.time;
  for (const name of ['b', 'c', 'd']) await shelf.keep(`${name}.content`, 500 * MEBIBYTE);
  expect(await shelf.copies.admit(100 * MEBIBYTE, beforeAll, true)).toBe(false);
  expect(await shelf.copies.admit(100 * MEBIBYTE, shelf.time, true)).toBe(true);
  expect(shelf.names).toEqual(['a.preview', 'c.content', 'd.content']);
  expect(await shelf.copies.admit(2000 * MEBIBYTE, 0, false)).toBe(false);
  expect(shelf.names).toEqual(['a.preview']);
  expect(await shelf.copies.admit(2000 * MEBIBYTE, shelf.time, false)).toBe(true);
});

test('when space runs low originals go first, with a warning, and a shot on a full disk makes room', async () => {
  const shelf = await syncedShelf();
  for (const name of ['a.preview', 'b.content', 'c.content']) await shelf.keep(name, 200 * MEBIBYTE);
  const { store } = shelf.disk.ports();
  let shotBytes = 0;
  const commit = (writes) => (shelf.free < shotBytes ? Promise.reject(new StorageFullError()) : store.commit(writes));
  const shoot = (key) =>
    roomMakingStore({ ...store, commit }, shelf.copies).commit([{ key, value: new Uint8Array(MEBIBYTE) }]);

  shelf.capacity = 800 * MEBIBYTE;
  await shoot('first');
  await shelf.copies.idle();
  expect(shelf.names).toEqual(['a.preview', 'c.content']);
  expect(shelf.copies.state.getState().low).toBe(true);
  expect(await shelf.copies.admit(1, 0, false)).toBe(false);

  [shelf.capacity, shotBytes] = [400 * MEBIBYTE, MEBIBYTE];
  await shoot('second');
  expect(shelf.names).toEqual([]);
  shelf.capacity = 0;
  await expect(shoot('third')).rejects.toThrow(StorageFullError);
  expect(['first', 'second', 'third'].map((key) => shelf.disk.store.has(key))).toEqual([true, true, false]);

  shelf.capacity = Infinity;
  await shelf.copies.checkSpace();
  expect(shelf.copies.state.getState().low).toBe(false);
});

test('a refused write outranks a browser that reports room, for a day', async () => {
  const shelf = await syncedShelf();
  for (const name of ['a', 'b', 'c']) await shelf.keep(`${name}.content`, 200 * MEBIBYTE);
  shelf.disk.full = true;
  await shelf.keep('d.content');
  shelf.disk.full = false;
  await shelf.copies.checkSpace();
  expect(shelf.names).toEqual(['c.content']);
  expect([shelf.copies.state.getState().low, await shelf.copies.admit(1, 0, false)]).toEqual([true, false]);
  shelf.time += 2 * DAY_MS;
  await shelf.copies.checkSpace();
  expect([shelf.copies.state.getState().low, await shelf.copies.admit(1, 0, false)]).toEqual([false, true]);
});

test('a download cut short by a crash, and a copy that the system deleted, are not held', async () => {
  const shelf = await syncedShelf();
  await shelf.keep('purged.preview');
  await shelf.keep('kept.preview');
  shelf.disk.cache.delete('purged.preview.0');
  await new Promise((crashed) => {
    const part = async ({ start }) => (start === 0 ? Uint8Array.of(1) : new Promise(() => crashed(null)));
    void shelf.copies.receive('cut.content', 2 * MEBIBYTE, part);
  });
  expect(await shelf.copies.sizeOf('cut.content')).toBe(null);
  await shelf.start();
  expect(shelf.names).toEqual(['kept.preview']);
  expect(shelf.copies.state.getState().usedBytes).toBe(1);
});

test('nothing that arrives after a wipe is kept', async () => {
  const shelf = await syncedShelf();
  await Promise.all([shelf.copies.clear(), shelf.keep('late.thumbnail')]);
  expect(shelf.names).toEqual([]);
});
