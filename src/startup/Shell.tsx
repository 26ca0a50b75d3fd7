import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { DialogHost } from '../components/Dialog';
import { RemarkHost } from '../components/Remark';
import { CrashGuard } from '../features/recovery/components/CrashGuard';
import { SaveWatch } from '../features/recovery/components/SaveWatch';
import { RepairReportScreen } from '../features/recovery/screens/RepairReportScreen';
import { RepairScreen } from '../features/recovery/screens/RepairScreen';
import { FEATURES } from '../features/registry';
import { AppNavigator } from '../navigation/AppNavigator';
import { useActions, useApp } from '../state/useApp';
import { SkinContext } from '../theme/skin';
import { FONTS } from '../theme/typography';
import { useBrowserPage } from './useBrowserPage';
import { useChosenSkin } from './useChosenSkin';

function Content(): ReactNode {
  const phase = useApp((state) => state.phase);
  const report = useApp((state) => state.repairReport);
  const hasPlayer = useApp((state) => state.player !== undefined);
  if (phase !== 'ready') return <RepairScreen />;
  return report ? (
    <RepairReportScreen report={report} />
  ) : (
    <AppNavigator sets={FEATURES} firstScreen={hasPlayer ? 'Home' : 'Profiles'} />
  );
}

/** Keeps the splash screen up until the storage and the fonts are in. */
export function Shell(): ReactNode {
  const skin = useChosenSkin();
  const [fontsLoaded, fontError] = useFonts({ ...FONTS, ...Ionicons.font });
  const { open } = useActions();
  // After the fonts are asked for, so that they load while the history is added up.
  useEffect(() => void open(), [open]);
  const isOpening = useApp((state) => state.phase === 'opening');
  const canDraw = !isOpening && (fontsLoaded || fontError !== null);
  useBrowserPage();
  useEffect(() => {
    if (canDraw) SplashScreen.hide();
  }, [canDraw]);
  if (!canDraw) return null;
  const barInk = skin.scheme === 'dark' ? 'light' : 'dark';
  return (
    <SkinContext value={skin}>
      <StatusBar style={barInk} />
      <NavigationBar style={barInk} />
      <SaveWatch>
        <CrashGuard>
          <Content />
        </CrashGuard>
      </SaveWatch>
      <DialogHost />
      <RemarkHost />
    </SkinContext>
  );
}
