import type { MediaKind } from '@clinic-photos/domain';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { formatCaptureDate, formatCaptureTime } from '@/format/dates';
import { formatBytes } from '@/format/numbers';
import { cx, useColors } from '@/theme';
import { foreignPatientId } from './batch';
import type { Batch, Item } from './batch';
import type { Findings } from './inspect';

const KINDS: Record<MediaKind, { name: string; icon: IconName }> = {
  photo: { name: 'Photo', icon: 'image-outline' },
  dicom: { name: 'DICOM', icon: 'scan-outline' },
  document: { name: 'PDF', icon: 'document-text-outline' },
};

function describe(item: Item): string {
  if (item.state === 'checking') return 'Checking…';
  if (item.state === 'refused') return item.problem;
  const { kind, capturedAt } = item.findings;
  const date = capturedAt ? (kind === 'photo' ? formatCaptureTime : formatCaptureDate)(capturedAt) : 'No date';
  return [KINDS[kind].name, formatBytes(item.file.size), item.state === 'imported' ? 'Imported' : date].join(' · ');
}

function patientWarning(findings: Findings, mrn: string): string | null {
  const id = foreignPatientId(findings, mrn);
  const name = findings.kind === 'dicom' && findings.summary.patientName?.replace(/[\^=]+/g, ' ').trim();
  return id && `Patient ID ${id} is not this MRN.${name ? ` The file names ${name}.` : ''}`;
}

interface FileRowProps {
  batch: Batch;
  item: Item;
  mrn: string;
  divider: boolean;
}

export const FileRow = memo(function FileRow({ batch, item, mrn, divider }: FileRowProps): ReactElement {
  const colors = useColors();
  const { state, file } = item;
  const refused = state === 'refused';
  const warning = item.state === 'ready' && patientWarning(item.findings, mrn);
  const icon = 'findings' in item ? KINDS[item.findings.kind].icon : refused ? 'alert-circle' : 'document-outline';
  return (
    <View
      testID="import-file"
      className={cx('flex-row items-center gap-3 py-2.5 pl-3 pr-1', divider && 'border-t border-divider/60')}
    >
      <IconTile icon={icon} tone={refused ? 'danger' : warning ? 'warning' : 'accent'} />
      <View className="flex-1 gap-0.5">
        <Text variant="callout" weight="medium" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="footnote" color={refused ? 'danger' : 'secondary'}>
          {describe(item)}
        </Text>
        {!!warning && (
          <Text variant="footnote" color="warning" weight="medium">
            {warning}
          </Text>
        )}
      </View>
      <View className="h-11 w-11 items-center justify-center">
        {state === 'importing' && <ActivityIndicator color={colors.secondary} aria-label="Importing" />}
        {state === 'imported' && <Icon name="checkmark-circle" size={24} color="success" />}
        {state !== 'importing' && state !== 'imported' && (
          <IconButton icon="close" color="secondary" label={`Remove ${file.name}`} onPress={() => batch.remove(item)} />
        )}
      </View>
    </View>
  );
});
