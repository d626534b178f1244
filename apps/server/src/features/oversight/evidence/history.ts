import {
  ANY_ORIGIN,
  byLabel,
  type Change,
  type ChangeType,
  type ConflictSide,
  type Consent,
  drawingAsSvg,
  drawSignature,
  instantSchema,
  type Ledger,
  makerOf,
  openLedger,
  phraseOf,
  PURPOSE_NAMES,
  type RecordOf,
  RECORDS,
  type Values,
  valuesOf,
} from '@clinic-photos/domain';
import { type Content, facts, html, Markup } from './html';
import type { PatientRecord } from './record';
import { byline, numberFiles, timeOf } from './wording';

/** These have parts of their own in an export. Any other type is written out from its definition. */
const LAID_OUT: readonly ChangeType[] = ['patient', 'episode', 'media', 'annotation', 'comparison'];

const SIGNATURE_WIDTH = 280;

export function otherRecords({ changes }: PatientRecord): Change[] {
  // An alignment is only the server's working, and no part of the record.
  const others = changes.filter(({ type }) => !LAID_OUT.includes(type) && type !== 'alignment');
  return others.filter(({ type, record }) => type !== 'patientAlias' || record.merge);
}

/** Only reads, to put the records that a value names into words. */
function ledgerOf({ changes, patient, order }: PatientRecord): Ledger {
  const held = new Map(changes.map(({ type, record }) => [`${type} ${record.id}`, record]));
  const source = {
    find: <Type extends ChangeType>(type: Type, id: string) => held.get(`${type} ${id}`) as RecordOf<Type> | undefined,
    inChart: () => [],
    originOf: () => ANY_ORIGIN,
    patientIdByMrn: () => undefined,
    expect: () => undefined,
  };
  const { id: changeId, by: userId, at } = order;
  const intake = { handOver: null, queued: false };
  return openLedger(source, { clinicId: patient.clinicId, userId, deviceId: '', at, madeAt: at, changeId, intake });
}

function titleOf<Type extends ChangeType>(page: PatientRecord, type: Type, record: RecordOf<Type>): string {
  const { name } = RECORDS[type];
  if (type === 'media') return `File ${numberFiles(page.media).get(record.id)}`;
  return `${name.charAt(0).toUpperCase()}${name.slice(1)}: ${RECORDS[type].describe(record)}`;
}

function inWords(ledger: Ledger, type: ChangeType, values: Values): Record<string, string> {
  return Object.fromEntries(
    [...byLabel(ledger, type, values)].map(([label, group]) => [label, phraseOf(ledger, type, group)]),
  );
}

/** A corrected time is stored with the offset of the device that gave it. */
function inZone(page: PatientRecord, value = ''): string {
  return instantSchema.safeParse(value).success ? timeOf(page, value) : value;
}

function consentFacts(page: PatientRecord, consent: Consent): Record<string, Content> {
  const { purposes, given, withdrawal, paperId, createdBy, createdAt } = consent;
  const paper = page.media.find(({ id }) => id === paperId);
  return {
    ...Object.fromEntries(purposes.map((purpose) => [PURPOSE_NAMES[purpose], given?.wording[purpose]])),
    'Signed by': given && `${given.signerName} (${given.signerRole})`,
    // `drawingAsSvg` escapes every string.
    Signature: given?.signature && new Markup(drawingAsSvg(drawSignature(given.signature, SIGNATURE_WIDTH), () => '')),
    'Signed paper': paperId && (paper ? `The file with SHA-256 ${paper.sha256}` : 'No longer in this record'),
    Reason: withdrawal?.reason,
    Recorded: byline(page, createdBy, createdAt),
  };
}

function factsOf(page: PatientRecord, ledger: Ledger, { type, record }: Change): Record<string, Content> {
  const told = ({ text, by, at }: ConflictSide): string => `${inZone(page, text)}\n${byline(page, by, at)}`;
  if (type === 'consent') return consentFacts(page, record);
  if (type === 'conflict') {
    const { subject, current, proposed, status, settledBy, settledAt } = record;
    const choice = `${status === 'current' ? 'The first' : 'The second'} was chosen by`;
    const outcome =
      settledBy && settledAt ? `${choice} ${byline(page, settledBy, settledAt)}` : 'Open. The first is shown.';
    return { Of: subject, First: told(current), Second: told(proposed), Outcome: outcome };
  }
  if (type === 'patientAlias' && record.merge) {
    const { duplicate, by, at, reason, undone } = record.merge;
    const undoing = undone && `${byline(page, undone.by, undone.at)}\n${undone.reason}`;
    return { ...inWords(ledger, 'patient', duplicate), Merged: byline(page, by, at), Reason: reason, Undone: undoing };
  }
  const { by, at } = makerOf(record);
  const file = 'mediaId' in record && numberFiles(page.media).get(record.mediaId);
  const values = inWords(ledger, type, valuesOf(record, Object.keys(RECORDS[type].fields)));
  return { Of: file && html`<a href="#file-${file}">File ${file}</a>`, ...values, Made: byline(page, by, at) };
}

function correctionRows(page: PatientRecord, ledger: Ledger): Markup[] {
  const edits = page.changes.flatMap(({ type, record }) => record.edits?.map((edit) => ({ type, record, edit })) ?? []);
  return edits
    .sort((first, second) => Date.parse(first.edit.at) - Date.parse(second.edit.at))
    .flatMap(({ type, record, edit: { from, to, by, at } }) => {
      const earlier = inWords(ledger, type, from);
      return Object.entries(inWords(ledger, type, to)).map(([label, value]) => {
        const cells = [
          titleOf(page, type, record),
          label,
          inZone(page, earlier[label]),
          inZone(page, value),
          byline(page, by, at),
        ];
        return html`<tr>
          ${cells.map((cell) => html`<td><bdi>${cell}</bdi></td>`)}
        </tr>`;
      });
    });
}

/** Merges, conflicts and further records, then every value that was replaced. */
export function historyParts(page: PatientRecord): Content {
  const ledger = ledgerOf(page);
  const others = otherRecords(page).map(
    (change) =>
      html`<section>
        <h3><bdi>${titleOf(page, change.type, change.record)}</bdi></h3>
        ${facts(factsOf(page, ledger, change))}
      </section>`,
  );
  const rows = correctionRows(page, ledger);
  const heads = ['Of', 'Field', 'Was', 'Became', 'By'].map((name) => html`<th scope="col">${name}</th>`);
  return [
    others.length > 0 &&
      html`<h2>Other records</h2>
        ${others}`,
    rows.length > 0 &&
      html`<h2>Corrections</h2>
        <div class="scrolls">
          <table>
            <tr>
              ${heads}
            </tr>
            ${rows}
          </table>
        </div>`,
  ];
}
