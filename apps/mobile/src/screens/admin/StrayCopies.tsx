import type { ListedCopy } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { errorMessage } from '@/components/error-message';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { formatDate } from '@/format/dates';
import { describeStrayCopy } from '@/screens/bridge/wording';
import { cx } from '@/theme';
import { Section } from './AdminPage';
import { useStrayCopies, useTickOff } from './queries';

const PLACES = { pacs: 'the PACS', folder: 'the folder' } as const;

function StrayCopyRow({ copy, divider }: { copy: ListedCopy; divider: boolean }): ReactElement {
  const { mutate, isPending } = useTickOff(copy.id);
  const title = `${copy.mrn ? `MRN ${copy.mrn}` : 'Needs filing'} · ${formatDate(copy.date)}`;

  async function tickOff(): Promise<void> {
    const question = {
      title: `Is it gone from ${PLACES[copy.output]}?`,
      message: `${title}. It then leaves this list.`,
    };
    if (!(await confirm({ ...question, confirmLabel: 'Yes, it is gone' }))) return;
    mutate(undefined, { onError: (error) => toast(errorMessage(error), 'error') });
  }

  return (
    <View
      testID="stray-copy"
      className={cx(
        'flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 px-4 py-3',
        divider && 'border-b border-divider/60',
      )}
    >
      <View className="shrink grow basis-64 flex-row items-center gap-3">
        <IconTile icon="trash-outline" tone="warning" />
        <View className="flex-1 gap-1">
          <Text variant="callout" weight="medium">
            {title}
          </Text>
          <Text variant="footnote" color="secondary" selectable>
            {`${describeStrayCopy(copy)}\nDelivered by ${copy.bridgeLabel}`}
          </Text>
        </View>
      </View>
      <Button
        label="Removed"
        aria-label={`Removed: ${title}`}
        icon="checkmark"
        size="small"
        variant="tinted"
        loading={isPending}
        onPress={tickOff}
      />
    </View>
  );
}

/** What a bridge delivered and cannot take back, until someone has removed it. */
export function StrayCopies(): ReactElement {
  const { data } = useStrayCopies();
  const copies = [...(data?.items ?? [])].sort((one, other) =>
    (one.mrn + one.date).localeCompare(other.mrn + other.date),
  );
  const more = data?.nextCursor ? ' (more follow as these are ticked off)' : '';
  return (
    <>
      {(['pacs', 'folder'] as const).map((output) => (
        <Section key={output} title={`To remove from ${PLACES[output]}${more}`}>
          {copies
            .filter((copy) => copy.output === output)
            .map((copy, at, { length }) => (
              <StrayCopyRow key={copy.id} copy={copy} divider={at < length - 1} />
            ))}
        </Section>
      ))}
    </>
  );
}
