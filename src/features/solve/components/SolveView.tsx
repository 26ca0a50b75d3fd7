import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Puzzle } from '../../../catalogue/puzzle';
import { remark } from '../../../components/Remark';
import { useActions, useApp } from '../../../state/useApp';
import { nextPuzzle } from '../../../training/next';
import type { Action } from '../frame/ButtonRow';
import type { Session } from '../useSession';
import type { Heading, Way } from '../way';
import { Trainer } from './Trainer';

interface Props extends Heading {
  readonly session: Session;
  readonly exits: { readonly primary: Action; readonly others: readonly Action[] };
}

/** The way of practice. */
export function SolveView({ session: { puzzle, source }, exits }: Props): ReactNode {
  const { t } = useTranslation(['common', 'practice']);
  const clock = useApp((state) => state.clock);
  const { rememberPuzzle } = useActions();
  const way: Way<Puzzle> = {
    rules: { rated: true, hints: true },
    allowsRetry: true,
    next: (player, after) => nextPuzzle(player, source, clock.now(), after),
    heading: ({ level, indexInGroup }) => ({
      context: t(`levels.${level}`),
      title: t('puzzleNumber', { number: indexInGroup }),
    }),
    onOpen: (opened) => rememberPuzzle(opened, source),
    exit: { ...exits.others[1], icon: 'grid-outline' },
    ending: { label: t('done'), onPress: () => remark(t(`practice:noneLeft.${source.kind}`)) },
  };
  return <Trainer way={way} first={puzzle} />;
}
