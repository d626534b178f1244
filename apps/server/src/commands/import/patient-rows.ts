import { foldText, localDate, type PatientDetails, patientDetailsSchema, type Sex } from '@clinic-photos/domain';
import { OperatorError } from '../../runtime/errors';
import { birthDateReader, type DateOrder } from './birth-dates';
import { type Cell, type Table, tablesIn } from './tables';

export interface PatientOptions {
  dates?: DateOrder;
  column?: Record<string, string>;
  sheet?: string;
  encoding?: string;
}

/** The headings of each field, without case, spaces or punctuation. Where a list has two, the earlier one counts. */
const HEADINGS = {
  mrn: 'mrn patientmrn mrnnumber medicalrecordnumber medicalrecordno recordnumber recordno chartnumber chartno chart hospitalnumber hospitalno patientnumber patientno patientid patid patientennummer patientennr patnr nhc ipp id',
  name: 'fullname patientname patientfullname name patient nomcomplet nombrecompleto',
  first: 'firstname patientfirstname first givenname givennames forename forenames fname vorname prenom nombre',
  middle: 'middlename middlenames middle middleinitial',
  last: 'lastname patientlastname last surname familyname lname nachname familienname nom apellidos apellido',
  dob: 'dob patientdob dateofbirth birthdate birthday born geburtsdatum gebdatum datedenaissance fechadenacimiento',
  sex: 'sex patientsex gender geschlecht sexe sexo',
  code: 'diagnosiscode icd11 icd11code icd icdcode',
  diagnosis: 'diagnosis diagnosistitle',
};
type Field = keyof typeof HEADINGS;
type Columns = Partial<Record<Field, number>>;

