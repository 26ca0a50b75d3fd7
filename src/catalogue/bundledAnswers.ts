/** By id: a seal of the puzzle's position and moves, then each turn's packed answers, with spaces between. */
export type AnswerRecords = Readonly<Record<string, string | undefined>>;

/** Read at the first wrong move, never at launch. */
export function loadBundledAnswers(): AnswerRecords {
  return require('../../assets/answers.json');
}
