import { expect, test } from 'vitest';
import { describeContact, findingsOf, needsChasing } from '@/screens/admin/status-wording';

const now = '2026-03-10T12:00:00.000Z';
const minutesAgo = (minutes: number) => new Date(Date.parse(now) - minutes * 60_000).toISOString();
const safe = {
  now,
  backup: { goodAt: minutesAgo(30), problem: null },
  keyKeptAt: minutesAgo(9000),
  damagedFiles: 0,
  lostFiles: 0,
  freeBytes: 1e11,
  conflicts: 2,
  needsFiling: 1,
};

test.each([
  [{}, []],
  [{ freeBytes: null }, []],
  [{ backup: { goodAt: null, problem: null }, keyKeptAt: null }, [/^No backup has/, /master key/]],
  [{ backup: { goodAt: minutesAgo(3000), problem: null } }, [/^No backup since/]],
  [{ backup: { goodAt: minutesAgo(30), problem: 'Its disk is full.' } }, [/failed/]],
  [{ damagedFiles: 1, lostFiles: 2, freeBytes: 1e9 }, [/^1 damaged file$/, /^2 lost files$/, /^Only .* MB free$/]],
])('the admin is warned of each risk in %j', (changed, titles) => {
  const risks = findingsOf({ ...safe, ...changed }).filter(({ isRisk }) => isRisk);
  expect(risks.map(({ title }) => title)).toEqual(titles.map((title) => expect.stringMatching(title)));
});

test('only a device that is in touch has nothing unsent', () => {
  const device = (minutes: number, unsentCount = 0) => {
    const at = minutesAgo(minutes);
    return { status: 'approved', lastSeenAt: at, lastSyncAt: at, unsentCount };
  };
  expect(describeContact(device(1), now)).toContain('Nothing unsent');
  expect(describeContact(device(10), now)).toMatch(/^Not heard from since [^\n]+$/);
  expect(describeContact({ ...device(1), lastSyncAt: minutesAgo(600) }, now)).not.toContain('Nothing unsent');
  const chased = [device(10), device(10, 3), device(1, 3), device(1500)].map((each) => needsChasing(each, now));
  expect(chased).toEqual([false, true, false, true]);
});
