/** A mate in 1 for White, a tempting check that is no mate, and its answer. */
export const TOUR = { exercise: 'hgwi2vh6', mistake: 'd2e2', defence: 'e8d7' };
