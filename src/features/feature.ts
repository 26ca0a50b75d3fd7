import type { ComponentType } from 'react';
import type { Locales } from '../i18n/strings';
import type { ScreenSet } from '../navigation/routes';
import type { Day } from '../training/days';
import type { Player } from '../training/player';

export interface OnHome {
  readonly player: Player;
  readonly today: Day;
}

/** A slim row that Home shows only while it applies. */
export interface HomeRow {
  applies(onHome: OnHome): boolean;
  /** As the first row, it stands above Continue. */
  readonly isWayIn?: boolean;
  readonly Row: ComponentType<OnHome>;
}

/** All that the rest of the app knows of a feature. */
export interface Feature extends ScreenSet {
  readonly locales: Locales;
  /** Full width, under Continue. */
  readonly homePanel?: ComponentType<OnHome>;
  readonly homeRows?: readonly HomeRow[];
  readonly homeCard?: ComponentType<OnHome>;
}
