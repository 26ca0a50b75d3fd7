import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardChoice } from '../../../components/CardChoice';
import { useSkin } from '../../../theme/skin';
import type { Player } from '../../../training/player';
import { countsOf } from '../../../training/progress';
import { TEST_SOURCES, type TestSource } from '../../../training/runPlan';

interface Props {
  readonly player: Player;
  readonly value: TestSource;
  readonly onChange: (source: TestSource) => void;
}

export function SourceChoice({ player: { profile, progress }, value, onChange }: Props): ReactNode {
  const { t } = useTranslation(['tests', 'common']);
  const { cardAccent } = useSkin();
  const sources = {
    mistakes: {
      icon: 'refresh',
      accent: cardAccent.mistakes,
      caption: t('available', { count: progress.mistakes.length }),
    },
    new: {
      icon: 'shuffle',
      accent: cardAccent.tests,
      caption: t('common:counts.unseen', { count: countsOf(progress, profile.level).unseen }),
    },
  } as const;
  return (
    <CardChoice
      label={t('source.label')}
      testID="source"
      options={TEST_SOURCES}
      value={value}
      onChange={onChange}
      faceOf={(source) => ({ ...sources[source], title: t(`source.${source}`) })}
    />
  );
}
