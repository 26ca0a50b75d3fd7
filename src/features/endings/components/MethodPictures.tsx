import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EndingId } from '../../../chess/endings/material';
import { LessonStrip } from '../../learn/components/LessonStrip';
import { PictureView } from '../../learn/components/PictureView';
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
  const strip = <LessonStrip length={steps.length} at={at} isPassed />;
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
      shortcut={
        isLast && !steps[at].line
          ? undefined
          : { label: t('toBoard'), testID: 'ending-play', onPress: onToBoard }
      }
    />
  );
}
