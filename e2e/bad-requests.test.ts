import { randomUUID } from 'node:crypto';
import { expect, PATIENT, test } from './support';

test('the built server refuses a bad body with a clear 4xx, and keeps nothing of it', async ({ clinic }) => {
  const { api } = clinic.doctor;
  const patient = (changes) => JSON.stringify({ id: randomUUID(), ...PATIENT, ...changes });
  for (const [body, status, message] of [
    [patient({ mrn: 'QC 157' }), 400, /letters, digits and hyphens/],
    [patient({ fullName: '' }), 400, /1–100 characters/],
    [patient({ dob: '2999-01-01' }), 400, /future/],
    [patient({}).slice(0, -9), 400, /JSON/],
    [patient({ fullName: 'n'.repeat(1_100_000) }), 413, /large|up to/],
  ]) {
    const response = await api.send('POST', '/patients', body);
    expect({ status: response.status, ...(await response.json()) }).toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
  }
  expect(await api.records('patient')).toEqual([]);
});
