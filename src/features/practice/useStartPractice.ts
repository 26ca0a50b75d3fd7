import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { remark } from '../../components/Remark';
import { useApp } from '../../state/useApp';
import { nextPuzzle } from '../../training/next';
import type { Player } from '../../training/player';
import type { PracticeSource } from '../../training/practiceSource';

/** Opens the first puzzle of a drill, or says that it has none. */
export function useStartPractice(player: Player): (source: PracticeSource) => void {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const clock = useApp((state) => state.clock);
  return (source) => {
    const puzzle = nextPuzzle(player, source, clock.now());
    if (puzzle) navigation.navigate('Practice', { puzzleId: puzzle.id, source });
    else remark(t(`noneLeft.${source.kind}`));
  };
}
