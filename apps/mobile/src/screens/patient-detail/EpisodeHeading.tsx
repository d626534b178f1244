import type { Episode } from '@clinic-photos/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useCan } from '@/engine';
import { formatDate } from '@/format/dates';

export function EpisodeHeading({ episode }: { episode: Episode }): ReactElement {
  const navigation = useNavigation();
  const canWrite = useCan('writeCharts');
  const ids = { patientId: episode.patientId, episodeId: episode.id };
  return (
    <View className="flex-row items-center rounded-t-card border-b border-fill bg-surface py-3 pl-4 pr-2">
      <View className="flex-1">
        <Text variant="title3" heading>
          {episode.title}
        </Text>
        <Text variant="footnote" color="secondary">{`Procedure date ${formatDate(episode.procedureDate)}`}</Text>
      </View>
      {canWrite && (
        <>
          <IconButton
            icon="create-outline"
            label={`Edit episode ${episode.title}`}
            onPress={() => navigation.navigate('EditEpisode', ids)}
          />
          <IconButton
            icon="camera-outline"
            label={`Add photos to ${episode.title}`}
            onPress={() => navigation.navigate('Capture', ids)}
          />
        </>
      )}
    </View>
  );
}
