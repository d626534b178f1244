import type { Bytes, HttpRequest, Ports } from '@clinic-photos/sync';

/** Cases return plain data and hold no assertions, so that the same ones run under Jest and inside Chromium. */
interface ContractCase {
  name: string;
  run(ports: Ports, serverUrl: string): Promise<unknown>;
  /** Runs on the same device after the app has restarted, and then gives the result. */
  afterRestart?(ports: Ports): Promise<unknown>;
  expected: unknown;
}

const bytes = (text: string) => new TextEncoder().encode(text);
const text = (value: Bytes | null) => value && new TextDecoder().decode(value);
const fromHex = (hex: string) => Uint8Array.from(hex.match(/../g)!, (pair) => parseInt(pair, 16));
const put = (key: string, value: string) => ({ key, value: bytes(value) });
const read = async ({ store }: Ports, ...keys: string[]) => (await store.getMany(keys)).map(text);
const outcome = (attempt: Promise<unknown>) => attempt.then(() => 'done').catch(() => 'refused');
const get = (): HttpRequest => ({ method: 'GET', headers: {}, signal: new AbortController().signal });

const KEY = new Uint8Array(32).fill(7);
/** "wound" under KEY and the name "photo/é", as OpenSSL seals it. */
const SEALED_ELSEWHERE = '010101010101010101010101018efcd9f47f33a0aa73263885643076a09891aec8';

