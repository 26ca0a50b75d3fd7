import type { Feature } from '../feature';
import { profilesLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    Profiles: undefined;
    ProfileEditor: { profileId?: string };
  }
}

export const profiles: Feature = {
  locales: profilesLocales,
  screens: {
    Profiles: () =>
      (require('./screens/ProfilesScreen') as typeof import('./screens/ProfilesScreen')).ProfilesScreen,
    ProfileEditor: () =>
      (require('./screens/ProfileEditorScreen') as typeof import('./screens/ProfileEditorScreen'))
        .ProfileEditorScreen,
  },
};
