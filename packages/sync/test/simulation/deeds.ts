import { randomBytes } from 'node:crypto';
import { CHART_TYPES, chartIdOf, RECORD_OPERATIONS, UPLOAD_PART_BYTES } from '@clinic-photos/domain';
import { InputError } from '../../src';
import { sha256 } from '../support/memory-ports';
import type { Fact, Sight } from './sight';

export const CHOICES = 24;
const NEWEST = -1;
export const OPERATION_NAMES = Object.keys(RECORD_OPERATIONS);

/** What a doctor did on a device, as that device showed it. One that a crash cut short is not confirmed, and may yet arrive. */
export interface Deed {
  name: string;
  device;
  authorId: string;
  confirmed: boolean;
  /** Its outbox items. */
  itemIds: string[];
  created?: { type: string; id: string };
  saved: Fact[];
  /** What the doctor saw and changed. */
  replaced: Fact[];
  /** Records that went to another chart, and charts that came to lead to another. */
  moved: { type: string; id: string; from: string | null; to: string }[];
  joined: { id: string; from: string; to: string }[];
  shot?: { hash: string; bytes: number };
}

/** The same records, beginning with a chosen one. There are few, and the oldest count first, so devices often choose alike. */
function startingAt(choice, records, { ages }) {
  for (const { id } of records) if (!ages.has(id)) ages.set(id, ages.size);
  const sorted = records.toSorted((first, second) => ages.get(first.id) - ages.get(second.id));
  return [...sorted.splice(choice % sorted.length), ...sorted];
}

/** An operation's target and input, from what the registry says of it. Undefined where the device shows nothing to do it to. */
function planFor(name, sight: Sight, choice, clinic) {
  const { creates, target, refers = {}, alters = [], input: schema, example } = RECORD_OPERATIONS[name];
  const patients = sight.all('patient').filter(({ deleted }) => !deleted);
  const isRequired = (field) => !schema.shape[field].safeParse(undefined).success;
  const links = Object.entries(refers).filter(([field]) => isRequired(field) || alters.includes(field) || choice % 3);
  const goesElsewhere = !creates && links.some(([, type]) => type === 'patient');

  function planIn(homeId, aimedAt?) {
    const others = patients.filter(({ id }) => id !== homeId);
    const destinationId = goesElsewhere ? startingAt(choice >> 1, others, clinic)[0]?.id : homeId;
    const input = example(clinic.nextNumber++);
    const named = aimedAt ? [aimedAt] : [];
    const shown = [...named];
    for (const [field, typeOrList] of links) {
      const [type] = [typeOrList].flat();
      const chartId = alters.includes(field) ? homeId : destinationId;
      const pool = CHART_TYPES.includes(type) ? sight.inChart(type, chartId) : sight.all(type);
      const candidates = pool.filter((each) => !each.deleted && !named.includes(each));
      const record = type === 'patient' ? chartId && { id: chartId } : startingAt(choice >> 2, candidates, clinic)[0];
      if (!record) return undefined;
      input[field] = Array.isArray(typeOrList) ? [record.id] : record.id;
      named.push(record);
      if (alters.includes(field)) shown.push(record);
    }
    return { input, shown };
  }

  if (!target && links.length === 0) return planIn(null);
  const isTarget = ({ deleted = false }) => deleted === name.startsWith('restore');
  const candidates = target ? sight.all(target).filter(isTarget) : [...patients, ...sight.all('bundle')];
  for (const record of startingAt(choice, candidates, clinic)) {
    const plan = target ? planIn(chartIdOf(target, record), record) : planIn(record.id);
    if (plan) return plan;
  }
}

/** The operations that the app does not pass straight to `write.run`. */
const AS_THE_APP_DOES = {
  /** Two people share two MRNs, so devices race both to the same patient and to a taken number. */
  createPatient({ write, input, choice, clinic }) {
    const shared = { mrn: `M-${choice % 2}`, fullName: choice % 3 ? 'Al Sample' : 'Bo Other' };
    Object.assign(
      input,
      choice % 8 < 6 && shared,
      choice % 4 < 2 && { diagnosisTitle: `Finding ${clinic.nextNumber++}` },
    );
    return write.createPatient(input);
  },
  editPatient: ({ write, input, shown, choice }) =>
    write.editPatient(shown[0].id, choice % 5 ? input : { ...input, mrn: `M-${choice % 3}` }),
  deletePatient: ({ write, input, shown }) => write.deletePatient(shown[0].id, input.reason),
  deleteBundle: ({ write, input, shown }) => write.deleteBundle(shown[0].id, input.reason),
  createMedia({ write, input, choice, deed }) {
    const content = new Uint8Array(randomBytes(choice === CHOICES - 1 ? 2 * UPLOAD_PART_BYTES + 9 : 40));
    deed.shot = { hash: sha256(content), bytes: content.length };
    const details = { ...input, width: 4, height: 3 };
    return write.addFile({ details, content, thumbnail: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9) });
  },
  /** Adds a mark to those that are shown, or rewords or removes the first of them. */
  annotate({ write, input, shown: [media], choice, sight }) {
    const base = sight.shownAnnotation(media.id);
    const [first, ...rest] = base?.items ?? [];
    const [mark] = input.items;
    const edits = first ? [[first, ...rest, mark], [{ ...first, text: mark.text }, ...rest], rest] : [[mark]];
    return write.annotate(media, { items: edits[(choice >> 1) % 5] ?? edits[0], visibleDefault: true }, base ?? null);
  },
};