const SEXES: [Sex, RegExp][] = [
  ['F', /^(f|female|w|woman|weiblich|femme|feminin|femenino|mujer)$/],
  ['M', /^(m|male|man|mannlich|homme|masculin|masculino|hombre)$/],
  ['X', /^(x|o|other|d|divers|diverse|nonbinary|intersex|indeterminate)$/],
];
const NO_VALUE = /^(-+|—|\?|n\/?a|#n\/a|null|none|nan|unknown|u|not (known|stated|specified))?$/i;
const HEADINGS_WITHIN_ROWS = 50;

export type PatientRow = { number: number; mrn: string } & ({ details: PatientDetails } | { problem: string });

const keyOf = (cell: Cell): string => foldText(String(cell).replace(/[([].*[)\]]/, '')).replace(/[^\p{L}\p{N}]/gu, '');

/** Exports guard a value from spreadsheets as `="00123"` or `'00123`. */
function tidy(cell: Cell | undefined): Cell {
  if (cell instanceof Date) return cell;
  const text = (cell ?? '').replace(/[\u200b\ufeff]|(?!\s)\p{Cc}/gu, '').trim();
  return text.replace(/^="(.*)"$|^'(?=[\d=+@-])(.*)$/s, '$1$2');
}

function columnsIn(row: readonly Cell[], named: Record<string, string>): Columns {
  const keys = row.map(keyOf);
  const columns: Columns = {};
  for (const [field, usual] of Object.entries(HEADINGS)) {
    const own = named[field];
    const free = usual.split(' ').filter((key) => !Object.values(named).some((heading) => keyOf(heading) === key));
    const found = (own ? [keyOf(own)] : free).map((key) => keys.indexOf(key)).find((at) => at >= 0);
    if (found !== undefined) columns[field as Field] = found;
  }
  return columns;
}

function missingFrom({ mrn, name, first, last, dob }: Columns): string[] {
  const needed = { mrn, name: name ?? (first === undefined ? undefined : last), dob };
  return Object.entries(needed).flatMap(([field, at]) => (at === undefined ? field : []));
}

interface Layout extends Table {
  headingAt: number;
  columns: Columns;
}

async function findLayout(file: string, { column: named = {}, sheet, encoding }: PatientOptions): Promise<Layout> {
  const stranger = Object.keys(named).find((field) => !(field in HEADINGS));
  if (stranger) throw new OperatorError(`--column takes ${Object.keys(HEADINGS).join(', ')}, and not ${stranger}.`);
  const found: Layout[] = [];
  let missing = missingFrom({});
  for await (const table of tablesIn(file, encoding)) {
    if (sheet && table.sheet !== sheet) continue;
    const candidates = table.rows.slice(0, HEADINGS_WITHIN_ROWS).map((row) => columnsIn(row, named));
    for (const lacking of candidates.map(missingFrom)) if (lacking.length < missing.length) missing = lacking;
    const headingAt = candidates.findIndex((columns) => missingFrom(columns).length === 0);
    const columns = candidates[headingAt];
    if (columns) found.push({ ...table, headingAt, columns });
    if (columns && !table.sheet) break;
  }
  const [layout, ...others] = found;
  if (others.length > 0) {
    throw new OperatorError(
      `The sheets ${found.map((each) => each.sheet).join(', ')} all list patients. Give --sheet with one of them.`,
    );
  }
  if (!layout) {
    const place = sheet ? `The sheet ${sheet} of ${file}` : file;
    throw new OperatorError(
      `${place} has no heading for ${missing.join(', ')}. Name each column, as in --column ${missing[0]}="Its heading".`,
    );
  }
  if (layout.brokenRow !== undefined) {
    throw new OperatorError(
      `Row ${layout.brokenRow + 1} of ${file} has a quotation mark that is not closed. Mend it there.`,
    );
  }
  return layout;
}

/** Beside a column of first names, "Name" is the family name, and the other way round. */
function fullNameOf(text: (field: Field) => string, { first, last }: Columns): string {
  const [name, parts] = [text('name'), [text('first'), text('middle'), text('last')]];
  const words = name.split(/[\s,]+/);
  if (!parts[0] && !parts[2]) return name;
  if (parts.every((part) => part.split(' ').every((word) => !word || words.includes(word)))) return name;
  return [first === undefined ? name : '', ...parts, last === undefined ? name : ''].join(' ');
}

/** A name in the wrong encoding shows signs, capitals inside a word, or a run of accents. Other scripts show nothing. */
const MISREAD_NAME = /[^ -~’\u00a0\u00b4À-ÖØ-öø-ÿŠšŽžŒœ]|\p{Ll}[À-ÞŠŽ]|[À-ÿ]{4}/u;

/** The rows of a list of patients, each with its details or with what is wrong. Stops where a whole column is unclear. */
export async function readPatientRows(file: string, options: PatientOptions): Promise<PatientRow[]> {
  const { rows, headingAt, columns, guessed } = await findLayout(file, options);
  const headings = rows[headingAt] ?? [];
  const cellOf = (cells: readonly Cell[], field: Field): Cell => tidy(cells[columns[field] ?? -1]);
  const mrnHeading = cellOf(headings, 'mrn');
  const listed = rows
    .map((cells, at) => ({ number: at + 1, cells, dob: cellOf(cells, 'dob') }))
    .slice(headingAt + 1)
    .filter(({ cells }) => cells.some((cell) => tidy(cell)) && cellOf(cells, 'mrn') !== mrnHeading);
  const readDate = birthDateReader(listed, options.dates, localDate(Date.now()));

  return listed.map(({ number, cells, dob }) => {
    const text = (field: Field): string => String(cellOf(cells, field));
    const optional = (field: Field): string | null => (NO_VALUE.test(text(field)) ? null : text(field));
    const mrn = text('mrn').replace(/^(\d+)[.,]0+$/, '$1');
    const refused = (problem: string): PatientRow => ({ number, mrn: mrn.slice(0, 40), problem });
    if (cells.slice(headings.length).some((cell) => tidy(cell)))
      return refused('It has more cells than there are headings.');
    if (NO_VALUE.test(mrn)) return refused('It has no MRN.');
    const date = readDate(dob);
    if ('problem' in date) return refused(date.problem);
    const sex = optional('sex') ? SEXES.find(([, words]) => words.test(foldText(text('sex'))))?.[0] : 'unknown';
    if (!sex) return refused(`The sex “${text('sex')}” is not F, M or X.`);
    const fullName = fullNameOf(text, columns);
    if (NO_VALUE.test(fullName.trim())) return refused('It has no name.');
    if (guessed && MISREAD_NAME.test(fullName)) {
      throw new OperatorError(
        `${file} does not say its encoding. As ${guessed}, row ${number} reads “${fullName.trim()}”. Give --encoding ${guessed} if that is right, or else the true one.`,
      );
    }
    if (fullName.includes('\ufffd')) return refused('A letter of the name cannot be read. Try --encoding.');
    const diagnosis = { diagnosisCode: optional('code'), diagnosisTitle: optional('diagnosis') };
    const { data: details, error } = patientDetailsSchema.safeParse({ mrn, fullName, sex, ...date, ...diagnosis });
    return details ? { number, mrn, details } : refused(`${error.issues[0]?.message}.`);
  });
}
