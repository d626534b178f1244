import { seriesOf } from '@clinic-photos/domain';
import type { Media, Pair } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCaptureDate, formatCaptureTime, formatDate } from '@/format/dates';
import { formatSubject, PHASE_NAMES } from '@/format/media';
import { useClinicLists } from '@/hooks/useDirectory';
import { ROLE_NAMES, ROLES } from './captions';
import type { Role } from './captions';

const FIRST_SHOWN = 12;
const MORE_SHOWN = 48;

interface GroupProps {
  title: string;
  photos: readonly Media[];
  pair: Pair;
  onPick: (media: Media) => void;
}

function Group({ title, photos, pair, onPick }: GroupProps): ReactElement | null {
  const [count, setCount] = useState(FIRST_SHOWN);
  const lists = useClinicLists();
  if (photos.length === 0) return null;
  return (
    <View className="px-3 pb-2">
      <Text variant="footnote" weight="semibold" color="secondary" heading={3} className="px-1 pb-1">
        {title}
      </Text>
      <View className="flex-row flex-wrap">
        {photos.slice(0, count).map((media) => {
          const role = ROLES.find((each) => pair[each].id === media.id);
          const name = [
            role && ROLE_NAMES[role],
            PHASE_NAMES[media.phase],
            formatCaptureTime(media.capturedAt),
            formatSubject(media, lists),
          ];
          return (
            <Touchable
              key={media.id}
              testID="photo-choice"
              aria-label={name.filter(Boolean).join(', ')}
              onPress={() => onPick(media)}
              className="w-1/4 p-1"
            >
              <View className="aspect-square justify-end overflow-hidden rounded-thumb">
                <Thumbnail media={media} />
                {role && (
                  <Text variant="caption" weight="semibold" color="on-fill" className="bg-accent-fill text-center">
                    {ROLE_NAMES[role]}
                  </Text>
                )}
              </View>
              <Text variant="caption" weight="medium" className="pt-1">
                {PHASE_NAMES[media.phase]}
              </Text>
              <Text variant="caption2" color="secondary">
                {formatCaptureDate(media.capturedAt)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {photos.length > count && (
        <Button label="Show more" variant="plain" size="small" onPress={() => setCount(count + MORE_SHOWN)} />
      )}
    </View>
  );
}

interface PhotoChooserProps {
  chart: Chart;
  pair: Pair;
  role: Role;
  onPair: (pair: Pair) => void;
  onClose: () => void;
}

/** Every photo of the patient, after those that show what the other photo shows. */
export function PhotoChooser({ chart, pair, role, onPair, onClose }: PhotoChooserProps): ReactElement {
  const other = pair[role === 'before' ? 'after' : 'before'];
  const sameView = seriesOf(other, chart);
  const listed = new Set(sameView.length > 1 ? sameView : []);
  const rest = chart.media.filter((media) => media.kind === 'photo' && !listed.has(media));

  function pick(media: Media): void {
    onClose();
    onPair(media.id === other.id ? { before: pair.after, after: pair.before } : { ...pair, [role]: media });
  }

  return (
    <Sheet visible title={`Choose the ${role} photo`} onClose={onClose}>
      <Group title="Same view" photos={[...listed]} pair={pair} onPick={pick} />
      {chart.episodes.map(({ id, title, procedureDate }) => (
        <Group
          key={id}
          title={`${title} · ${formatDate(procedureDate)}`}
          photos={rest.filter(({ episodeId }) => episodeId === id)}
          pair={pair}
          onPick={pick}
        />
      ))}
    </Sheet>
  );
}
