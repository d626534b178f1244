import type { Media, Patient } from '@clinic-photos/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { MediaTile } from '@/components/media/MediaTile';
import { useUploadLook } from '@/components/media/upload-state';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatClockTime } from '@/format/clock-time';
import { PHASE_NAMES } from '@/format/media';
import { inlineName } from '@/format/names';
import { formatCount } from '@/format/numbers';
import { useChart } from '@/hooks/useChart';
import { useDirectory } from '@/hooks/useDirectory';
import { useViewLog } from '@/hooks/useViewLog';
import { Identifiers } from '@/screens/patient-list/Identifiers';
import { latestVisit } from './arrivals';

const PADDING = 16;
const GAP = 6;
const SMALLEST_TILE = 104;
const HEAD_AND_FOOT = 134;

function tilesIn(width: number): { across: number; side: number } {
  const row = width - 2 * PADDING + GAP;
  const across = Math.max(3, Math.floor(row / (SMALLEST_TILE + GAP)));
  return { across, side: row / across - GAP };
}

export function usualCardHeight(width: number): number {
  return tilesIn(width).side + HEAD_AND_FOOT;
}

function distinct(names: string[]): string {
  return [...new Set(names)].join(', ');
}

function Summary({ latest, visit }: { latest: Media; visit: Media[] }): ReactElement {
  const staff = useDirectory((directory) => directory.staff);
  const upload = useUploadLook(visit.find(({ uploadState }) => uploadState !== 'stored') ?? latest);
  const count = formatCount(visit.length, visit.every(({ kind }) => kind === 'photo') ? 'photo' : 'file');
  const authors = distinct(visit.map(({ capturedBy }) => inlineName(staff.get(capturedBy)?.displayName ?? 'Unknown')));
  return (
    <View className="flex-row items-center gap-3 px-4 pb-4 pt-3">
      <View className="flex-1 gap-0.5">
        <Text variant="footnote" weight="medium" numberOfLines={1}>
          {`${count} · ${distinct(visit.map(({ phase }) => PHASE_NAMES[phase]))}`}
        </Text>
        <Text variant="footnote" color="secondary" numberOfLines={2}>
          {[authors, latest.receivedAt && formatClockTime(latest.receivedAt)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Badge label={upload.label} tone={upload.tone} icon={upload.icon} />
    </View>
  );
}

interface ArrivalCardProps {
  chartId: string;
  /** Null for photos that were shot before their patient was known. */
  patient: Patient | null;
  width: number;
  /** It has been in sight, so its pictures count as a view of the patient, as a chart's do. */
  seen: boolean;
}

export const ArrivalCard = memo(function ArrivalCard({
  chartId,
  patient,
  width,
  seen,
}: ArrivalCardProps): ReactElement {
  const navigation = useNavigation();
  const media = useChart(chartId).chart?.media;
  const visit = useMemo(() => latestVisit(media ?? []), [media]);
  const { across, side } = tilesIn(width);
  useViewLog({ targetType: 'patient', targetId: chartId, patientId: chartId }, seen && visit.length > 0);
  const openChart = (): void =>
    patient
      ? navigation.navigate('PatientDetail', { patientId: chartId })
      : navigation.navigate('FileBundle', { bundleId: chartId });
  const open = ({ id }: Media): void =>
    patient ? navigation.navigate('MediaViewer', { patientId: chartId, mediaId: id }) : openChart();

  return (
    <Card testID="arrival" style={{ width }}>
      <Touchable onPress={openChart} className="flex-row items-center gap-3 rounded-t-card bg-surface px-4 py-3">
        {patient ? <Avatar name={patient.fullName} size={40} /> : <IconTile icon="help" tone="warning" />}
        <View className="flex-1 gap-0.5">
          <Text variant="headline" numberOfLines={1}>
            {patient?.fullName ?? 'Which patient?'}
          </Text>
          {patient ? (
            <Identifiers patient={patient} />
          ) : (
            <Text variant="footnote" color="secondary">
              Shot first, and not yet filed
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={16} color="outline" />
      </Touchable>
      <View className="flex-row px-4" style={{ gap: GAP, height: side }}>
        {visit.slice(0, across).map((file) => (
          <View key={file.id} style={{ width: side }}>
            <MediaTile media={file} onPress={open} />
          </View>
        ))}
      </View>
      {visit[0] ? <Summary latest={visit[0]} visit={visit} /> : <View className="h-[66px]" />}
    </Card>
  );
});
