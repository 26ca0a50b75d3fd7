import type { Level } from '../catalogue/puzzle';
import { withoutDetour } from '../training/bookmarks';
import { type Player, restorePlayer, withoutHistory, withProfile } from '../training/player';
import {
  checkProfileForm,
  DEFAULT_ELO,
  editedProfile,
  formOf,
  newProfile,
  type Profile,
  type ProfileCheck,
  type ProfileForm,
} from '../training/profile';
import type { Appearance, Settings } from '../training/settings';
import { type ActionContext, findPlayer, withoutPlayer, withPlayer } from './appData';
import { partActions } from './partActions';

export interface ProfileActions {
  /** What the editor starts with, for a stored profile or a new one. It changes nothing. */
  draftProfile(profileId?: string): ProfileForm;
  /** Creates or edits by the form's id, so saving twice makes one profile. The first becomes active. */
  saveProfile(form: ProfileForm): ProfileCheck;
  deleteProfile(profileId: string): void;
  chooseProfile(profileId: string): void;
  setLevel(level: Level): void;
  changeSettings(change: Partial<Settings>): void;
  setAppearance(appearance: Appearance): void;
}

export function profileActions(context: ActionContext): ProfileActions {
  const { get, set, store, clock, newId } = context;
  const { savePart } = partActions(context);

  function create(profile: Profile): void {
    const saved = withoutHistory(profile);
    const player = restorePlayer(saved, get().catalogue);
    store.createProfile(saved);
    set(get().players.length === 0 ? { players: [player], player } : withPlayer(get(), player));
  }

  function edit(player: Player, profile: Profile): void {
    store.updateProfile(profile);
    set(withPlayer(get(), withProfile(player, profile)));
  }

  return {
    draftProfile(profileId) {
      const profile = findPlayer(get().players, profileId)?.profile;
      return profile ? formOf(profile) : { id: newId(), name: '', elo: String(DEFAULT_ELO) };
    },

    saveProfile(form) {
      const profiles = get().players.map((player) => player.profile);
      const check = checkProfileForm(form, profiles);
      if (!check.ok || get().phase !== 'ready') return check;
      const existing = findPlayer(get().players, form.id);
      if (existing) edit(existing, editedProfile(existing.profile, check.details, check.startRating));
      else create(newProfile(check.details, profiles, clock.now()));
      return check;
    },

    deleteProfile(profileId) {
      if (!findPlayer(get().players, profileId)) return;
      store.deleteProfile(profileId);
      set(withoutPlayer(get(), profileId));
    },

    chooseProfile: (profileId) => set({ player: findPlayer(get().players, profileId) }),

    setLevel(level) {
      const { player } = get();
      if (!player || player.profile.level === level) return;
      const bookmarks = withoutDetour(player.bookmarks);
      if (bookmarks.length < player.bookmarks.length)
        store.savePart(player.profile.id, 'bookmarks', bookmarks);
      edit({ ...player, bookmarks }, { ...player.profile, level });
    },

    changeSettings: (change) => savePart('settings', (settings) => ({ ...settings, ...change })),

    setAppearance(appearance) {
      if (get().phase !== 'ready') return;
      store.saveAppearance(appearance);
      set({ appearance });
    },
  };
}
