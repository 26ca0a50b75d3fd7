import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useSkin } from '../theme/skin';
import type { Routes, Screens, ScreenSet } from './routes';
import { useScreenAnimation } from './useScreenAnimation';

const Stack = createNativeStackNavigator();

const NO_BACK_SWIPE = { gestureEnabled: false };

function entriesFor(screens: Screens = {}, options?: NativeStackNavigationOptions): ReactNode[] {
  return Object.entries(screens).map(([name, load]) => (
    <Stack.Screen key={name} name={name} getComponent={load as () => ComponentType} options={options} />
  ));
}

interface Props {
  readonly sets: readonly ScreenSet[];
  readonly firstScreen: keyof Routes;
}

export function AppNavigator({ sets, firstScreen }: Props): ReactNode {
  const skin = useSkin();
  const animation = useScreenAnimation();
  const theme = {
    ...DefaultTheme,
    dark: skin.scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: skin.canvas },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={firstScreen} screenOptions={{ headerShown: false, animation }}>
        {sets.flatMap((set) => [...entriesFor(set.screens), ...entriesFor(set.boardScreens, NO_BACK_SWIPE)])}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
