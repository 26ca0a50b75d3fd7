import type { Ply } from '../../../chess/line';
import { toOf } from '../../../chess/move';
import { COLOR_NAMES } from '../../../chess/piece';
import type { Position } from '../../../chess/position';
import { isCheckmate } from '../../../chess/rules';
import type { Judgement } from '../../../training/solving/judgement';
import { movesLeftAfter } from '../../../training/solving/play';
import { lineOf, shownPosition, type Study } from '../../../training/solving/study';
import { mateNote } from '../../coach/ideas/mateNote';
import { solutionNote } from '../../coach/ideas/solutionNote';
import { arrowOf, type Note, taggedMove } from '../../coach/note';
import { playOnNote } from '../../coach/playOnNote';
import { wrongMoveNote } from '../../coach/wrongMoveNote';
import { castlingWords } from '../castlingWords';
import { sentences, type Voices } from '../voices';

export interface StudyNote extends Note {
  readonly topic?: 'refutation' | 'why-mate';
}

function sideToMove({ t }: Voices, { turn }: Position): string {
  return t(`sides.${COLOR_NAMES[turn]}`);
}

/** After a move of the defender's in the solution: what is left to find, and not how. */
function taskWords(voices: Voices, study: Study, index: number): string {
  const ply = study.solution[index];
  const task = voices.t('study.task', {
    defender: sideToMove(voices, ply.before),
    move: taggedMove(ply),
    solver: sideToMove(voices, ply.after),
    length: movesLeftAfter(study, index + 1),
  });
  return sentences(task, castlingWords(voices.t, ply.after));
}

/** Of a move of the player's. `isAnswered` when the board shows the reply to it. */
function judgedNote(
  voices: Voices,
  study: Study,
  played: Ply,
  judgement: Judgement,
  isAnswered: boolean,
): StudyNote {
  const { t, coach } = voices;
  switch (judgement.kind) {
    case 'right': {
      const task = isAnswered ? taskWords(voices, study, study.solution.indexOf(played) + 1) : undefined;
      const text = sentences(t('right', { move: taggedMove(played, 'good') }), task);
      return { text, pill: { text: t('study.rightMove'), mood: 'good' } };
    }
    case 'wrong': {
      const note = wrongMoveNote(coach, judgement.refutation);
      return { ...note, marks: isAnswered ? undefined : note.marks, topic: 'refutation' };
    }
    case 'playedOn': {
      const toCome = isAnswered ? [] : judgement.sequel.slice(0, 1);
      return {
        ...playOnNote(coach, judgement.playedOn),
        marks: toCome.map(({ move }) => arrowOf(move, 'defence')),
      };
    }
  }
}

/** Of the position after the ply at `index` of the study's line. */
export function noteOnPly(voices: Voices, study: Study, index: number): StudyNote {
  const { t, coach } = voices;
  const { solution, judgements, mistake, own, knowsSolution } = study;
  const line = lineOf(study);
  const ply = line[index];
  const isSolution = ply === solution[index];
  // What was said of a right move belongs to the line in which the player found it.
  const judgementOf = (played: Ply): Judgement | undefined =>
    own || !isSolution ? judgements.get(played) : undefined;

  const judgement = judgementOf(ply);
  if (isCheckmate(ply.after) && judgements.get(line[index - 1])?.kind !== 'wrong') {
    const pill =
      judgement?.kind === 'right' ? judgedNote(voices, study, ply, judgement, false).pill : undefined;
    const note = isSolution ? solutionNote(coach, solution, index) : mateNote(coach, ply.after);
    return { ...note, pill, topic: 'why-mate' };
  }
  if (judgement) return judgedNote(voices, study, ply, judgement, false);
  const answered = judgementOf(line[index - 1]);
  if (answered?.sequel[0] === ply) return judgedNote(voices, study, line[index - 1], answered, true);

  if (ply === mistake?.line[mistake.at]) {
    const marks = [{ kind: 'wrong', square: toOf(ply.move) } as const, arrowOf(ply.move, 'wrong')];
    return { text: '', marks };
  }
  if (own?.isUnanswered && index === line.length - 1)
    return { text: t('study.thinking', { side: sideToMove(voices, ply.after) }) };
  if (index > 0 && knowsSolution) return solutionNote(coach, isSolution ? solution : line, index);
  if (index % 2 === 1) return { text: t('right', { move: taggedMove(ply, 'good') }) };
  return {
    text: sentences(taskWords(voices, study, index), knowsSolution ? undefined : t('study.tryAgain')),
  };
}

/** Of the position on the board. */
export function studyNote(voices: Voices, study: Study): StudyNote {
  const { t } = voices;
  const { shown, view, own } = study;
  if (study.isInvited) {
    const side = COLOR_NAMES[shownPosition(study).turn];
    return { label: t('study.label.invited'), text: t(`whatIf.invite.${side}`) };
  }
  const solver = !own && view === 'mistake' ? 'yours' : 'solver';
  const mover = shown % 2 === 0 ? solver : 'defender';
  const label = t(`study.label.${shown < 2 ? 'position' : mover}`);
  if (shown === 0) return { label, text: t('study.beforeSetUp', { move: taggedMove(lineOf(study)[0]) }) };
  return { label, ...noteOnPly(voices, study, shown - 1) };
}
