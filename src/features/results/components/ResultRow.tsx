import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { overlookedBy } from '../../../catalogue/answers';
import { findProblem } from '../../../catalogue/findProblem';
import { isPuzzle, mateLength } from '../../../catalogue/puzzle';
import { Icon } from '../../../components/Icon';
import { PuzzleThumbnail } from '../../../components/PuzzleThumbnail';
import { Row } from '../../../components/Row';
import { STATUS_ICONS } from '../../../components/statusIcons';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import { useApp } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import type { Attempt } from '../../../training/attempt';

const BOARD_SIZE = 64;

interface Props {
  readonly attempt: Attempt;
  readonly testID?: string;
  readonly onPress: () => void;
}

/** One result in a list. A failure says what the move overlooked. */
export function ResultRow({ attempt, testID = 'result', onPress }: Props): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const skin = useSkin();
  const formats = useFormats();
  const problem = useApp((state) => findProblem(state.catalogue, attempt.puzzleId));
  if (!problem) return null;
  const { wrongMove } = attempt;
  const status = attempt.result === 'solved' ? 'solved' : 'failed';
  const oversight = wrongMove && overlookedBy(problem, wrongMove.step, wrongMove.uci);
  const name = isPuzzle(problem) ? t('common:puzzleNumber', { number: problem.indexInGroup }) : t('exercise');
  const facts = [t(`common:status.${status}`), stopwatchText(attempt.activeMs)];
  if (attempt.rated) facts.push(formats.ratingChange(attempt.ratingDelta, status === 'failed'));
  return (
    <Row
      leading={<PuzzleThumbnail puzzle={problem} size={BOARD_SIZE} />}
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
