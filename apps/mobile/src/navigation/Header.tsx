import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useSideListWidth } from './side-list';

function BackButton({ modal }: { modal: boolean }): ReactElement {
  const navigation = useNavigation();
  const goBack = (): void => navigation.goBack();
  return modal ? (
    <Button label="Cancel" variant="plain" size="small" onPress={goBack} />
  ) : (
    <IconButton icon="chevron-back" label="Back" onPress={goBack} />
  );
}

/** Drawn here from the stack's usual options, so that a phone and a browser show the same header. */
export function Header({ options }: { options: NativeStackNavigationOptions }): ReactElement {
  const { key } = useRoute();
  const canGoBack = useNavigationState((state) => state.routes[0]?.key !== key);
  const title = typeof options.headerTitle === 'string' ? options.headerTitle : options.title;
  const { headerLargeTitle: large, headerLeft, headerRight, headerBackVisible = true, presentation } = options;
  const besideList = useSideListWidth() > 0;
  const back = canGoBack && headerBackVisible && <BackButton modal={presentation === 'modal'} />;
  if (large && besideList && !canGoBack) {
    return (
      <Text variant="title1" heading={1} className="px-4 pb-3 pt-5">
        {title}
      </Text>
    );
  }
  return (
    <View className="wide:pt-3">
      <View className="min-h-[52px] flex-row items-center gap-2 px-2">
        <View className={large ? 'flex-1 flex-row' : 'min-w-[84px] grow basis-0 flex-row'}>
          {headerLeft ? headerLeft({ canGoBack }) : back}
        </View>
        {!large && !!title && (
          <Text variant="headline" heading={1} numberOfLines={1} className="shrink">
            {title}
          </Text>
        )}
        <View
          className={large ? 'flex-row items-center' : 'min-w-[84px] grow basis-0 flex-row items-center justify-end'}
        >
          {headerRight?.({ canGoBack })}
        </View>
      </View>
      {large && (
        <Text variant="largeTitle" heading={1} className="px-4 pb-2">
          {title}
        </Text>
      )}
    </View>
  );
}
