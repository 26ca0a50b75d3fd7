import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EndingId } from '../../../chess/endings/material';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { IconTile } from '../../../components/Tile';
import { useSkin } from '../../../theme/skin';
import { StarSummary } from '../../learn/components/StarSummary';
import type { Chase } from '../chase';
import { meritOf, targetsFrom } from '../merit';

interface Props {
  readonly id: EndingId;
  readonly chase: Chase;
  readonly onAfresh: (from: 'board' | 'method') => void;
}

export function ChaseSummary({ id, chase, onAfresh }: Props): ReactNode {
  const { t } = useTranslation(['endings', 'common']);
  const navigation = useNavigation();
  const stars = meritOf(chase, id);
  const targets = targetsFrom(chase.start, id);
  const moves = chase.rounds.length;
  const account = [
    t(moves > targets.quickest ? 'summary.score' : 'summary.quickest', { ...targets, moves }),
    chase.aids > 0 && t('summary.aids', { count: chase.aids }),
    stars < 3 && t('summary.forThree', targets),
  ];
  return (
    <StarSummary
      heading={{ context: t('title'), title: t(`names.${id}`) }}
      stars={stars}
      caption={account.filter(Boolean).join('\n')}
      footer={
        <>
          <Button
            label={t('newPosition')}
            icon="refresh"
            testID="summary-again"
            onPress={() => onAfresh('board')}
          />
          <Button
            label={t('common:done')}
            icon="checkmark"
            kind="secondary"
            testID="summary-done"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <Row
        leading={<IconTile icon="book-outline" accent={useSkin().cardAccent.learn} />}
        title={t('method')}
        caption={t('summary.methodCaption')}
        testID="summary-method"
        onPress={() => onAfresh('method')}
      />
    </StarSummary>
  );
}
