import { useTranslation } from 'react-i18next';
import { ask } from '../../components/Dialog';
import { useActions } from '../../state/useApp';
import type { Player } from '../../training/player';
import type { Run } from '../../training/runs';
import { openTest } from '../../training/tests';

type Start = () => Run | undefined;

/** A profile has one open test at most, so starting another asks whether to resume or discard it. */
export function useBeginTest(player: Player, show: (runId: string) => void): (start: Start) => void {
  const { t } = useTranslation('tests');
  const { closeRun } = useActions();
  const enter = (test: Run | undefined): void => test && show(test.plan.id);
  return (start) => {
    const open = openTest(player.runs);
    if (!open) return enter(start());
    const replaceOpenTest = (): void => {
      closeRun(open.plan.id);
      enter(start());
    };
    ask({
      title: t('open.title'),
      message: t('open.message'),
      answers: [
        { label: t('resume'), icon: 'play', onPress: () => enter(open) },
        { label: t('open.discard'), kind: 'danger', testID: 'test-discard', onPress: replaceOpenTest },
      ],
    });
  };
}
