import { movesIn, type Ply } from '../line';
import { toOf } from '../move';
import { hasMove } from '../moveGeneration';
import { capturedBy } from '../rules';
import { Prover } from './prover';
import { findReply, replyWork } from './reply';
import { Budget, type Sliced } from './slices';
import { afterRecaptures, type Trade, tradeBetween } from './trade';

interface OwnLine {
  /** From the same position as `solution`. It has left the solution, and ends with the player's move. */
  readonly line: readonly Ply[];
  readonly solution: readonly Ply[];
  /** The player has found the solution or asked for it. */
  readonly isSolutionKnown: boolean;
}

/** The app's answer to a move made after the result, with what is certain about it. */
export interface PlayedOn {
  readonly played: Ply;
  /** The reply, and after another defence to the solution the rest of the mate. Empty when the game is over. */
  readonly sequel: readonly Ply[];
  /** The best reply is a move of a solution that the player has yet to see, so there is no sequel. */
  readonly isWithheld?: boolean;
  /** The app's side is proved to mate in so many moves, the reply included. */
  readonly appMatesIn?: number;
  /** The player is proved to mate in so many moves after the reply. */
  readonly playerMatesIn?: number;
  readonly isRecapture: boolean;
  /** The player's, since the line left the solution. Absent while they have yet to take back. */
  readonly trade?: Trade;
}

type Outlook = Pick<PlayedOn, 'sequel' | 'isWithheld' | 'appMatesIn' | 'playerMatesIn'>;

/** The shortest mate against the longest resistance, if `work` is enough to find one. */
function* provedMate(
  { after }: Ply,
  movesLeft: number,
  budget: Budget,
  work: number,
): Sliced<Outlook | undefined> {
  const sequel = yield* budget.within(work, new Prover(budget, movesLeft).matingLine(after, movesLeft));
  return sequel?.length ? { sequel, appMatesIn: movesIn(sequel) } : undefined;
}

function* searchedReply({ after }: Ply, budget: Budget): Sliced<Outlook> {
  if (!hasMove(after)) return { sequel: [] };
  const { ply, matesIn, matedIn } = yield* findReply(after, 0, budget);
  return { sequel: [ply], appMatesIn: matesIn || undefined, playerMatesIn: matedIn || undefined };
}

function canBeTakenBack({ before, move, after }: Ply): boolean {
  return capturedBy(before, move) !== 0 && afterRecaptures(after, toOf(move)) !== after;
}

/** The same path, or the same piece arriving on the same square. */
function isSameMove(first: Ply, second: Ply): boolean {
  if (first.move === second.move) return true;
  const square = toOf(first.move);
  return square === toOf(second.move) && first.after.board[square] === second.after.board[square];
}

export function* playOn({ line, solution, isSolutionKnown }: OwnLine): Sliced<PlayedOn> {
  const played = line[line.length - 1];
  const previous: Ply | undefined = line[line.length - 2];
  const solver = solution[solution.length - 1].before.turn;
  const fork = line.findIndex(
    ({ move }, index) => move !== solution[index]?.move || index === line.length - 1,
  );
  const movesLeft = (solution.length - line.length + 1) / 2;
  const triesDefences =
    fork > 0 && movesLeft > 0 && [line[fork], played].every(({ before }) => before.turn !== solver);
  // Further on, the player may have moved for both sides and spoilt the mate, so a search must still fit.
  const mateWork = line[fork] === played ? Infinity : replyWork(played.after) / 2;
  const budget = new Budget();
  const mate = triesDefences ? yield* provedMate(played, movesLeft, budget, mateWork) : undefined;
  const found = mate ?? (yield* searchedReply(played, budget));

  const secrets = isSolutionKnown ? [] : solution.slice(fork).filter(({ before }) => before.turn === solver);
  const isSecret = (ply: Ply): boolean => secrets.some((secret) => isSameMove(secret, ply));
  const sequel = found.sequel.some(isSecret) ? found.sequel.slice(0, 1) : found.sequel;
  const outlook: Outlook = sequel.some(isSecret) ? { sequel: [], isWithheld: true } : { ...found, sequel };
  const reply: Ply | undefined = outlook.sequel[0];
  return {
    ...outlook,
    played,
    isRecapture:
      previous !== undefined &&
      capturedBy(previous.before, previous.move) !== 0 &&
      toOf(previous.move) === toOf(played.move),
    trade:
      reply && canBeTakenBack(reply)
        ? undefined
        : tradeBetween(line[fork].before, (reply ?? played).after, played.before.turn),
  };
}
