import type { Feature } from '../feature';
import { settingsLocales } from './locales';
import { AboutScreen } from './screens/AboutScreen';
import { LicencesScreen } from './screens/LicencesScreen';
import { SettingsScreen } from './screens/SettingsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Settings: undefined;
    About: undefined;
    Licences: undefined;
  }
}

export const settings: Feature = {
  locales: settingsLocales,
  screens: { Settings: SettingsScreen, About: AboutScreen, Licences: LicencesScreen },
};
