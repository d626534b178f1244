// Letters that Unicode does not decompose, but that people type without their stroke or in a twin form.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ی: 'ي',
  ى: 'ي',
  ک: 'ك',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const KATAKANA_TO_HIRAGANA = 0x60;
const PLAIN_TEXT = /^[A-Za-z0-9 -]*$/;

/** Text without case, accents, width or punctuation, in any script. */
export function foldText(text: string): string {
  // A device folds every name and MRN as it starts, and most need no more than this.
  if (PLAIN_TEXT.test(text)) return text.toLowerCase().replaceAll('-', '');
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{P}\p{Cf}\u02bb\u02bc]/gu, '')
    .replace(FOLDED_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\u30a1-\u30f6]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
}

/** What a patient is searched and sorted by. Spaces go, since many scripts are typed without them. */
export function patientSearchKey(patient: { fullName: string; mrn: string }): string {
  return `${foldText(patient.fullName).replace(/\s+/g, '')} ${foldText(patient.mrn)}`;
}

/** A patient matches when their search key holds every one of these words. */
export function searchWords(query: string): string[] {
  return foldText(query.replace(/,/g, ' ')).split(/\s+/).filter(Boolean);
}
