import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { LevelScreen } from '../features/browse/screens/LevelScreen';
import { PuzzleMapScreen } from '../features/browse/screens/PuzzleMapScreen';
import { ThemesScreen } from '../features/browse/screens/ThemesScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { MistakesScreen } from '../features/mistakes/screens/MistakesScreen';
import { ProfileEditorScreen } from '../features/profiles/screens/ProfileEditorScreen';
import { ProfilesScreen } from '../features/profiles/screens/ProfilesScreen';
import { ProgressScreen } from '../features/progress/screens/ProgressScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { LicencesScreen } from '../features/settings/screens/LicencesScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { PracticeScreen } from '../features/solve/screens/PracticeScreen';
import { TestBuilderScreen } from '../features/tests/screens/TestBuilderScreen';
import { TestHistoryScreen } from '../features/tests/screens/TestHistoryScreen';
import { TestReviewScreen } from '../features/tests/screens/TestReviewScreen';
import { TestRunnerScreen } from '../features/tests/screens/TestRunnerScreen';
import { TestSummaryScreen } from '../features/tests/screens/TestSummaryScreen';
import { useAppStore } from '../state/useApp';
import { useSkin } from '../theme/skin';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

/** A drag from the edge file must not start the back swipe. */
const WITH_BOARD = { gestureEnabled: false };

export function AppNavigator(): ReactNode {
  const skin = useSkin();
  const animation = useReducedMotion() ? 'none' : 'default';
  const firstScreen = useAppStore().getState().player ? 'Home' : 'Profiles';
  const theme = {
    ...DefaultTheme,
    dark: skin.scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: skin.canvas },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={firstScreen} screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Profiles" component={ProfilesScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Level" component={LevelScreen} />
        <Stack.Screen name="Themes" component={ThemesScreen} />
        <Stack.Screen name="PuzzleMap" component={PuzzleMapScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} options={WITH_BOARD} />
        <Stack.Screen name="Mistakes" component={MistakesScreen} />
        <Stack.Screen name="TestBuilder" component={TestBuilderScreen} />
        <Stack.Screen name="TestRunner" component={TestRunnerScreen} options={WITH_BOARD} />
        <Stack.Screen name="TestSummary" component={TestSummaryScreen} />
        <Stack.Screen name="TestReview" component={TestReviewScreen} options={WITH_BOARD} />
        <Stack.Screen name="TestHistory" component={TestHistoryScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
