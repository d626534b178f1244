import { expect, test } from 'vitest';
import type { Media, Patient } from '@clinic-photos/domain';
import { listingOf } from '@clinic-photos/sync';
import { latestPatients, latestVisit } from '@/screens/workstation/arrivals';

const ids = (records: { id: string }[]) => records.map(({ id }) => id);

test('patients are listed by the server’s time of arrival, after those with work unsent here', () => {
  const patients = [
    { id: 'fast clock', lastMediaAt: '2031-01-01T00:00:00Z', lastReceivedAt: '2027-01-04T10:00:00.000Z' },
    { id: 'no photos', lastMediaAt: null, lastReceivedAt: null },
    { id: 'slow clock', lastMediaAt: '2001-01-01T00:00:00Z', lastReceivedAt: '2027-01-06T10:00:00.000Z' },
    { id: 'unsent', lastMediaAt: '2027-01-01T00:00:00Z', lastReceivedAt: null },
    { id: 'yesterday', lastMediaAt: '2027-01-05T10:00:00Z', lastReceivedAt: '2027-01-05T10:00:00.000Z' },
  ].map((times) => listingOf({ fullName: 'Sample', mrn: '1', ...times } as Patient));
  expect(ids(latestPatients(patients, new Set(['unsent']), 3))).toEqual(['unsent', 'slow clock', 'yesterday']);
  expect(ids(latestPatients(patients, new Set(), 9))).toEqual(['slow clock', 'yesterday', 'fast clock']);
});

test('a card shows the last visit only, latest first', () => {
  const arrived = [
    { id: 'slow clock', receivedAt: '2020-01-06T10:05:00.000Z' },
    { id: 'last month', receivedAt: '2019-12-06T10:00:00.000Z' },
    { id: 'same visit', receivedAt: '2020-01-06T10:00:00.000Z' },
  ] as Media[];
  expect(ids(latestVisit(arrived))).toEqual(['slow clock', 'same visit']);
  expect(ids(latestVisit([...arrived, { id: 'unsent', receivedAt: null } as Media]))).toEqual(['unsent']);
});
