/** The course for someone who knows only how the pieces move. Players' stars are stored under these ids. */
export const CHAPTERS = {
  check: ['giveCheck', 'safeCheck', 'moveKing', 'takeAttacker', 'blockCheck', 'findWayOut'],
  gameOver: ['mateOrNot', 'stalemate'],
  mateInOne: ['withRook', 'withQueen', 'withBishop', 'withKnight', 'withPawn', 'avoidStalemate'],
  teamwork: ['protectedPieces', 'defenders', 'pinnedPieces', 'hiddenChecks'],
  realGames: ['fullerBoards', 'asBlack'],
  mateInTwo: ['checkThenMate', 'giveToMate', 'closeTheDoor', 'readyForPuzzles'],
} as const;

export type Chapter = keyof typeof CHAPTERS;
export type FirstStep<In extends Chapter = Chapter> = (typeof CHAPTERS)[In][number];

export const FIRST_STEPS: readonly FirstStep[] = Object.values(CHAPTERS).flat();

export function isFirstStep(id: string): id is FirstStep {
  return FIRST_STEPS.some((step) => step === id);
}
