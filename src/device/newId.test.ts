import { getRandomValues } from 'expo-crypto';

import { newId } from './newId';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));

test.each([
  ['000102030405060708090a0b0c0d0e0f', '00010203-0405-4607-8809-0a0b0c0d0e0f'],
  ['ffffffffffffffffffffffffffffffff', 'ffffffff-ffff-4fff-bfff-ffffffffffff'],
])('turns the random bytes %s into a version 4 UUID', (bytes, id) => {
  jest.mocked(getRandomValues).mockReturnValue(Buffer.from(bytes, 'hex'));
  expect(newId()).toBe(id);
});
