import { roleCan } from '@clinic-photos/domain';
import type { Role } from '@clinic-photos/domain';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { InitialState, LinkingOptions, NavigationState, Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { APP_NAME } from '@/components/StandalonePage';
import { useLocked } from '@/engine/lock';
import { PALETTES, useScheme } from '@/theme';
import { Frame } from './Frame';
import { Header } from './Header';
import { BehindLock, LOCK_IS_IN_FRONT_SCREEN, LockCover } from './lock';
import type { ParamList, RouteName } from './routes';
import { Shell } from './Shell';
import { useSideListWidth } from './side-list';
import { ROOT_ROUTES, ROUTES } from './tables';

const Stack = createNativeStackNavigator<ParamList>();

const THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
} satisfies Record<string, Theme>;

// A screen's title can be a patient's name, which must stay out of the browser's history.
const FIXED_TITLE = { formatter: (): string => APP_NAME };
const NO_STOCK_HEADER = { header: (): null => null };
// A swipe on the lock would close the screen behind it.
const WHILE_LOCKED = { ...NO_STOCK_HEADER, gestureEnabled: false };

/** The root comes first. */
function routesOpenTo(role: Role | null): RouteName[] {
  return [...new Set([...ROOT_ROUTES, ...(Object.keys(ROUTES) as RouteName[])])].filter((name) => {
    const { permission } = ROUTES[name];
    return permission === 'signedOut' ? role === null : role !== null && roleCan(role, permission);
  });
}

function linkingFor(names: RouteName[]): LinkingOptions<ParamList> {
  const screens = Object.fromEntries(names.map((name) => [name, ROUTES[name].path]));
  return { prefixes: [], config: { path: 'app', initialRouteName: names[0], screens } };
}

function RouteFrame({
  options,
  children,
}: {
  options: NativeStackNavigationOptions;
  children: ReactNode;
}): ReactElement {
  const bare = options.headerShown === false;
  const sideList = useSideListWidth();
  const focused = useIsFocused();
  const locked = useLocked();
  // A tablet presents a modal over the list.
  const besideList = !bare && (Platform.OS === 'web' || options.presentation !== 'modal');
  return (
    <View className="flex-1" style={{ paddingLeft: besideList ? sideList : 0 }}>
      <BehindLock>
        <Frame focused={focused && !locked} black={bare} header={!bare && <Header options={options} />}>
          {children}
        </Frame>
      </BehindLock>
      {LOCK_IS_IN_FRONT_SCREEN && focused && <LockCover />}
    </View>
  );
}

interface NavigatorProps {
  /** Null when nobody is signed in. */
  role: Role | null;
  initialState?: InitialState;
  onStateChange?: (state: NavigationState | undefined) => void;
}

/** Holds only the screens that the role may open, so no address leads to another. */
export function Navigator({ role, initialState, onStateChange }: NavigatorProps): ReactElement {
  const names = useMemo(() => routesOpenTo(role), [role]);
  const locked = useLocked();
  const container = useNavigationContainerRef();
  const linking = useMemo(() => linkingFor(names), [names]);
  return (
    <NavigationContainer
      theme={THEMES[useScheme()]}
      linking={linking}
      documentTitle={FIXED_TITLE}
      ref={container}
      initialState={initialState}
      onStateChange={onStateChange}
      onReady={() => onStateChange?.(container.getRootState())}
    >
      <Stack.Navigator
        screenOptions={locked ? WHILE_LOCKED : NO_STOCK_HEADER}
        layout={({ state, descriptors, children }) => {
          if (role === null) return <>{children}</>;
          const front = state.routes[state.index];
          const covered = descriptors[front?.key ?? '']?.options.headerShown === false;
          return (
            <Shell front={front} covered={covered}>
              {children}
            </Shell>
          );
        }}
        screenLayout={({ options, children }) => <RouteFrame options={options}>{children}</RouteFrame>}
      >
        {names.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={ROUTES[name].component as ComponentType}
            options={ROUTES[name].options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
