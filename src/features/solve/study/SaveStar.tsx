import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { useActions, usePlayer } from '../../../state/useApp';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size, tinted } from '../../../theme/tokens';

interface Props {
  readonly puzzleId: string;
  /** Spoken, where a list has many stars to tell apart. */
  readonly label?: string;
}

export function SaveStar({ puzzleId, label }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const styles = useSheet();
  const { savePart } = useActions();
  const isStarred = usePlayer((player) => player.saved.includes(puzzleId));
  const toggle = (): void =>
    savePart('saved', (saved) =>
      saved.includes(puzzleId) ? saved.filter((id) => id !== puzzleId) : [puzzleId, ...saved],
    );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isStarred}
      aria-label={label ?? t('star')}
      testID="solve-star"
      onPress={toggle}
      style={[layout.centre, styles.button, isStarred && styles.starred]}
    >
      <Icon name={isStarred ? 'star' : 'star-outline'} tone={isStarred ? 'star' : 'ink'} />
    </Touchable>
  );
}

const useSheet = skinnedSheet((skin) => ({
  button: {
    width: size.iconButton,
    height: size.iconButton,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: skin.line,
    backgroundColor: skin.raised,
  },
  starred: tinted(skin.star),
}));
