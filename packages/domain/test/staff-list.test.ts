import { expect, test } from 'vitest';
import { readStaffList } from '../src';

const read = (text) => readStaffList(text, 'doctor').map(({ person }) => person);
const dana = { displayName: 'Dana Example', email: 'dana@clinic.example', role: 'doctor' };
const theo = { displayName: 'O’Neil, Theo', email: 'theo@clinic.example', role: 'doctor' };

test.each([
  'Dana Example, dana@clinic.example',
  '  Dana Example DANA@clinic.example \r\n\r\n',
  'dana@clinic.example;Dana Example;Doctor',
  'Name\tE-mail\tRole\nDana Example\tdana@clinic.example\t\n\t\t',
  '"Dana Example","dana@clinic.example"',
  'Dana Example <dana@clinic.example>;',
])('%j is one doctor', (text) => {
  expect(read(text)).toEqual([dana]);
});

test('a mail’s recipients, and a spreadsheet’s cells, may hold commas', () => {
  expect(read('Dana Example <dana@clinic.example>; O’Neil, Theo <theo@clinic.example>')).toEqual([dana, theo]);
  expect(read('Dana Example <dana@clinic.example>, "O’Neil, Theo" <theo@clinic.example>')).toEqual([dana, theo]);
  expect(read('O’Neil, Theo\ttheo@clinic.example\tTherapist')).toEqual([{ ...theo, role: 'therapist' }]);
});

test.each([
  ['Dana Example', 'one e-mail address'],
  ['dana@clinic.example', 'the name'],
  ['Dana Example, dana@clinic.example, nurse', 'no role but'],
  ['Dana Example, dana@clinic.example, theo@clinic.example', 'one e-mail address'],
  ['Dana Example, dana@', 'such as name@clinic.example'],
])('%j is refused with a reason', (text, reason) => {
  expect(read(text)).toEqual([expect.stringContaining(reason)]);
});
