import type { Catalogue } from '../catalogue/catalogue';
import type { Opened, RepairReport } from '../storage/opening';
import type { Player } from '../training/player';
import { compareProfiles } from '../training/profile';
import type { Appearance } from '../training/settings';
import type { StateServices } from './services';

/** `hanging`: an opening or a Repair still waits for the storage. `repairFailed`: Repair could read nothing. */
export type OpeningPhase = 'opening' | 'hanging' | 'repairing' | 'repairFailed' | Opened['status'];

export interface AppData {
  readonly phase: OpeningPhase;
  /** Empty until the phase is `ready`. */
  readonly catalogue: Catalogue;
  /** Every profile, oldest first. All are held in memory, so choosing one reads nothing. */
  readonly players: readonly Player[];
  /** The active one of `players`. */
  readonly player: Player | undefined;
  readonly appearance: Appearance;
  /** Set from a write that fails or hangs until everything has landed. */
  readonly unsaved: 'failing' | 'hanging' | undefined;
  /** Saving goes on in the room that the reserve gave up. */
  readonly isStorageNearlyFull: boolean;
  /** Set by a successful Repair, until it is dismissed. */
  readonly repairReport: RepairReport | undefined;
}

export interface ActionContext extends StateServices {
  get(): AppData;
  set(change: Partial<AppData>): void;
}

type Roster = Pick<AppData, 'players' | 'player'>;

export function findPlayer(players: readonly Player[], profileId: string | undefined): Player | undefined {
  return players.find((player) => player.profile.id === profileId);
}

export function withoutPlayer({ players, player }: Roster, profileId: string): Roster {
  const others = players.filter((each) => each.profile.id !== profileId);
  return { players: others, player: findPlayer(others, player?.profile.id) };
}

/** Adds the player, or replaces the one with the same profile id. */
export function withPlayer(roster: Roster, changed: Player): Roster {
  const players = [...withoutPlayer(roster, changed.profile.id).players, changed];
  players.sort((first, second) => compareProfiles(first.profile, second.profile));
  return { players, player: findPlayer(players, roster.player?.profile.id) };
}
