import { fileNameOf, groupBy } from '@clinic-photos/domain';
import type { DeviceNotes, Engine } from '@clinic-photos/sync';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useEngine } from '@/engine';
import { formatCount } from '@/format/numbers';
import type { ReadyPlan } from './batch';

const NOTE = 'import';
const MOST_PATIENTS_NAMED = 10;

interface NotedFile {
  patientId: string;
  name: string;
  sha256: string;
}

const useNote = create(() => ({ importsUnderway: 0, revision: 0 }));

// The note only helps to explain. A device too full to hold it says so with the first file.
const readNote = async (notes: DeviceNotes): Promise<NotedFile[]> =>
  (await notes.read<NotedFile[]>(NOTE).catch(() => null)) ?? [];

async function writeNote(notes: DeviceNotes, files: readonly NotedFile[]): Promise<void> {
  await notes.write(NOTE, files.length > 0 ? files : null).catch(() => undefined);
  useNote.setState(({ revision }) => ({ revision: revision + 1 }));
}

/** Keeps the list of an import's files on the device while it runs, for after a crash or a closed tab. */
export async function whileNoted(
  notes: DeviceNotes,
  plans: readonly ReadyPlan[],
  save: () => Promise<void>,
): Promise<void> {
  const files = plans.flatMap(({ patient, wanted }) =>
    wanted.map(({ item }) => ({ patientId: patient.id, name: fileNameOf(item.path), sha256: item.findings.sha256 })),
  );
  const hashes = new Set(files.map(({ sha256 }) => sha256));
  const others = async (): Promise<NotedFile[]> => (await readNote(notes)).filter(({ sha256 }) => !hashes.has(sha256));
  const count = (step: number): void =>
    useNote.setState(({ importsUnderway }) => ({ importsUnderway: importsUnderway + step }));
  count(1);
  try {
    await writeNote(notes, [...(await others()), ...files]);
    await save();
  } finally {
    await writeNote(notes, await others());
    count(-1);
  }
}

/** What the note lists and the charts lack, in words. */
async function describeLeft({ notes, records }: Engine): Promise<string | null> {
  const lines: string[] = [];
  let count = 0;
  for (const [patientId, files] of groupBy(await readNote(notes), (file) => file.patientId)) {
    const chart = await records.readChart(patientId);
    const held = new Set([...chart.records.media, ...chart.movedMedia].map((each) => each.sourceSha256 ?? each.sha256));
    const left = files.filter(({ sha256 }) => !held.has(sha256)).map(({ name }) => name);
    count += left.length;
    const names = left.length > 2 ? `${left.length} files, ${left[0]} to ${left.at(-1)}` : left.join(' and ');
    if (left.length > 0) lines.push(`${chart.patient?.fullName ?? 'A patient'}: ${names}.`);
  }
  if (count === 0) return null;
  const named = `${lines.slice(0, MOST_PATIENTS_NAMED).join(' ')}${lines.length > MOST_PATIENTS_NAMED ? ' And others.' : ''}`;
  return `An import was interrupted, and ${formatCount(count, 'file')} ${count === 1 ? 'is' : 'are'} left. ${named} Import the same files again: those that are in will be skipped.`;
}

export function InterruptedImport(): ReactElement | null {
  const engine = useEngine();
  const { importsUnderway, revision } = useNote();
  const [said, setSaid] = useState<{ revision: number; message: string | null }>();
  useEffect(() => {
    if (importsUnderway > 0) return;
    describeLeft(engine).then(
      (message) => setSaid({ revision, message }),
      () => undefined,
    );
  }, [engine, importsUnderway, revision]);
  if (!said?.message || said.revision !== revision) return null;
  return (
    <View>
      <Notice tone="warning" message={said.message} />
      <Button
        label="Dismiss"
        variant="plain"
        size="small"
        className="self-end"
        onPress={() => writeNote(engine.notes, [])}
      />
    </View>
  );
}
