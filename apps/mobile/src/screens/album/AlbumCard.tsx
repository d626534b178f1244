import { consentOf } from '@clinic-photos/domain';
import type { FiledPair } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useChart } from '@/hooks/useChart';
import { useViewLog } from '@/hooks/useViewLog';
import type { Navigation } from '@/navigation/routes';
import { intervalOf } from '@/screens/compare/captions';
import { filedState } from '@/screens/compare/opening';
import { PairThumbnails } from '@/screens/compare/FiledComparisonRow';
import { describeConsent } from '@/screens/consent/ConsentScreen';
import { Identifiers } from '@/screens/patient-list/Identifiers';

const PAIR_SHAPE = 1.5;
const WORDS_HEIGHT = 110;

interface AlbumCardProps extends FiledPair {
  width: number;
  /** It has been in sight, so its pictures count as a view of the patient. */
  seen: boolean;
}

export const AlbumCard = memo(function AlbumCard({
  patientId,
  comparisonId,
  width,
  seen,
}: AlbumCardProps): ReactElement {
  const { navigate } = useNavigation<Navigation>();
  const { chart } = useChart(patientId);
  const comparison = chart?.comparisons.find(({ id }) => id === comparisonId);
  const filed = chart && comparison && filedState(comparison, chart);
  useViewLog({ targetType: 'patient', targetId: patientId, patientId }, seen && !!filed?.pair);
  const height = width / PAIR_SHAPE;
  if (!chart?.patient || !filed?.pair) {
    return (
      <View className="justify-center rounded-card bg-fill p-4" style={{ width, height: height + WORDS_HEIGHT }}>
        <Text color="secondary" className="text-center">
          {filed?.notice}
        </Text>
      </View>
    );
  }

  const states = Object.values(consentOf(chart));
  const episode = chart.episodes.find(({ id }) => id === comparison?.episodeId);
  return (
    <Touchable
      testID="album-card"
      onPress={() => navigate('Compare', { patientId, comparisonId })}
      className="rounded-card bg-surface p-1.5"
      style={{ width }}
    >
      <View style={{ height }}>
        <PairThumbnails pair={filed.pair} />
      </View>
      <View className="gap-0.5 p-2.5">
        <Text variant="headline" numberOfLines={1}>
          {episode?.title ?? 'Comparison'}
        </Text>
        <Text variant="subhead" numberOfLines={1}>
          {`${intervalOf(filed.pair)} · ${chart.patient.fullName}`}
        </Text>
        <Identifiers patient={chart.patient} />
        <Badge
          label={`Consent: ${describeConsent(chart)}`}
          tone={states.includes('withdrawn') ? 'warning' : states.includes('given') ? 'success' : 'neutral'}
          className="mt-1 self-start"
        />
      </View>
    </Touchable>
  );
});
