import type { TFunction } from 'i18next';
import { ideaOf } from '../../../chess/ideas/ideaOf';
import { resistanceOf } from '../../../chess/ideas/resistance';
import type { Ply } from '../../../chess/line';
import { motifsOfMove } from '../../../chess/patterns/motifs';
import { fitting } from '../fitting';
import type { Note } from '../note';
import { defenceWordings } from './defenceWordings';
import { marksOfIdea, marksOfResistance } from './ideaMarks';
import { ideaWordings } from './ideaWordings';
import { mateNote } from './mateNote';
import { sceneOf } from './scene';
import { Voice } from './voice';

function attackNote(voice: Voice, line: readonly Ply[], index: number): Note {
  const idea = ideaOf(line, index);
  const rest = line.slice(index);
  return {
    text: fitting(ideaWordings(sceneOf(voice, rest, idea), idea)),
    patterns: motifsOfMove(rest, idea),
    marks: marksOfIdea(rest, idea),
  };
}

function defenceNote(voice: Voice, line: readonly Ply[], index: number): Note {
  const resistance = resistanceOf(line, index);
  const rest = line.slice(index - 1);
  return {
    text: fitting(defenceWordings(voice, rest, resistance)),
    marks: marksOfResistance(rest, resistance),
  };
}

/**
 * The note for the board after `line[index]`, from index 1 on. The line starts with a move of the defender's,
 * such as a puzzle's set-up move, and goes on as a forced mate against the longest defence.
 */
export function solutionNote(t: TFunction<'coach'>, line: readonly Ply[], index: number): Note {
  if (index === line.length - 1) {
    const note = mateNote(t, line[index].after);
    return { ...note, patterns: [...(note.patterns ?? []), ...motifsOfMove(line.slice(index))] };
  }
  const voice = new Voice(t, line[0].after.turn);
  return (index % 2 === 1 ? attackNote : defenceNote)(voice, line, index);
}
