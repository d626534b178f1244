import { calendarDateOf, fileNameOf, groupBy } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useDiscardQuestion } from '@/components/useDiscardQuestion';
import { formatDate } from '@/format/dates';
import { formatCount } from '@/format/numbers';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { confirmIdentity } from '../dicom/identity';
import type { Batch, ReadyPlan, Refused } from './batch';
import { GroupHead } from './GroupHead';
import { type Entry, type Group, isReady, photosOf, type Plan } from './plan';
import { FilePanel, Tile } from './Tiles';
import { usePlans } from './useBatch';

const TILE_WIDTH = 112;
const MOST_NAMED = 20;

type Row = { key: string; plan: Plan } & ({ earlier: Group | undefined } | { entries: Entry[]; isLast: boolean });

function rowsOf(plans: readonly Plan[], columns: number): Row[] {
  return plans.flatMap((plan, index) => {
    const count = Math.ceil(plan.entries.length / columns);
    const { key } = plan.group;
    const tiles = Array.from({ length: count }, (_row, at) => ({
      ...{ key: `${key} ${at}`, plan, isLast: at === count - 1 },
      entries: plan.entries.slice(at * columns, (at + 1) * columns),
    }));
    return [{ key, plan, earlier: plans[index - 1]?.group }, ...tiles];
  });
}

function RefusedFiles({ refused }: { refused: readonly Refused[] }): ReactElement | null {
  if (refused.length === 0) return null;
  return (
    <Card className="mt-4 gap-3 p-4">
      <Text variant="headline" heading>{`${formatCount(refused.length, 'file')} left out`}</Text>
      {[...groupBy(refused, ({ problem }) => problem)].map(([problem, files]) => (
        <View key={problem} testID="import-refusal" className="gap-0.5">
          <Text variant="subhead">
            {files
              .slice(0, MOST_NAMED)
              .map(({ path }) => fileNameOf(path))
              .join(', ')}
            {files.length > MOST_NAMED && ` and ${files.length - MOST_NAMED} more`}
          </Text>
          <Text variant="footnote" color="secondary">
            {problem}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** A card with a whole morning on it may have been chosen from one patient's chart. */
async function confirmOnePatient(plans: readonly ReadyPlan[], presetId: string): Promise<boolean> {
  const unchosen = plans.filter(({ group, wanted }) => group.patientId === presetId && photosOf(wanted).length > 0);
  const byDay = groupBy(unchosen, ({ wanted }) => calendarDateOf(wanted[0]?.date?.instant ?? ''));
  const [day, groups] = [...byDay].find(([, each]) => each.length > 1) ?? [];
  if (!day || !groups) return true;
  return confirm({
    title: `Are they all of ${groups[0].patient.fullName}?`,
    message: `The photos of ${formatDate(day)} are in ${groups.length} groups, which may be of different patients.`,
    confirmLabel: 'Import them all',
    cancelLabel: 'Go back',
  });
}

interface ReviewProps {
  batch: Batch;
  /** The patient that every group began with, if any. */
  presetId: string;
  header: ReactElement;
  onImport: (plans: ReadyPlan[]) => void;
  onDone: () => void;
}

/** The chosen files in their groups, and the button that imports those that are ready. */
export function Review({ batch, presetId, header, onImport, onDone }: ReviewProps): ReactElement {
  const { refused, isEdited, imported } = useStore(batch.state);
  const checking = useStore(batch.progress, ({ done, total }) => done < total);
  const plans = usePlans(batch);
  const [size, onLayout] = useLayoutSize();
  const [selectedKey, setSelectedKey] = useState<number | null>(null);
  const [insists, setInsists] = useState(imported > 0);
  const columns = Math.max(3, Math.floor(((size?.width ?? 0) - 64) / TILE_WIDTH));
  const countOf = (some: readonly Plan[]): number => some.reduce((sum, { wanted }) => sum + wanted.length, 0);
  const ready = plans.filter(isReady);
  const waiting = plans.filter((plan) => plan.wanted.length > 0 && !isReady(plan));
  useDiscardQuestion(isEdited && countOf(plans) > 0, `${formatCount(countOf(plans), 'file')} will not be imported.`);

  async function submit(): Promise<void> {
    setInsists(true);
    const problem = waiting.flatMap(({ problems }) => Object.values(problems)).find(Boolean);
    if (ready.length === 0) return problem ? toast(problem, 'error') : onDone();
    for (const [, own] of groupBy(ready, ({ patient }) => patient.id)) {
      const mismatches = own.flatMap(({ wanted }) => wanted.flatMap(({ mismatch }) => mismatch ?? []));
      if (!(await confirmIdentity(own[0].patient, mismatches, 'Import anyway'))) return;
    }
    if (await confirmOnePatient(ready, presetId)) onImport(ready);
  }

  function renderRow({ item: row }: { item: Row }): ReactElement {
    const { plan } = row;
    if (!('entries' in row)) return <GroupHead batch={batch} plan={plan} earlier={row.earlier} insists={insists} />;
    const selected = row.entries.find(({ item }) => item.key === selectedKey);
    return (
      <View className={row.isLast ? 'rounded-b-card bg-surface px-4 pb-1' : 'bg-surface px-4'}>
        <View className="flex-row gap-2 pb-3">
          {Array.from({ length: columns }, (_column, at) => row.entries[at]).map((entry, at) =>
            entry ? (
              <Tile
                key={entry.item.key}
                {...{ batch, plan, entry }}
                selected={entry === selected}
                onPress={() => setSelectedKey(entry === selected ? null : entry.item.key)}
              />
            ) : (
              <View key={`gap ${at}`} className="flex-1" />
            ),
          )}
        </View>
        {selected && <FilePanel batch={batch} plan={plan} plans={plans} entry={selected} />}
      </View>
    );
  }

  const label =
    ready.length > 0 ? `Import ${formatCount(countOf(ready), 'file')}` : waiting.length > 0 ? 'Import' : 'Done';
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" onLayout={onLayout}>
      <FlatList
        testID="import-list"
        data={rowsOf(plans, columns)}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={<RefusedFiles refused={refused} />}
        contentContainerStyle={{ padding: 16 }}
        windowSize={9}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
      />
      {plans.length + refused.length + imported > 0 && !checking && (
        <View
          className="flex-row flex-wrap items-center justify-end gap-x-4 gap-y-2 border-t border-divider px-4 pt-3"
          style={{ paddingBottom: bottom + 12 }}
        >
          <Text variant="footnote" color="secondary" aria-live="polite" className="grow">
            {[
              waiting.length > 0 && `${formatCount(countOf(waiting), 'file')} still without a patient, date or episode`,
              refused.length > 0 && `${formatCount(refused.length, 'file')} left out, listed at the end`,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Button label={label} className="min-w-[200px] grow md:grow-0" onPress={submit} />
        </View>
      )}
    </View>
  );
}
