import type { Status } from '../training/status';
import type { IconName } from './Icon';

/** Each status has a mark as well as a colour, for players who cannot tell red from green. */
export const STATUS_ICONS: Readonly<Record<Status, IconName>> = {
  solved: 'checkmark',
  failed: 'close',
  failedThenSolved: 'refresh',
  unseen: 'ellipse-outline',
};
