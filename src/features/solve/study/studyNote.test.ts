import { finish } from '../../../../test/coach/deviations';
import { seededRandom } from '../../../../test/fakes/seeded';
import { loadBundledCatalogue } from '../../../catalogue/bundled';
import { solverTurns } from '../../../chess/line';
import { fromOf, toOf } from '../../../chess/move';
import { isCheckmate, legalMoves } from '../../../chess/rules';
import { formatSan } from '../../../chess/san';
import { formatUci } from '../../../chess/uci';
import { createTranslator } from '../../../i18n/translator';
import { judge } from '../../../training/solving/judgement';
import { replay, startPlay } from '../../../training/solving/play';
import {
  beginStudy,
  invite,
  lineOf,
  lineToJudge,
  shownPosition,
  stepTo,
  tryMove,
  turnTo,
  withJudgement,
} from '../../../training/solving/study';
import { coachLocales } from '../../coach/locales';
import { solveLocales } from '../locales';
import { studyNote } from './studyNote';

const PUZZLES = 15;
const translator = createTranslator('es', [solveLocales, coachLocales]);
const voices = { t: translator.getFixedT(null, 'solve'), coach: translator.getFixedT(null, 'coach') };
const random = seededRandom(11);
const anyOf = (list) => list[Math.floor(random() * list.length)];

function answered(study) {
  const line = lineToJudge(study);
  return line ? withJudgement(study, line, finish(judge(study, line))) : study;
}

/** Fails a bundled puzzle, and then does whatever the screen offers, asking for the solution half-way. */
function wander() {
  const puzzle = anyOf(loadBundledCatalogue().puzzles);
  const { solution } = startPlay(puzzle);
  const missed = anyOf(solverTurns(solution));
  const ownMoves = [anyOf(legalMoves(missed.before))];
  const move = (study) => {
    const position = shownPosition(study);
    const right = study.solution.find(({ before }) => before === position);
    ownMoves.push(right && random() < 0.4 ? right.move : anyOf(legalMoves(position)));
    return tryMove(study, ownMoves.at(-1));
  };
  const step = (study) => stepTo(study, Math.floor(random() * (lineOf(study).length + 1)));
  const events = [move, move, step, step, invite, (study) => turnTo(study, study.view)];

  let study = beginStudy(
    puzzle,
    replay(puzzle, { step: solution.indexOf(missed), uci: formatUci(ownMoves[0]) }),
  );
  return Array.from({ length: 12 }, (_, turn) => {
    study = answered(turn === 0 ? study : turn === 7 ? turnTo(study, 'solution') : anyOf(events)(study));
    const unplayed = solverTurns(solution).slice(solverTurns(solution).indexOf(missed));
    const secrets = study.knowsSolution ? [] : unplayed.filter((ply) => !ownMoves.includes(ply.move));
    return { id: puzzle.id, study, note: studyNote(voices, study), secrets };
  });
}

const stops = Array.from({ length: PUZZLES }, wander).flat();
const faultsBy = (isFault) => stops.filter(isFault).map(({ id, note }) => `${id}: ${note.text}`);

test('wherever the player goes, the line is a game and the note is a whole sentence', () => {
  const isBroken = (line) => line.some((ply, index) => index > 0 && ply.before !== line[index - 1].after);
  expect(faultsBy(({ study }) => isBroken(lineOf(study)))).toEqual([]);
  expect(faultsBy(({ note }) => !/[.?!]$/.test(note.text) || /\{\{|\$t\(|undefined/.test(note.text))).toEqual(
    [],
  );
});

test('why it is mate is only said of a mate on the board', () => {
  expect(faultsBy(({ note }) => note.topic === 'why-mate')).not.toEqual([]);
  expect(
    faultsBy(({ study, note }) => note.topic === 'why-mate' && !isCheckmate(shownPosition(study))),
  ).toEqual([]);
});

test('until the player asks, no sentence, arrow or line shows a move of the solution', () => {
  const shows = ({ study, note }, { before, move }) =>
    note.text.includes(`>${formatSan(before, move)}<`) ||
    note.marks?.some(({ from, to }) => from === fromOf(move) && to === toOf(move)) ||
    solverTurns(lineOf(study))
      .slice((study.mistake.at - 1) / 2)
      .some((ply) => ply.move === move);
  expect(stops.filter(({ secrets }) => secrets.length > 0).length).toBeGreaterThan(50);
  expect(faultsBy((stop) => stop.secrets.some((secret) => shows(stop, secret)))).toEqual([]);
});
