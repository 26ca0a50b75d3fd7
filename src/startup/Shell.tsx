import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogHost } from '../components/Dialog';
import { showToast, ToastHost } from '../components/Toast';
import { CrashGuard } from '../features/recovery/components/CrashGuard';
import { RepairReportScreen } from '../features/recovery/screens/RepairReportScreen';
import { RepairScreen } from '../features/recovery/screens/RepairScreen';
import { AppNavigator } from '../navigation/AppNavigator';
import { useApp } from '../state/useApp';
import { PaletteContext } from '../theme/palette';
import { FONTS } from '../theme/typography';
import { useBrowserPage } from './useBrowserPage';
import { useChosenPalette } from './useChosenPalette';

function Content(): ReactNode {
  const phase = useApp((state) => state.phase);
  const report = useApp((state) => state.repairReport);
  if (phase !== 'ready') return <RepairScreen />;
  return report ? <RepairReportScreen report={report} /> : <AppNavigator />;
}

/** Keeps the splash screen up until the storage and the fonts are in. */
export function Shell(): ReactNode {
  const { t } = useTranslation('recovery');
  const palette = useChosenPalette();
  const [fontsLoaded, fontError] = useFonts({ ...FONTS, ...Ionicons.font });
  const isOpening = useApp((state) => state.phase === 'opening');
  const savesFailing = useApp((state) => state.savesFailing);
  const canDraw = !isOpening && (fontsLoaded || fontError !== null);
  useBrowserPage();
  useEffect(() => {
    if (canDraw) SplashScreen.hide();
  }, [canDraw]);
  useEffect(() => {
    if (savesFailing) showToast(t('saveFailed'));
  }, [savesFailing, t]);
  if (!canDraw) return null;
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      <CrashGuard>
        <Content />
      </CrashGuard>
      <DialogHost />
      <ToastHost />
    </PaletteContext>
  );
}
