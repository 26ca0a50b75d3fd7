import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Celebration } from '../../../components/Celebration';
import { Screen } from '../../../components/Screen';
import { IconTile } from '../../../components/Tile';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { usePlayer } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { ResultList } from '../../results/components/ResultList';
import { ScoreTiles } from '../../results/components/ScoreTiles';
import { useSource } from '../useSource';

export function PracticeSummaryScreen({ route }: ScreenProps<'PracticeSummary'>): ReactNode {
  const { t } = useTranslation(['practice', 'results', 'common']);
  const skin = useSkin();
  const { source, made } = route.params;
  const { name, returnThere } = useSource(source);
  const playerName = usePlayer((player) => player.profile.name);
  const firstTries = made.filter(
    (attempt) => made.find(({ puzzleId }) => puzzleId === attempt.puzzleId) === attempt,
  );
  const failures = firstTries.filter(({ result }) => result === 'failed');
  return (
    <Screen
      top={<TitleBar overline={playerName} title={name} />}
      footer={
        <Button label={t('common:done')} icon="checkmark" testID="summary-done" onPress={returnThere} />
      }
    >
      <Celebration
        emblem={<IconTile icon="checkmark-done" accent={skin.status.solved.ink} size={64} />}
        title={t('theEnd')}
        caption={t(`noneLeft.${source.kind}`)}
        isQuiet={failures.length * 2 > firstTries.length}
      />
      <ScoreTiles attempts={firstTries} />
      <ResultList label={t('results:worthALook')} attempts={failures} context={name} />
    </Screen>
  );
}
