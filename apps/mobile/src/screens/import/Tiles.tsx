import {
  afterFlip,
  afterTurn,
  calendarDateOf,
  DATE_SOURCE_NAMES,
  dateDoubt,
  fileNameOf,
  hasNoTime,
  movedToDay,
} from '@clinic-photos/domain';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { Picture } from '@/components/media/Picture';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocked } from '@/engine/lock';
import { formatCaptureDate, formatCaptureTime, today } from '@/format/dates';
import { formatBytes } from '@/format/numbers';
import { createImageSource, type ImageSource } from '@/platform/image-source';
import { cx } from '@/theme';
import { ChoiceField } from '../refile/ChoiceField';
import type { Batch } from './batch';
import type { Entry, Item, Plan } from './plan';

const KINDS: Record<Item['findings']['kind'], { name: string; icon: IconName }> = {
  photo: { name: 'Photo', icon: 'image-outline' },
  dicom: { name: 'DICOM', icon: 'scan-outline' },
  document: { name: 'PDF', icon: 'document-text-outline' },
};

export function describeDate({ date }: Pick<Entry, 'date'>): string {
  if (!date) return 'No date';
  const when = (hasNoTime(date.instant) ? formatCaptureDate : formatCaptureTime)(date.instant);
  return date.source ? `${when} (${DATE_SOURCE_NAMES[date.source]})` : when;
}

function Preview({ batch, item }: { batch: Batch; item: Item }): ReactElement {
  const [source, setSource] = useState<ImageSource | null>(null);
  const [{ key, file, path, findings }] = useState(item);
  const locked = useLocked();
  useEffect(() => {
    if (locked) return undefined;
    const wait = new AbortController();
    let made: ImageSource | null = null;
    // One that cannot be drawn keeps its icon, and the import then says why.
    batch.thumbnail({ key, file, path, findings }, wait.signal).then(
      (jpeg) => jpeg && !wait.signal.aborted && setSource((made = createImageSource(jpeg))),
      () => undefined,
    );
    return () => {
      wait.abort();
      made?.release();
      setSource(null);
    };
  }, [batch, key, file, path, findings, locked]);
  if (source) return <Picture uri={source.uri} fit="contain" orientation={item} />;
  return <Icon name={KINDS[findings.kind].icon} size={32} color="secondary" />;
}

function standingOf(
  { item, twin, date, doubt, mismatch, view }: Entry,
  chartId?: string,
): { text: string; warns?: boolean } {
  if (item.isLeftOut) return { text: 'Left out' };
  if (twin?.deleted) return { text: 'Deleted before' };
  if (twin) return { text: twin.patientId === chartId ? 'Already in chart' : 'Refiled before' };
  if (mismatch) return { text: 'Another patient?', warns: true };
  if (!date || doubt) return { text: date ? 'Check the date' : 'No date', warns: true };
  return { text: view?.name ?? KINDS[item.findings.kind].name };
}

interface EntryProps {
  batch: Batch;
  plan: Plan;
  entry: Entry;
}

export function Tile({
  batch,
  plan,
  entry,
  selected,
  onPress,
}: EntryProps & { selected: boolean; onPress: () => void }): ReactElement {
  const { item, twin } = entry;
  const { text, warns } = standingOf(entry, plan.chart?.id);
  return (
    <Touchable testID="import-file" aria-expanded={selected} onPress={onPress} className="min-w-0 flex-1">
      <View
        className={cx(
          'aspect-square items-center justify-center overflow-hidden rounded-thumb border-2 bg-fill',
          selected ? 'border-accent' : 'border-transparent',
          (item.isLeftOut || twin) && 'opacity-40',
        )}
      >
        <Preview batch={batch} item={item} />
      </View>
      <Text variant="footnote" weight="medium" color={warns ? 'warning' : 'label'} numberOfLines={1} className="pt-1">
        {text}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {fileNameOf(item.path)}
      </Text>
    </Touchable>
  );
}

function FileDay({ batch, plan, entry }: EntryProps): ReactElement {
  const own = entry.date ? calendarDateOf(entry.date.instant) : '';
  const [typed, setTyped] = useState<string | null>(null);
  const day = typed ?? own;
  const date = day !== own ? movedToDay(null, day) : null;
  const [now] = useState(Date.now);
  const doubt = date && dateDoubt(date, plan.patient, now);
  return (
    <View className="min-w-[220px] flex-1">
      <DateField
        label="This file’s date"
        value={day}
        onChange={setTyped}
        max={today()}
        error={doubt ? `This date ${doubt}` : undefined}
      />
      {date && !doubt && (
        <Button
          label="Use this date"
          size="small"
          variant="tinted"
          className="mb-3 self-start"
          onPress={() => batch.redate(plan.group, entry, day, plan.list?.id)}
        />
      )}
    </View>
  );
}

/** What can be done to one file. It opens below the file's row, so the effect is seen at once. */
export function FilePanel({ batch, plan, entry, plans }: EntryProps & { plans: readonly Plan[] }): ReactElement {
  const { group, list } = plan;
  const { item, view } = entry;
  const at = group.items.indexOf(item);
  const isPhoto = item.findings.kind === 'photo';
  const change = (changes: Partial<Item>): void => batch.changeItems([item], changes);
  const { rotation = 0, flipped = false } = item;
  // Every occlusal view is taken in a mirror, whoever the patient.
  const unlike = plans
    .flatMap(({ wanted }) => wanted.filter((other) => view && other.view?.id === view.id))
    .map((other) => other.item)
    .filter((other) => (other.rotation ?? 0) !== rotation || !!other.flipped !== flipped);
  const actions: (false | [label: string, icon: IconName, act: () => void])[] = [
    at > 0 && ['Earlier', 'arrow-back', () => batch.move(group, item, -1)],
    at < group.items.length - 1 && ['Later', 'arrow-forward', () => batch.move(group, item, 1)],
    isPhoto && ['Rotate', 'refresh', () => change(afterTurn(item))],
    isPhoto && ['Flip', 'swap-horizontal', () => change(afterFlip(item))],
    item.isLeftOut
      ? ['Put back', 'add', () => change({ isLeftOut: false })]
      : ['Leave out', 'close', () => change({ isLeftOut: true })],
    at > 0 && ['New group from here', 'cut-outline', () => batch.splitAt(group, item)],
    unlike.length > 0 &&
      item.rotation !== undefined && [
        `Same for every ${view?.name}`,
        'copy-outline',
        () => batch.changeItems(unlike, { rotation, flipped }),
      ],
  ];
  return (
    <View testID="import-panel" className="mb-3 gap-3 rounded-card bg-page px-3 pt-3">
      <Text variant="footnote" color="secondary">
        {[item.path, formatBytes(item.file.size), describeDate(entry)].join(' · ')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {actions.map(
          (action) =>
            action && (
              <Button
                key={action[0]}
                label={action[0]}
                icon={action[1]}
                variant="tinted"
                size="small"
                onPress={action[2]}
              />
            ),
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {list && isPhoto && (
          <View className="min-w-[220px] flex-1">
            <ChoiceField
              label="View"
              options={[
                ...list.views.map(({ id, name }) => ({ value: id, label: name })),
                { value: '', label: 'No view' },
              ]}
              value={view?.id ?? ''}
              onChange={(viewId) => change({ viewId })}
              hint="The photos after it go on from there."
            />
          </View>
        )}
        <FileDay key={item.key} batch={batch} plan={plan} entry={entry} />
      </View>
    </View>
  );
}