export const PORTS_CONTRACT: ContractCase[] = [
  {
    name: 'the store answers in the order asked, with null for what it lacks',
    async run(ports) {
      await ports.store.commit([put('a', 'one'), put('b', 'two'), put('empty', '')]);
      return [await read(ports, 'b', 'missing', 'a', 'b', 'empty'), await read(ports)];
    },
    expected: [['two', null, 'one', 'two', ''], []],
  },
  {
    name: 'the store applies writes and deletes in order',
    async run(ports) {
      await ports.store.commit([put('a', 'old'), put('b', 'old')]);
      await ports.store.commit([
        put('a', 'first'),
        put('a', 'last'),
        { key: 'b', value: null },
        { key: 'c', value: null },
      ]);
      await ports.store.commit([]);
      return read(ports, 'a', 'b', 'c');
    },
    expected: ['last', null, null],
  },
  {
    name: 'the store lists keys by exact prefix, in ascending order',
    async run({ store }) {
      await store.commit(['a_/~', 'a_/10', 'a_/9', 'A_/1', 'ab/1', 'a_0'].map((key) => put(key, '')));
      return [await store.keys('a_/'), (await store.keys('')).length];
    },
    expected: [['a_/10', 'a_/9', 'a_/~'], 6],
  },
  {
    name: 'a commit that fails changes nothing, and the next one works',
    async run(ports) {
      await ports.store.commit([put('a', 'kept')]);
      const result = await outcome(ports.store.commit([put('a', 'lost'), put(null as unknown as string, 'no key')]));
      await ports.store.commit([put('b', 'later')]);
      return [result, await read(ports, 'a', 'b')];
    },
    expected: ['refused', ['kept', 'later']],
  },
  {
    name: 'overlapping commits keep their order, and no read sees half of one',
    async run(ports) {
      const rounds = Array.from({ length: 20 }, async (_, round) => {
        const commit = ports.store.commit([put('left', `${round}`), put('right', `${round}`)]);
        const [[left, right]] = await Promise.all([read(ports, 'left', 'right'), commit]);
        return left === right;
      });
      return [(await Promise.all(rounds)).every(Boolean), await read(ports, 'left')];
    },
    expected: [true, ['19']],
  },
  {
    name: 'the store takes a large photo, a view into a buffer, and thousands of keys',
    async run(ports) {
      const { store, crypto } = ports;
      const photo = new Uint8Array(6_000_000).map((_, index) => index % 251);
      const keys = Array.from({ length: 2000 }, (_, index) => `row/${index}`);
      await store.commit([
        { key: 'photo', value: photo },
        { key: 'view', value: bytes('abcdef').subarray(2, 4) },
      ]);
      await store.commit(keys.map((key) => put(key, key)));
      const [stored] = await store.getMany(['photo']);
      const samePhoto = (await crypto.sha256(stored!)) === (await crypto.sha256(photo));
      return [samePhoto, await read(ports, 'view'), `${await read(ports, ...keys)}` === `${keys}`];
    },
    expected: [true, ['cd'], true],
  },
  {
    name: 'the store, the secrets and the cache outlive a restart',
    async run({ store, secrets, cache }) {
      await Promise.all([store.commit([put('a', 'row')]), secrets.set('a', 'secret'), cache.write('a', bytes('copy'))]);
    },
    afterRestart: async (ports) => [
      await read(ports, 'a'),
      await ports.secrets.get('a'),
      text(await ports.cache.read('a')),
    ],
    expected: [['row'], 'secret', 'copy'],
  },
  {
    name: 'the cache overwrites, removes and clears, and leaves the store alone',
    async run(ports) {
      const { cache } = ports;
      await cache.clear();
      await ports.store.commit([put('a.1', 'row')]);
      await Promise.all([cache.write('a.1', bytes('a long first value')), cache.write('b-2', bytes('b'))]);
      await cache.write('a.1', bytes('short'));
      await cache.remove(['b-2', 'never-there']);
      const before = [text(await cache.read('a.1')), await cache.read('b-2')];
      await cache.clear();
      await cache.write('c', bytes('c'));
      const after = [await cache.read('a.1'), text(await cache.read('c'))];
      return [before, after, await read(ports, 'a.1'), (await cache.freeBytes()) > 0];
    },
    expected: [['short', null], [null, 'c'], ['row'], true],
  },
  {
    name: 'secrets can be replaced and removed',
    async run({ secrets }) {
      await Promise.all([secrets.set('key.1', 'old'), secrets.set('token-2', 'token')]);
      await secrets.set('key.1', 'né 新');
      await Promise.all([secrets.remove('token-2'), secrets.remove('never-there')]);
      return [await secrets.get('key.1'), await secrets.get('token-2')];
    },
    expected: ['né 新', null],
  },
  {
    name: 'the cipher opens standard AES-GCM, and seals with a new nonce each time',
    async run({ crypto }) {
      const cipher = await crypto.cipher(KEY);
      const [first, second] = await Promise.all([1, 2].map(() => cipher.seal(bytes('a scar').subarray(2), 'name')));
      return {
        foreign: text(await cipher.open(fromHex(SEALED_ELSEWHERE), 'photo/é')),
        own: text(await cipher.open(first!, 'name')),
        empty: text(await cipher.open(await cipher.seal(bytes(''), ''), '')),
        length: first!.length,
        repeats: `${first}` === `${second}`,
      };
    },
    expected: { foreign: 'wound', own: 'scar', empty: '', length: 12 + 4 + 16, repeats: false },
  },
  {
    name: 'the cipher refuses another name, another key, a flipped bit and a cut value',
    async run({ crypto }) {
      const cipher = await crypto.cipher(KEY);
      const otherCipher = await crypto.cipher(crypto.randomBytes(32));
      const sealed = await cipher.seal(bytes('scar'), 'name');
      const flipped = sealed.map((byte, index) => (index === 13 ? byte ^ 1 : byte));
      const attempts = [cipher.open(sealed, 'other'), otherCipher.open(sealed, 'name')];
      for (const damaged of [flipped, sealed.slice(0, -1), sealed.slice(0, 5)])
        attempts.push(cipher.open(damaged, 'name'));
      return Promise.all(attempts.map(outcome));
    },
    expected: Array(5).fill('refused'),
  },
  {
    name: 'hashes are SHA-256 in lower case, and random values differ',
    run: async ({ crypto }) => [
      await crypto.sha256(bytes('-abc-').subarray(1, 4)),
      crypto.randomBytes(32).length,
      `${crypto.randomBytes(16)}` === `${crypto.randomBytes(16)}`,
      /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[0-9a-f]{4}-[0-9a-f]{12}$/.test(crypto.randomUuid()),
    ],
    expected: ['ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad', 32, false, true],
  },
  {
    name: 'fetch sends a part of a buffer with its headers',
    async run({ fetch }, serverUrl) {
      const body = bytes('abcdef').subarray(2, 4);
      const headers = { 'Content-Range': 'bytes 2-3/6' };
      const response = await fetch(`${serverUrl}/echo`, { ...get(), method: 'PUT', headers, body });
      return [response.status, response.headers.get('x-range'), text(new Uint8Array(await response.arrayBuffer()))];
    },
    expected: [201, 'bytes 2-3/6', 'cd'],
  },
  {
    name: 'fetch follows no redirect, keeps no copy, and can be cancelled',
    async run({ fetch }, serverUrl) {
      const count = async () => text(new Uint8Array(await (await fetch(`${serverUrl}/count`, get())).arrayBuffer()));
      const cancel = new AbortController();
      const unanswered = outcome(fetch(`${serverUrl}/silence`, { ...get(), signal: cancel.signal }));
      const cached = (await count()) === (await count());
      cancel.abort();
      return [await outcome(fetch(`${serverUrl}/redirect`, get())), cached, await unanswered];
    },
    expected: ['refused', false, 'refused'],
  },
  {
    name: 'fetch never passes off part of an answer as the whole',
    async run({ fetch }, serverUrl) {
      const cut = await outcome(fetch(`${serverUrl}/cut`, get()).then((response) => response.arrayBuffer()));
      const cancel = new AbortController();
      const stalled = await fetch(`${serverUrl}/stall`, { ...get(), signal: cancel.signal });
      const reading = outcome(stalled.arrayBuffer());
      cancel.abort();
      return [cut, await reading];
    },
    expected: ['refused', 'refused'],
  },
  {
    name: 'a cancelled timer never runs',
    run: ({ clock }) =>
      new Promise((resolve) => {
        clock.after(0, () => resolve('cancelled'))();
        clock.after(5, () => resolve('kept'));
      }),
    expected: 'kept',
  },
];
