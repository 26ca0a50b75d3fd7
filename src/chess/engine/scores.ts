/** Scores are in centipawns for the side to move. Giving mate scores this, less one for each ply from the root. */
export const MATE_SCORE = 30_000;
/** No line is followed further from the root. */
export const DEEPEST_PLY = 40;
/** Any score below this one means being mated. */
export const MATED_BELOW = DEEPEST_PLY + 1 - MATE_SCORE;
