import { expect, test } from 'vitest';
import { parseWristband } from '../src';

const GS = '\x1d';
// Its check digit is 8.
const GSRN = '505089899912345678';

test.each([
  ['QC-157', 'QC-157'],
  [']C1QC-157', 'QC-157'],
  [']C0QC-157\r\n', 'QC-157'],
  ['\x02]A0*QC-157*\x03', 'QC-157'],
  [`]d2${GS}QC-157\t\0`, 'QC-157'],
  [']Q100123', '00123'],
  ['ＱＣ－１５７', 'QC-157'],
  [`]d28018${GSRN}${GS}91RX1,00123,${GS}93SAMPLE,Ada,18-Jan-1980,`, '00123'],
  [`8018${GSRN}${GS}80190001${GS}91RX1,QC-157${GS}93SAMPLE,Ada`, 'QC-157'],
  [`8018${GSRN}91RX1,QC-157,505089800001793SAMPLE,Ada`, 'QC-157'],
  [`(8018)${GSRN}(91)RX1,QC-157(93)SAMPLE,Ada`, 'QC-157'],
  [`]C18018${GSRN}`, GSRN],
  [`8018${GSRN}`, `8018${GSRN}`],
])('%j is the MRN %s', (payload, mrn) => {
  expect(parseWristband(payload)).toEqual({ kind: 'mrn', mrn });
});

test.each([
  ['QC-157|SAMPLE|1980', 'QC-157|SAMPLE|1980'],
  [`]C1QC${GS}157`, 'QC 157'],
  ['https://ward.example/p/157', 'https://ward.example/p/157'],
  // A wrong check digit, a band with no MRN, and an MRN whose end was lost with the separator.
  [`8018505089899912345679${GS}91RX1,QC-157`, '8018505089899912345679 91RX1,QC-157'],
  [`8018${GSRN}${GS}93SAMPLE,Ada`, `8018${GSRN} 93SAMPLE,Ada`],
  [`8018${GSRN}91RX1,15793SAMPLE,Ada`, `8018${GSRN}91RX1,15793SAMPLE,Ada`],
  ['\r\n', ''],
])('%j is shown, not guessed', (payload, text) => {
  expect(parseWristband(payload)).toEqual({ kind: 'unresolved', text });
});

test('a huge payload is refused, and only its start is shown', () => {
  expect(parseWristband('7'.repeat(1_000_000))).toEqual({ kind: 'unresolved', text: '7'.repeat(200) });
});
