import { MINUTE_MS } from '@clinic-photos/domain';
import type { AuditEvent } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/format/clock-time';
import { formatCaptureTime } from '@/format/dates';
import { cx } from '@/theme';
import { AUDIT_WORDING, describeActor, describeEvent } from './audit-wording';
import type { Names } from './audit-wording';

/** What happened offline has two times. */
function describeTime({ at, receivedAt }: AuditEvent): string {
  const apart = Math.abs(Date.parse(receivedAt) - Date.parse(at)) > MINUTE_MS;
  return apart ? `${formatClockTime(at)} · received ${formatClockTime(receivedAt)}` : formatClockTime(at);
}

export function AuditRow({
  event,
  names,
  divider,
}: {
  event: AuditEvent;
  names: Names;
  divider: boolean;
}): ReactElement {
  const { icon, tone } = AUDIT_WORDING[event.action];
  const details = [
    event.capturedAt && `Taken ${formatCaptureTime(event.capturedAt)} · file ${event.targetId.slice(0, 8)}`,
    event.reason && (['user', 'device'].includes(event.targetType) ? event.reason : `Reason: ${event.reason}`),
  ].filter(Boolean);
  return (
    <View testID="audit-event" className={cx('flex-row gap-3 px-4 py-3', divider && 'border-b border-divider/60')}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="subhead" weight="medium" className="shrink">
            {describeEvent(event, names)}
          </Text>
          {event.mrn !== null && <Badge label={`MRN ${event.mrn}`} />}
        </View>
        {details.length > 0 && (
          <Text variant="footnote" selectable>
            {details.join('\n')}
          </Text>
        )}
        <Text variant="footnote" color="secondary">
          {`${describeActor(event, names)}\n${describeTime(event)}`}
        </Text>
      </View>
    </View>
  );
}
