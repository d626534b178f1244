import type { Bundle, BundleFiling, ChartDeletion, Media, NewBundle } from '@clinic-photos/domain';
import type { Scope } from '../../../storage/db/schema';
import { idConflict, Refusal } from '../../../runtime/errors';
import { deleteMedia } from '../media/service';
import { chartExists, getPatient, requireShown, resolveChartId } from '../records/charts';
import { joinCharts } from '../records/join';
import { chartRecords, createOnce, getRecord, saveRecord } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';
import type { Intake } from '../../accounts/access';
import { draftBundle } from './intake';

/** Opens a chart for shots that are taken before the patient is known. */
export function createBundle(write: StaffWrite, { handOver }: Intake, { id }: NewBundle): Promise<Bundle> {
  return createOnce(write, {
    type: 'bundle',
    id,
    build: async () => {
      if (await chartExists(write, id)) throw idConflict();
      return draftBundle(write, { id, reason: handOver ?? 'unidentified' });
    },
  });
}

function alreadyFiled(): Refusal {
  return new Refusal(
    409,
    'already_filed',
    'Another doctor has already filed these photos. Refile them from that chart',
  );
}

export async function fileBundle(write: StaffWrite, id: string, filing: BundleFiling): Promise<Bundle> {
  const bundle = await getRecord(write, 'bundle', id);
  if (await write.isRepeat(filing.changeId)) return bundle;
  const patient = await getPatient(write, filing.patientId);
  if ((await resolveChartId(write, id)) === patient.id) return bundle;
  if (bundle.status === 'filed') throw alreadyFiled();
  if (bundle.status === 'deleted') throw new Refusal(409, 'already_deleted', 'Another doctor has deleted these photos');
  requireShown(patient);
  await joinCharts(write, id, patient.id);
  return getRecord(write, 'bundle', id);
}

/** A chart's files, by whether the doctor who is deleting it had them on their device. */
export async function mediaBySight(
  scope: Scope,
  chartId: string,
  { seenMediaIds }: ChartDeletion,
): Promise<Record<'seen' | 'unseen', Media[]>> {
  const shown = (await chartRecords(scope, 'media', chartId)).filter((media) => !media.deleted);
  const seenIds = new Set(seenMediaIds ?? shown.map(({ id }) => id));
  return { seen: shown.filter(({ id }) => seenIds.has(id)), unseen: shown.filter(({ id }) => !seenIds.has(id)) };
}

/** Hides what the doctor saw. The bundle stays open if more has arrived since. */
export async function deleteBundle(write: StaffWrite, id: string, deletion: ChartDeletion): Promise<Bundle> {
  const bundle = await getRecord(write, 'bundle', id);
  if ((await write.isRepeat(deletion.changeId)) || bundle.status === 'deleted') return bundle;
  if (bundle.status === 'filed') throw alreadyFiled();
  const { seen, unseen } = await mediaBySight(write, id, deletion);
  for (const media of seen) await deleteMedia(write, media.id, deletion);
  const hasUnseenWork = bundle.heldWork?.some((work) => deletion.seenMediaIds?.includes(work.id) === false);
  if (unseen.length > 0 || hasUnseenWork) return bundle;
  await write.audit('delete', 'bundle', id, { patientId: id });
  return saveRecord(write, 'bundle', { ...bundle, status: 'deleted' });
}
