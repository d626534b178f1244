import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** What must not be readable, by the name that a finding gives it. */
export type Secrets = Record<string, string | Buffer>;

// How browsers and libjpeg begin a file. The three-byte signature alone would turn up in any ciphertext.
export const JPEG_HEADERS: Secrets = {
  'a JFIF header': Buffer.from('ffd8ffe000104a464946', 'hex'),
  'a JPEG table': Buffer.from('ffd8ffdb004300', 'hex'),
  'a pair of JPEG tables': Buffer.from('ffd8ffdb008400', 'hex'),
};

/** A run of a picture's compressed pixels, which no other file holds. */
export function sampleOf(jpeg: Buffer): Buffer {
  const middle = jpeg.length >> 1;
  return jpeg.subarray(middle, middle + 24);
}

/** The bytes' base64 at each of its three alignments, less the characters that depend on their neighbours. */
function inBase64(bytes: Buffer): string[] {
  return [0, 1, 2].map((shift) =>
    Buffer.concat([Buffer.alloc(shift), bytes])
      .toString('base64')
      .slice(Math.ceil((shift * 4) / 3), Math.floor(((shift + bytes.length) * 4) / 3)),
  );
}

function spellings(secret: string | Buffer): Buffer[] {
  const encode = (text: string): Buffer[] => {
    const littleEndian = Buffer.from(text, 'utf16le');
    return [Buffer.from(text), Buffer.from(text, 'latin1'), littleEndian, Buffer.from(littleEndian).swap16()];
  };
  const plain =
    typeof secret === 'string' ? [secret, secret.toLowerCase(), secret.toUpperCase()].flatMap(encode) : [secret];
  const all = [...plain, ...plain.flatMap(inBase64).flatMap(encode)];
  return [...new Map(all.map((bytes) => [bytes.toString('hex'), bytes])).values()];
}

/** Searches the names and contents of a folder's files, and gives one line for each secret found in each. */
export async function findPlaintext(folder: string, secrets: Secrets): Promise<string[]> {
  const needles = Object.entries(secrets).map(([name, secret]) => ({ name, forms: spellings(secret) }));
  const files = (await readdir(folder, { recursive: true, withFileTypes: true })).filter((entry) => entry.isFile());
  if (files.length === 0) throw new Error(`There is nothing to search in ${folder}`);
  const findings: string[] = [];
  for (const entry of files) {
    const file = path.join(entry.parentPath, entry.name);
    const content = Buffer.concat([Buffer.from(file), await readFile(file)]);
    for (const { name, forms } of needles) {
      if (forms.some((form) => content.includes(form))) findings.push(`${name} in ${path.relative(folder, file)}`);
    }
  }
  return findings;
}
