import { type PartChange, type PartName, partNamed } from '../training/parts';
import type { Player } from '../training/player';
import { type ActionContext, withPlayer } from './appData';

export interface PartActions {
  /** For the active profile. `change` gives a record's new value, or the entry to add to a log. */
  savePart<Name extends PartName & keyof Player>(
    name: Name,
    change: (current: Player[Name], player: Player) => PartChange<Name>,
  ): void;
}

export function partActions({ get, set, store }: ActionContext): PartActions {
  return {
    savePart(name, change) {
      const { player } = get();
      if (!player) return;
      const current: unknown = player[name];
      const changed = change(player[name], player);
      if (changed === current) return;
      store.savePart(player.profile.id, name, changed);
      const value = partNamed(name).kind === 'log' ? [current, [changed]].flat() : changed;
      set(withPlayer(get(), { ...player, [name]: value }));
    },
  };
}
