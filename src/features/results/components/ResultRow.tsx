import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { overlookedBy } from '../../../catalogue/answers';
import { findProblem } from '../../../catalogue/findProblem';
import { isPuzzle, mateLength } from '../../../catalogue/puzzle';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { STATUS_ICONS } from '../../../components/statusIcons';
import { useIsPainted } from '../../../components/useIsPainted';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import { useApp } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import type { Attempt } from '../../../training/attempt';
import { RowBoard } from './RowBoard';

interface Props {
  readonly attempt: Attempt;
  /** False where the screen's title has said it for every row. */
  readonly namesOversight?: boolean;
  readonly testID?: string;
  readonly onPress: () => void;
}

/** One result in a list. Its board, and what a wrong move overlooked, follow the first frame. */
export function ResultRow({ attempt, namesOversight = true, testID = 'result', onPress }: Props): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const skin = useSkin();
  const formats = useFormats();
  const problem = useApp((state) => findProblem(state.catalogue, attempt.puzzleId));
  const wrongMove = namesOversight && attempt.wrongMove;
  const isPainted = useIsPainted();
  const oversight = useMemo(
    () => isPainted && problem && wrongMove && overlookedBy(problem, wrongMove.step, wrongMove.uci),
    [isPainted, problem, wrongMove],
  );
  if (!problem) return null;
  const status = attempt.result === 'solved' ? 'solved' : 'failed';
  const name = isPuzzle(problem) ? t('common:puzzleNumber', { number: problem.indexInGroup }) : t('exercise');
  const facts = [t(`common:status.${status}`), stopwatchText(attempt.activeMs)];
  if (attempt.rated) facts.push(formats.ratingChange(attempt.ratingDelta, status === 'failed'));
  return (
    <Row
      leading={<RowBoard problem={problem} isDrawn={isPainted} />}
      title={`${t('common:mateIn', { length: mateLength(problem) })} · ${name}`}
      caption={`${oversight ? `${t(`overlooked.${oversight}`)}\n` : ''}${facts.join(' · ')}`}
      testID={testID}
      style={styles.row}
      onPress={onPress}
    >
      <Icon name={STATUS_ICONS[status]} size={20} color={skin.status[status].ink} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.tight, paddingLeft: space.tight, paddingRight: 10 },
});
