import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { BlurContext } from '@/components/media/Picture';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import { useCan, useStatus } from '@/engine';
import { useDirectory } from '@/hooks/useDirectory';
import { ImportCardButton } from '@/screens/import/ImportCardButton';
import { InterruptedImport } from '@/screens/import/interrupted';
import { ArrivalCard, usualCardHeight } from './ArrivalCard';
import { BlurSwitch, useBlurred } from './BlurSwitch';
import { useLatestPatients } from './useLatestPatients';

const PATIENTS_SHOWN = 12;
const UNFILED_SHOWN = 4;
const TWO_COLUMNS_FROM = 900;
const GAP = 16;
const ABOVE_FIRST_PICTURES = 120;

/** The clinic's latest photos, by patient, as they arrive. */
export function JustIn(): ReactElement {
  const patients = useLatestPatients(PATIENTS_SHOWN);
  const bundles = useDirectory((directory) => directory.bundles);
  const canWrite = useCan('writeCharts');
  const unfiled = (canWrite ? bundles : [])
    .filter(({ reason }) => reason === 'unidentified')
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
    .slice(0, UNFILED_SHOWN);
  const cards = [
    ...unfiled.map(({ id }) => ({ chartId: id, patient: null })),
    ...patients.map((patient) => ({ chartId: patient.id, patient })),
  ];
  const blurred = useBlurred();
  const firstSync = useStatus((status) => status.firstSyncProgress !== null);
  // A covered screen measures 0, and keeps its last width so that its scroll position holds.
  const [whole, setWhole] = useState(0);
  const columns = whole >= TWO_COLUMNS_FROM ? 2 : 1;
  const width = Math.floor((whole + GAP) / columns - GAP);
  const [furthestScroll, setFurthestScroll] = useState(0);
  const reach = furthestScroll + useWindowDimensions().height - ABOVE_FIRST_PICTURES;
  const cardsSeen = columns * Math.ceil(reach / (usualCardHeight(width) + GAP));

  return (
    <Screen
      scroll
      width="wide"
      className="px-4 pb-8 pt-1"
      onScrollTo={(offset) => setFurthestScroll(Math.max(furthestScroll, offset))}
    >
      {canWrite && <InterruptedImport />}
      <View className="flex-row justify-end">
        {cards.length > 0 && <BlurSwitch />}
        <ImportCardButton />
      </View>
      <View
        testID="just-in"
        onLayout={({ nativeEvent }) => setWhole(nativeEvent.layout.width || whole)}
        className="grow"
      >
        {cards.length > 0 ? (
          <BlurContext value={blurred}>
            {' '}
            <View className="flex-row flex-wrap" style={{ gap: GAP }}>
              {width > 0 &&
                cards.map((card, index) => (
                  <ArrivalCard key={card.chartId} {...card} width={width} seen={index < cardsSeen} />
                ))}
            </View>
          </BlurContext>
        ) : firstSync ? (
          <SkeletonRows count={4} />
        ) : (
          <EmptyState
            icon="images-outline"
            title="No photos yet"
            message="Photos taken on the clinic’s phones appear here by themselves, the latest first."
          />
        )}
      </View>
    </Screen>
  );
}
