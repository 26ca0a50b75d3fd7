import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EndingId } from '../../../chess/endings/material';
import { PictureView } from '../../learn/components/PictureView';
import { StepStrip } from '../../solve/frame/StepStrip';
import { marksOfBox } from '../boxMarks';
import { METHODS } from '../method/methods';

interface Props {
  readonly id: EndingId;
  readonly onToBoard: () => void;
}

export function MethodPictures({ id, onToBoard }: Props): ReactNode {
  const { t } = useTranslation(['endings', 'learn']);
  const steps = METHODS[id];
  const [at, setAt] = useState(0);
  const isLast = at === steps.length - 1;
  const strip = (
    <StepStrip
      steps={steps.map((_, index) => (index <= at ? 'solved' : 'ahead'))}
      label={t('learn:step', { number: at + 1, whole: steps.length })}
    />
  );
  return (
    <PictureView
      key={at}
      step={steps[at]}
      marksIn={steps[at].showsBox ? marksOfBox : undefined}
      heading={{ context: t('title'), title: t(`names.${id}`), strip }}
      onward={{
        label: t(isLast ? 'learn:buttons.nowYou' : 'learn:buttons.next'),
        icon: 'arrow-forward',
        testID: `lesson-next-${at}`,
        onPress: isLast ? onToBoard : () => setAt(at + 1),
      }}
      resume={
        isLast && !steps[at].line
          ? undefined
          : { label: t('toBoard'), testID: 'ending-play', onPress: onToBoard }
      }
    />
  );
}
