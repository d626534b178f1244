import { mrnKey, parseWristband } from '@clinic-photos/domain';

/**
 * A scanner sends key positions, which the computer turns into characters by its own layout. Scanners leave the
 * factory set to the US layout, so a scan is read both ways.
 */
export interface Readings {
  characters: string;
  usKeys: string;
}

export type Reading = keyof Readings;

const US_SIGNS: Record<string, string> = {
  Backquote: '`~',
  Minus: '-_',
  Equal: '=+',
  BracketLeft: '[{',
  BracketRight: ']}',
  Backslash: '\\|',
  Semicolon: ';:',
  Quote: `'"`,
  Comma: ',<',
  Period: '.>',
  Slash: '/?',
  ...Object.fromEntries([...')!@#$%^&*('].map((shifted, digit) => [`Digit${digit}`, `${digit}${shifted}`])),
};

/** What the key at `code` types on a US keyboard. The number pad and the space bar are the same everywhere. */
export function usCharacter(character: string, code: string, shift: boolean): string {
  const letter = /^Key([A-Z])$/.exec(code)?.[1];
  const [plain, shifted] = letter ? letter.toLowerCase() + letter : (US_SIGNS[code] ?? '');
  if (!plain || !shifted) return character;
  // Caps Lock and remote desktops give the shifted character without Shift.
  return shift || character === shifted ? shifted : plain;
}

export function mrnIn(payload: string): string | null {
  const band = parseWristband(payload);
  return band.kind === 'mrn' ? band.mrn : null;
}

/**
 * The reading to believe, or null where only the user can tell. One that names no patient still counts, since the
 * band's patient may be new. `refutes` is true where the scan shows the computer's remembered answer to be wrong.
 */
export function chooseReading(
  readings: Readings,
  remembered: Reading | null,
): { reading: Reading | null; refutes: boolean } {
  const [typed, us] = [mrnIn(readings.characters), mrnIn(readings.usKeys)];
  if (typed !== null && us !== null) {
    return { reading: mrnKey(typed) === mrnKey(us) ? 'characters' : remembered, refutes: false };
  }
  if (typed === null && us === null) return { reading: remembered ?? 'characters', refutes: false };
  const reading = typed === null ? 'usKeys' : 'characters';
  return { reading, refutes: remembered !== null && remembered !== reading };
}
