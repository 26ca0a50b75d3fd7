import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { remark } from '../components/Remark';
import { useApp } from '../state/useApp';
import { nextPuzzle, type Place } from '../training/next';
import type { Player } from '../training/player';

/** Opens the first puzzle of a drill, or says that it has none. */
export function useOpenPlace(player: Player): (place: Place) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useApp((state) => state.clock);
  return (place) => {
    const puzzle = nextPuzzle(player, place, clock.now());
    if (puzzle) navigation.navigate('Practice', { puzzleId: puzzle.id, place });
    else remark(t(`noneLeft.${place.kind}`));
  };
}
