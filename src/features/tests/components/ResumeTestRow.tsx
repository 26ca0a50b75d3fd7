import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SlimRow } from '../../../components/SlimRow';
import { useSkin } from '../../../theme/skin';
import type { Player } from '../../../training/player';
import { openTest } from '../../../training/tests';

export function ResumeTestRow({ player }: { readonly player: Player }): ReactNode {
  const { t } = useTranslation(['tests', 'results']);
  const skin = useSkin();
  const navigation = useNavigation();
  const test = openTest(player.runs);
  if (!test) return null;
  return (
    <SlimRow
      icon="clipboard-outline"
      accent={skin.cardAccent.tests}
      title={t('resume')}
      caption={t('results:puzzleInRun', {
        number: test.answers.length + 1,
        size: test.plan.puzzleIds.length,
      })}
      testID="test-resume"
      onPress={() => navigation.navigate('TestRunner', { runId: test.plan.id })}
    />
  );
}
