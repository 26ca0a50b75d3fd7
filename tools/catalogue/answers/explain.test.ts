import { scratchFiles } from '../../../test/scratchFiles';
import { explainFile } from './explain';

const save = scratchFiles();
const explain = (...entries) => explainFile(save('moves.json', JSON.stringify(entries)));
const SOUND = { id: 'ngc1arjt', played: ['e7f8', 'c1c7'] };

test('it gives the defence, verdict and sentence, for moves in a list or in one string', () => {
  const explanation = {
    defence: 'c8b8',
    verdict: 'mates',
    sentence: expect.stringMatching(/^Rxc7\+ is not mate: the king can step to b8\./),
  };
  expect(explain(SOUND, { ...SOUND, played: 'e7f8 c1c7' })).toEqual([explanation, explanation]);
});

test.each([
  [{ id: 'nothing' }, 'no puzzle or exercise has the id "nothing"'],
  [{ played: 7 }, 'it needs an "id", and UCI moves as "played"'],
  [{ played: ['e7f8', 'c1c8'] }, 'Illegal move c1c8'],
  [{ played: [] }, 'the moves must follow the solution'],
  [{ played: ['e7f8', 'a5c7'] }, 'the moves must follow the solution'],
  [{ played: ['e7e6', 'c1c7'] }, 'the moves must follow the solution'],
  [{ played: ['e7f8', 'c1c7', 'c8b8'] }, 'the moves must follow the solution'],
])('it names the entry that is wrong, and why: %j', (change, message) => {
  expect(() => explain(SOUND, { ...SOUND, ...change })).toThrow(`entry 2: ${message}`);
});
