import { expect, test } from 'vitest';
import { readServerQr } from '@/screens/session/invite-qr';

test('the QR code that the server prints gives the phone app its HTTPS address', () => {
  expect(readServerQr('http://10.1.2.3:8080/phone')).toEqual({ server: 'https://10.1.2.3:8080' });
  expect(readServerQr('http://10.1.2.3:8080')).toEqual({ server: 'http://10.1.2.3:8080' });
});
