import type { AuditRow, Db } from '../../../storage/db/schema';
import type { Services } from '../../services';
import { chainHash } from '../../../storage/writes/audit-chain';
import type { ChainBreak } from './heads';

const PAGE_EVENTS = 5000;

export interface AuditFindings {
  events: number;
  problems: string[];
  /** Breaks that the operator has declared. */
  remarks: string[];
}

type Auditor = Pick<Services, 'db' | 'keys' | 'auditHeads'>;

async function* eventsOf(db: Db, clinicId: string): AsyncGenerator<AuditRow[]> {
  const all = db.selectFrom('auditEvents').selectAll().where('clinicId', '=', clinicId).orderBy('position');
  let page = await all.limit(PAGE_EVENTS).execute();
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page;
    page = await all.where('position', '>', last.position).limit(PAGE_EVENTS).execute();
  }
}

function removal(first: number, last: number): string {
  return first === last ? `event ${first} was removed` : `events ${first} to ${last} were removed`;
}

function describeBreak({ position, foundAt }: ChainBreak): string {
  return position === null
    ? `its signed head was found missing or damaged at ${foundAt}`
    : `event ${position}, the last then signed, was found removed or replaced at ${foundAt}`;
}

async function verifyLog(
  { db, keys, auditHeads }: Auditor,
  clinicId: string,
  onChecked: () => void,
): Promise<AuditFindings> {
  // Both heads are read before the events, so writes that go on meanwhile only make the log longer.
  const signed = await auditHeads.read(clinicId);
  const clinic = await db.selectFrom('clinics').select('auditPosition').where('id', '=', clinicId).executeTakeFirst();
  const problems: string[] = [];
  let events = 0;
  let position = 0;
  // An event whose stored hash was changed is named once: its successor may follow from either hash.
  let previousHashes = [''];

  for await (const page of eventsOf(db, clinicId)) {
    for (const event of page) {
      const expected = previousHashes.map((previous) => chainHash(keys.audit, previous, event));
      const isIntact = expected.includes(event.hash);
      if (event.position > position + 1) problems.push(removal(position + 1, event.position - 1));
      else if (!isIntact) problems.push(`event ${event.position} was changed`);
      else if (event.position === signed?.position && event.hash !== signed.hash) {
        problems.push(`event ${event.position} is not the one that was signed`);
      }
      previousHashes = isIntact ? [event.hash] : [event.hash, ...expected.slice(-1)];
      position = event.position;
      events++;
      onChecked();
    }
  }

  const end = Math.max(signed?.position ?? 0, clinic?.auditPosition ?? 0);
  if (position < end) problems.push(removal(position + 1, end));
  if (!clinic) problems.push('the clinic itself was removed');
  if (!signed) problems.push('its signed head is missing or damaged');
  const breaks = signed?.breaks ?? [];
  problems.push(...breaks.filter(({ declared }) => !declared).map(describeBreak));
  const remarks = breaks.filter(({ declared }) => declared).map((found) => `${describeBreak(found)} (a restore)`);
  return { events, problems, remarks };
}

/** Checks every clinic's chain of events, and that it reaches its signed head. */
export async function verifyAuditLogs(auditor: Auditor, onChecked: () => void): Promise<AuditFindings> {
  const { db } = auditor;
  const clinics = await db
    .selectFrom('clinics')
    .select('id')
    .union(db.selectFrom('auditEvents').select('clinicId as id').distinct())
    .execute();
  const findings: AuditFindings = { events: 0, problems: [], remarks: [] };
  for (const { id } of clinics) {
    const { events, problems, remarks } = await verifyLog(auditor, id, onChecked);
    const named = (finding: string): string => `Audit log of clinic ${id}: ${finding}`;
    findings.events += events;
    findings.problems = findings.problems.concat(problems.map(named));
    findings.remarks.push(...remarks.map(named));
  }
  return findings;
}
