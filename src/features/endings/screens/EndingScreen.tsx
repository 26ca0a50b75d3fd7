import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { usePlayer } from '../../../state/useApp';
import { starsOn } from '../../learn/standing';
import { Chases } from '../components/Chases';
import { MethodPictures } from '../components/MethodPictures';
import { lessonIdOf } from '../merit';

/** Opens on the method until the player has given this mate once. The pictures need no table. */
export function EndingScreen({ route }: ScreenProps<'Ending'>): ReactNode {
  const { id } = route.params;
  const [isAtBoard, setAtBoard] = useState(usePlayer((player) => starsOn(player, lessonIdOf(id)) > 0));
  return isAtBoard ? <Chases id={id} /> : <MethodPictures id={id} onToBoard={() => setAtBoard(true)} />;
}
