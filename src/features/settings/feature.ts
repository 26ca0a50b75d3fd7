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
    Settings: () => require('./screens/PreferencesScreen').PreferencesScreen,
    About: () => require('./screens/AboutScreen').AboutScreen,
    Licences: () => require('./screens/LicencesScreen').LicencesScreen,
  },
};
