import { expect, test } from 'vitest';
import { readServerQr, writeInviteQr } from '@/screens/session/invite-qr';

test('an invite’s QR code carries the address and the code, and any other is an address', () => {
  const server = 'https://photos.clinic.example';
  expect(readServerQr(writeInviteQr(server, 'AB-CD'))).toMatchObject({ server, code: 'AB-CD' });
  expect(readServerQr(server)).toEqual({ server });
});
