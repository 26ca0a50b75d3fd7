import { checkProfileForm, newProfile, parseElo, type Profile } from './profile';

const named = (...names: string[]) =>
  names.reduce<Profile[]>(
    (all, name) => [...all, newProfile({ id: name, name, referenceElo: 1200 }, all, 0)],
    [],
  );
const check = (name: string, others = named('Lucía', 'Strauß'), id = 'new') =>
  checkProfileForm({ id, name, elo: '1500' }, others);

test.each(['1500', ' 1500 ', '1.500', '1,500'])('the Elo %j is 1500', (typed) => {
  expect(parseElo(typed)).toBe(1500);
});

test.each(['', '399', '2801', '1500.5', '15.00', '1e3', '0x5dc', '-1500', '15oo'])(
  'the Elo %j is refused',
  (elo) => {
    expect(checkProfileForm({ id: 'new', name: 'Ana', elo }, [])).toEqual({
      ok: false,
      errors: { elo: 'eloOutOfRange' },
    });
  },
);

test('both ends of the Elo range are allowed', () => {
  expect([parseElo('400'), parseElo('2800')]).toEqual([400, 2800]);
});

test.each(["O'Neil", '<b>', '{{x}}', '$t(a)', '😀'.repeat(20)])('%s is just a name', (name) => {
  expect(check(` ${name} `)).toMatchObject({ ok: true, details: { name } });
});

test.each([
  ['  ', 'nameEmpty'],
  ['\u200b\u0007', 'nameEmpty'],
  ['a'.repeat(21), 'nameTooLong'],
  [' LUCI\u0301A', 'nameTaken'],
  ['STRAUSS', 'nameTaken'],
  ['\u3164\u2800\ufe0f\u202e\u034f\u{e0020}\u0085\u007f', 'nameEmpty'],
  ['Lu\u200bci\u00ad\u0301a', 'nameTaken'],
  ['\u2060 Lucía\u00a0\u3164', 'nameTaken'],
])('the name %j gives %s', (name, error) => {
  expect(check(name)).toEqual({ ok: false, errors: { name: error } });
});

test('a sixth profile is refused, while each of five can be edited and keep its name', () => {
  const five = named('a', 'b', 'c', 'd', 'e');
  expect(check('f', five)).toEqual({ ok: false, errors: { limit: 'tooManyProfiles' } });
  expect(check('A', five, 'a').ok).toBe(true);
});

test('a new profile takes the first free avatar and the level of its Elo', () => {
  const others = named('a', 'b', 'c').filter((profile) => profile.name !== 'b');
  const profile = newProfile({ id: 'd', name: 'd', referenceElo: 1800 }, others, 0);
  expect(profile).toMatchObject({ avatar: 1, level: 'ADV', startRating: 18_000 });
});
