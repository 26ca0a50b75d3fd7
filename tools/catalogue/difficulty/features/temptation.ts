import { fromOf, type Move, toOf } from '../../../../src/chess/move';
import type { Choice } from './choices';
import { countOf, hundredths, largestOf, type Measures, type Row, rowOf, sumOf } from './measures';
import type { Sequel } from './sequel';

interface WeighedChoice extends Choice {
  /** The log-odds that a move which looks like this one is right. */
  readonly appeal: number;
  readonly sequel: Sequel;
}

const LEAST_APPEAL = -9;
const LEAST_GAIN = -10;
const DECISIVE_GAIN = 10;
/** Below every real value: stands for each measure of a rival that does not exist. */
const ABSENT = -99;

/** The log-odds of picking a wrong move, for a player who trusts first looks fully (1) or less. */
function oddsOfErring(
  right: readonly WeighedChoice[],
  wrong: readonly WeighedChoice[],
  trust: number,
): number {
  const pull = ({ appeal }: Pick<WeighedChoice, 'appeal'>): number => Math.exp(trust * appeal);
  return Math.log((sumOf(wrong, pull) + pull({ appeal: LEAST_APPEAL })) / sumOf(right, pull));
}

/** Minus the log of the chance of success, which adds up over the turns of a puzzle. */
function surprise(oddsOfFailure: number): number {
  return hundredths(Math.log1p(Math.exp(oddsOfFailure)));
}

/** How strongly the wrong moves of a turn, taken together, draw the solver away from the `solution`. */
export function temptationOf(solution: WeighedChoice, choices: readonly WeighedChoice[]): Measures {
  const right = choices.filter(({ isRight }) => isRight);
  const wrong = choices.filter(({ isRight }) => !isRight);
  const checks = wrong.filter(({ glance }) => glance.checks);
  const safeChecks = checks.filter(({ glance }) => glance.gain >= 0);
  const appealOf = (rivals: readonly WeighedChoice[]): number =>
    hundredths(largestOf(rivals, ({ appeal }) => appeal, LEAST_APPEAL));
  const sureGain = largestOf(wrong, ({ sequel }) => sequel.sureGain, LEAST_GAIN);
  return {
    appeal: appealOf(right),
    doubt: surprise(-solution.appeal),
    oddsOfErring: hundredths(oddsOfErring(right, wrong, 1)),
    surprise: surprise(oddsOfErring(right, wrong, 1)),
    warySurprise: surprise(oddsOfErring(right, wrong, 0.5)),
    rivalAppeal: appealOf(wrong),
    greedyAppeal: appealOf(wrong.filter(({ sequel }) => sequel.sureGain >= 3)),
    falseMateAppeal: appealOf(wrong.filter(({ sequel }) => sequel.seemsMateInTwo >= 25)),
    sureGain,
    gainForgone: sureGain - Math.min(solution.sequel.sureGain, DECISIVE_GAIN),
    sureGainByCheck: largestOf(checks, ({ sequel }) => sequel.sureGain, LEAST_GAIN),
    hopedGain: largestOf(checks, ({ sequel }) => sequel.hopedGain, LEAST_GAIN),
    dearestVictim: largestOf(wrong, ({ glance }) => glance.victim),
    likeliestMate: largestOf(checks, ({ sequel }) => sequel.seemsMate),
    likeliestMateInTwo: largestOf(checks, ({ sequel }) => sequel.seemsMateInTwo),
    likeliestMateInThree: largestOf(checks, ({ sequel }) => sequel.seemsMateInThree),
    likeliestThreat: largestOf(wrong, ({ sequel }) => sequel.seemsThreat),
    seemingMates: sumOf(checks, ({ sequel }) => sequel.seemsMate),
    seemingMatesInTwo: sumOf(checks, ({ sequel }) => sequel.seemsMateInTwo),
    seemingMatesInThree: sumOf(checks, ({ sequel }) => sequel.seemsMateInThree),
    seemingThreats: sumOf(wrong, ({ sequel }) => sequel.seemsThreat),
    largestSearch: largestOf(wrong, ({ sequel }) => sequel.nodes),
    wholeSearch: sumOf(wrong, ({ sequel }) => sequel.nodes),
    rightMoves: right.length,
    checks: checks.length,
    safeChecks: safeChecks.length,
    checksWithOneReply: countOf(checks, ({ sequel }) => sequel.replies === 1),
    checksBySamePiece: countOf(safeChecks, ({ move }) => fromOf(move) === fromOf(solution.move)),
    movesToSameSquare: countOf(wrong, ({ move }) => toOf(move) === toOf(solution.move)),
  };
}

function describeRival({ move, glance, sequel }: WeighedChoice, solution: Move): Measures[] {
  const looks = {
    samePiece: fromOf(move) === fromOf(solution),
    sameSquare: toOf(move) === toOf(solution),
    role: glance.role,
    victim: glance.victim,
    gain: glance.gain,
    discovery: glance.discovery,
    ranksMoved: glance.ranksMoved,
    filesFromKing: glance.filesFromKing,
    ranksFromKing: glance.ranksFromKing,
    kingDistance: glance.kingDistance,
    takerRole: glance.takerRole,
    supporters: glance.supporters,
    leftUncovered: glance.leftUncovered,
    distanceFromReply: glance.distanceFromReply,
  };
  return [looks, sequel];
}

/** The wrong move with the most appeal. */
export function chiefRivalOf(solution: WeighedChoice, choices: readonly WeighedChoice[]): Row {
  const rival = choices
    .filter(({ isRight }) => !isRight)
    .sort((first, second) => second.appeal - first.appeal)
    .at(0);
  const row = rowOf(...describeRival(rival ?? solution, solution.move));
  return rival ? row : row.fill(ABSENT);
}
