import { BUILT_IN_SHOT_LISTS, isBuiltInView } from '@clinic-photos/domain';
import type { ShotView } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDirectory } from '@/hooks/useDirectory';
import { cx } from '@/theme';
import { Guide } from '../guides/Guide';

interface ViewChooserProps {
  chosen: readonly ShotView[];
  onChange: (views: ShotView[]) => void;
}

/** Every known view, once. The order of choosing is the order of shooting. */
export function ViewChooser({ chosen, onChange }: ViewChooserProps): ReactElement {
  const clinicLists = useDirectory(({ shotLists }) => shotLists);
  const named = [...clinicLists.flatMap(({ views }) => views), ...chosen].filter(({ id }) => !isBuiltInView(id));
  const groups = [
    { name: 'The clinic’s own views', views: [...new Map(named.map((view) => [view.id, view])).values()] },
    ...BUILT_IN_SHOT_LISTS.map(({ id, name, views }) => ({
      name,
      views: views.filter((view) => view.id.startsWith(id)),
    })),
  ].filter(({ views }) => views.length > 0);

  return (
    <View className="gap-4 pb-4">
      {groups.map(({ name, views }) => (
        <View key={name} className="gap-1">
          <Text variant="headline" heading>
            {name}
          </Text>
          <View className="-mx-1 flex-row flex-wrap">
            {views.map((view) => {
              const place = chosen.findIndex(({ id }) => id === view.id) + 1;
              return (
                <Touchable
                  key={view.id}
                  role="checkbox"
                  aria-checked={place > 0}
                  aria-label={`${name}: ${view.name}`}
                  onPress={() => onChange(place > 0 ? chosen.filter(({ id }) => id !== view.id) : [...chosen, view])}
                  className="w-1/5 gap-1 p-1"
                >
                  <View
                    className={cx(
                      'aspect-[3/4] rounded-card border-2 bg-black',
                      place > 0 ? 'border-capture' : 'border-transparent',
                    )}
                  >
                    <Guide viewId={view.id} small />
                    {place > 0 && (
                      <View className="absolute -right-1 -top-1 min-w-6 items-center rounded-full bg-capture-fill p-1">
                        <Text variant="caption" weight="bold" color="on-fill">
                          {place}
                        </Text>
                      </View>
                    )}
                  </View>
                  <Text variant="caption2" numberOfLines={2} className="text-center">
                    {view.name}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </View>
      ))}
    </View>
  );
}
