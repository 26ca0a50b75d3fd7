import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { boardLocales } from '../board/locales';
import { FEATURES } from '../features/registry';
import { DeviceContext, type DeviceServices } from '../features/solve/deviceServices';
import { createTranslator } from '../i18n/translator';
import { createLiveState } from '../state/liveState';
import type { StateServices } from '../state/services';
import { LiveStateContext } from '../state/useApp';
import { Shell } from './Shell';

/** All that the app takes from the world outside it. */
export type Services = StateServices & DeviceServices;

const LOCALES = [boardLocales, ...FEATURES.map(({ locales }) => locales)];

export function App({ services }: { readonly services: Services }): ReactNode {
  const [liveState] = useState(() => createLiveState(services));
  const [translator] = useState(() => createTranslator(services.device.locale, LOCALES));
  return (
    <LiveStateContext value={liveState}>
      <DeviceContext value={services}>
        <I18nextProvider i18n={translator}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <Shell />
          </SafeAreaProvider>
        </I18nextProvider>
      </DeviceContext>
    </LiveStateContext>
  );
}
