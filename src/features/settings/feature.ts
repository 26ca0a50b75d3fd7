import type { Feature } from '../feature';
import { settingsLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    Settings: undefined;
    About: undefined;
    Licences: undefined;
  }
}

export const settings: Feature = {
  locales: settingsLocales,
  screens: {
    Settings: () =>
      (require('./screens/PreferencesScreen') as typeof import('./screens/PreferencesScreen'))
        .PreferencesScreen,
    About: () => (require('./screens/AboutScreen') as typeof import('./screens/AboutScreen')).AboutScreen,
    Licences: () =>
      (require('./screens/LicencesScreen') as typeof import('./screens/LicencesScreen')).LicencesScreen,
  },
};
