import type { Feature } from '../feature';
import { profilesLocales } from './locales';
import { ProfileEditorScreen } from './screens/ProfileEditorScreen';
import { ProfilesScreen } from './screens/ProfilesScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Profiles: undefined;
    ProfileEditor: { profileId?: string };
  }
}

export const profiles: Feature = {
  locales: profilesLocales,
  screens: { Profiles: ProfilesScreen, ProfileEditor: ProfileEditorScreen },
};
