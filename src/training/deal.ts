/** Takes a random card out of each pile in turn, until it has `size` or the piles are empty. */
export function deal<Card>(piles: readonly Card[][], size: number, random: () => number): Card[] {
  const dealt: Card[] = [];
  const wanted = Math.min(size, piles.flat().length);
  for (let turn = Math.floor(random() * piles.length); dealt.length < wanted; turn++) {
    const pile = piles[turn % piles.length];
    dealt.push(...pile.splice(Math.floor(random() * pile.length), 1));
  }
  return dealt;
}

export function inNewOrder<Card>(cards: readonly Card[], random: () => number): Card[] {
  return deal([[...cards]], cards.length, random);
}
