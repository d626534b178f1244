import type { Annotation, Bundle, Comparison, Media } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { describeMarks } from '@/components/annotations/words';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatCaptureDate } from '@/format/dates';
import { useChart } from '@/hooks/useChart';
import { PairThumbnails } from '@/screens/compare/FiledComparisonRow';
import { MarkedPhoto } from './MarkedPhoto';

type FindPhoto = (id: string) => Media | undefined;

function Work({ title, remark, children }: { title: string; remark: string; children: ReactNode }): ReactElement {
  return (
    <Card className="mb-3 gap-2 p-4">
      <View>
        <Text variant="headline" heading>
          {title}
        </Text>
        <Text variant="footnote" color="secondary">
          {remark}
        </Text>
      </View>
      {children}
    </Card>
  );
}

function HeldAnnotation({ annotation, photo }: { annotation: Annotation; photo: Media | undefined }): ReactElement {
  const remark = photo ? 'Filing makes this the photo’s latest version.' : 'Its photo is no longer in this chart.';
  return (
    <Work title={`Annotation · ${describeMarks(annotation.items)}`} remark={remark}>
      {photo && <MarkedPhoto media={photo} annotation={annotation} />}
    </Work>
  );
}

function HeldComparison({ comparison, find }: { comparison: Comparison; find: FindPhoto }): ReactElement {
  const [before, after] = [find(comparison.beforeMediaId), find(comparison.afterMediaId)];
  const pair = before && after && { before, after };
  const remark = pair
    ? `${formatCaptureDate(before.capturedAt)} – ${formatCaptureDate(after.capturedAt)}`
    : 'One of its photos is no longer in this chart.';
  return (
    <Work title="Comparison" remark={remark}>
      {pair && (
        <View className="aspect-[2/1]">
          <PairThumbnails pair={pair} />
        </View>
      )}
      {!!comparison.note && <Text variant="subhead">{comparison.note}</Text>}
    </Work>
  );
}

/** The annotations and comparisons that filing would add, on their photos, which may lie in the patient's chart. */
export function HeldWork({ chart, bundle }: { chart: Chart; bundle: Bundle }): ReactElement | null {
  const { chart: patientChart, error } = useChart(bundle.suggestedPatientId ?? bundle.id);
  if (!patientChart && !error) return null;
  const photos = [...chart.media, ...(patientChart?.media ?? [])];
  const find: FindPhoto = (id) => photos.find((photo) => photo.id === id);
  return (
    <View testID="held-work">
      {chart.heldAnnotations.map((annotation) => (
        <HeldAnnotation key={annotation.id} annotation={annotation} photo={find(annotation.mediaId)} />
      ))}
      {chart.comparisons.map((comparison) => (
        <HeldComparison key={comparison.id} comparison={comparison} find={find} />
      ))}
    </View>
  );
}
