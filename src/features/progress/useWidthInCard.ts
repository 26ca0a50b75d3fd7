import { useWideRoom } from '../../components/Columns';
import { size, space } from '../../theme/tokens';

/** What a card in one of the columns leaves for a drawing. */
export function useWidthInCard(): number {
  return useWideRoom().columnWidth - 2 * (space.base + size.border);
}
