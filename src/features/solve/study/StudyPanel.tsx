import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag } from '../../../chess/patterns/tags';
import { size } from '../../../theme/tokens';
import { useLargeText } from '../../../theme/useLargeText';
import type { Study } from '../../../training/solving/study';
import { PANEL_HEIGHT } from '../frame/arrangement';
import type { InlineActionProps } from '../frame/InlineAction';
import { NoteCard } from '../frame/NoteCard';
import { useArrangement } from '../frame/useArrangement';
import { AnnotatedLine } from './AnnotatedLine';
import { MoveList } from './MoveList';
import { StepRow } from './StepRow';
import type { StudyNote } from './studyNote';
import type { StudyActions } from './useStudy';

/** The note gets a fourth line before the moves get a second row. */
const NOTE_LINE = 21;

interface Props {
  readonly study: Study;
  readonly note: StudyNote;
  readonly actions: StudyActions;
  readonly onPattern?: (pattern: Tag) => void;
}

/** The note on the position, over the row of moves. */
export const StudyPanel = memo(function StudyPanel({ study, note, actions, onPattern }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const { isSideBySide, isTight, panelHeight } = useArrangement();
  const spareRows = Math.floor((panelHeight - PANEL_HEIGHT.withPills - NOTE_LINE) / size.touch);
  const rows = useLargeText() ? 1 : 1 + spareRows;
  const showsEveryNote = isSideBySide && panelHeight >= PANEL_HEIGHT.withEveryNote;

  const whatIf: InlineActionProps = {
    label: t('whatIf.action'),
    icon: 'git-branch-outline',
    testID: 'solve-what-if',
    onPress: actions.invite,
  };
  const turn = (): InlineActionProps | undefined => {
    const { own, mistake, view } = study;
    if (!own && !mistake) return isTight ? { ...whatIf, isGlyph: true } : undefined;
    const other = view === 'mistake' ? 'solution' : 'mistake';
    const to = own ? view : other;
    const way = { testID: `solve-${to}`, onPress: () => actions.turnTo(to) };
    if (!own && to === 'solution') return { ...way, label: t('result.solution') };
    return { ...way, label: t(`moves.backTo.${to}`), icon: 'arrow-undo-outline', isGlyph: !showsEveryNote };
  };

  const head = { note, action: whatIf, onPattern };
  return (
    <>
      {showsEveryNote ? (
        <AnnotatedLine {...head} study={study} onStep={actions.stepTo} />
      ) : (
        <NoteCard {...head} testID={note.topic} />
      )}
      <StepRow study={study} onStep={actions.stepBy} turn={turn()}>
        {!showsEveryNote && <MoveList study={study} rows={rows} onStep={actions.stepTo} />}
      </StepRow>
    </>
  );
});
