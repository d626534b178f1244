import type { State } from '../state';

/** In UTF-16 units. Together they leave 60 of Windows' 260 for the folder's own path. */
export const LONGEST = { patient: 70, episode: 40, file: 64 };
/** Most systems allow 255 for a name, and some count it decomposed. */
const LONGEST_BYTES = 220;

const FORBIDDEN = /[<>:"/\\|?*]/g;
/** Controls, and the marks that reverse how a name is shown. */
const INVISIBLE = /[\p{Cc}\p{Cs}\p{Cn}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
/** Windows' devices, with any extension, and our own index. */
const RESERVED = /^((con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)|index.*\.csv$)/i;

const segmenter = new Intl.Segmenter();

/** One part of a path that Windows, macOS and Linux all take, whatever the text. */
export function safeName(text: string, longest: number): string {
  const plain = text.replace(INVISIBLE, ' ').normalize('NFC').replace(FORBIDDEN, '_').replace(/\s+/g, ' ').trim();
  let name = '';
  for (const { segment } of segmenter.segment(plain)) {
    const longer = name + segment;
    if (longer.length > longest || Buffer.byteLength(longer.normalize('NFD')) > LONGEST_BYTES) break;
    name = longer;
  }
  name = name.replace(/[. ]+$/, '').replace(/^[.~]/, '_');
  return name === '' || RESERVED.test(name) ? `_${name}` : name;
}

/** Equal for two names that some file system would take for one. */
export const nameKey = (name: string): string => name.toLowerCase().toUpperCase().normalize('NFD');

export const numbered = (name: string, number: number): string => (number === 1 ? name : `${name} (${number})`);

/** Gives each patient, and each of their episodes, a folder that no other shares. */
export class FolderNames {
  constructor(private readonly state: State) {}

  /** Where the name is taken, `secondName` is used, and numbered if need be. */
  claim(ownerId: string, parentId: string, firstName: string, secondName = firstName): string {
    const sql = 'select name from folders where ownerId = ? and parentId = ?';
    const held = this.state.get<{ name: string }>(sql, ownerId, parentId);
    for (let number = 0; !held; number++) {
      const name = number === 0 ? firstName : numbered(secondName, number);
      const insert = 'insert or ignore into folders values (?, ?, ?, ?)';
      if (this.state.run(insert, ownerId, parentId, name, nameKey(name)).changes > 0) return name;
    }
    return held.name;
  }

  release(ownerId: string): void {
    this.state.run('delete from folders where ownerId = ?', ownerId);
  }
}