function without(facts: Fact[], others: Fact[]) {
  const keys = new Set(others.map((fact) => JSON.stringify(fact)));
  return facts.filter((fact) => !keys.has(JSON.stringify(fact)));
}

/** What a deed meant, read off the device's screens before and after it. */
function meaningOf(before: Sight, after: Sight, { input, shown }, createdId) {
  const ownIds = new Set([createdId, ...shown.flatMap(({ id, targetId }) => [id, targetId])]);
  const [earlier, later] = [before.facts(), after.facts()];
  const isMeant = ({ id, field }) => ownIds.has(id) && (id !== createdId || field in input);
  const moved = CHART_TYPES.flatMap((type) =>
    after.all(type).map(({ id, patientId: to }) => ({ type, id, from: before.find(type, id)?.patientId ?? null, to })),
  );
  const joined = [...before.leadsTo].map(([id, from]) => ({ id, from, to: after.leadsTo.get(id) ?? from }));
  return {
    saved: without(later, earlier).filter(isMeant),
    replaced: without(earlier, later).filter(({ type, id }) => after.find(type, id) ?? after.find('bundle', id)),
    moved: moved.filter(({ id, from, to }) => ownIds.has(id) && from !== to),
    joined: joined.filter(({ id, from, to }) => ownIds.has(id) && from !== to),
  };
}

/** Does the operation, after making a record for it where the device shows none that it suits. */
export async function operate(clinic, device, name: string, choice, mayPrepare = true) {
  if (!device.showsCharts || device.status.session.user.role !== 'doctor') return;
  // Nothing here waits for the network, so no pull comes between the two looks at the screens.
  const sight = await device.look(clinic.chartIds);
  const plan = planFor(name, sight, choice, clinic);
  const refusal = plan && (await perform(clinic, device, name, sight, plan, choice).catch((error) => error));
  if (refusal && !(refusal instanceof InputError)) throw refusal;
  if ((plan && !refusal) || !mayPrepare) return;
  await operate(clinic, device, preparationFor(name), choice, false);
  await operate(clinic, device, name, refusal ? NEWEST : choice, false);
}

function preparationFor(name) {
  const { target, refers = {} } = RECORD_OPERATIONS[name];
  const lacking = target ?? Object.values(refers).flat().at(-1);
  if (name.startsWith('restore')) return name.replace('restore', 'delete');
  if (lacking === 'patientAlias') return 'mergePatient';
  return OPERATION_NAMES.find((other) => RECORD_OPERATIONS[other].creates === lacking) ?? 'editEpisode';
}

async function perform(clinic, device, name, sight, plan, choice) {
  const nothing = { itemIds: [], saved: [], replaced: [], moved: [], joined: [] };
  const deed: Deed = { name, device, authorId: device.status.session.user.id, confirmed: false, ...nothing };
  const { creates } = RECORD_OPERATIONS[name];
  const queuedBefore = new Set(device.queued().map(({ id }) => id));
  const asTheAppDoes = AS_THE_APP_DOES[name] ?? (({ write }) => write.run(name, plan.input, plan.shown));
  let answer;
  clinic.deeds.push(deed);
  try {
    await device.use(async ({ write }) => {
      answer = await asTheAppDoes({ write, ...plan, choice, sight, clinic, deed });
      deed.confirmed = true;
    });
  } finally {
    // A crash or a full disk may have come after it was queued, or between two of its items.
    deed.itemIds = device.queued().flatMap(({ id }) => (queuedBefore.has(id) ? [] : id));
    if (deed.itemIds.length > 0) {
      const id = creates && (answer ?? deed.itemIds[0]);
      if (creates) deed.created = { type: creates, id };
      if (creates === 'patient' || creates === 'bundle') clinic.chartIds.add(id);
      Object.assign(deed, meaningOf(sight, await device.look(clinic.chartIds), plan, id));
    }
  }
}
