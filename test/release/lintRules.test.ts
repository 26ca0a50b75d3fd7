import { readdirSync } from 'node:fs';
import { Linter } from 'eslint';

const config: Linter.Config[] = jest.requireActual('../../eslint.config.js');
const linter = new Linter();

function restrictionsOn(filename: string, code: string) {
  const messages = linter.verify(code, config, { filename });
  // A file that is not parsed or not matched is reported under no rule, and would pass for a clean one.
  expect(messages.filter(({ ruleId }) => ruleId === null)).toEqual([]);
  return messages.filter(({ ruleId }) => ruleId?.startsWith('no-restricted-'));
}

describe.each(['index.ts', 'src/App.tsx', 'src/chess/a.ts', 'src/features/home/screens/A.tsx'])(
  '%s',
  (file) => {
    test.each([
      "fetch('/');",
      "globalThis.fetch('/');",
      "window['fetch']('/');",
      'const { fetch: get } = globalThis;',
      'new XMLHttpRequest();',
      "new WebSocket('/');",
      "new EventSource('/');",
      "navigator.sendBeacon('/');",
      "import { fetch } from 'expo/fetch';",
      'new RTCPeerConnection();',
      "import { Linking } from 'react-native';",
      "import { File } from 'expo-file-system';",
      "void import('expo/fetch');",
    ])('may not reach the network by %s', (code) => {
      expect(restrictionsOn(file, code)).not.toEqual([]);
    });
  },
);

test.each([
  ['index.ts', './dev/a'],
  ['src/App.tsx', '../dev/a'],
  ['src/navigation/a.ts', '../../test/fakes/a'],
  ['src/features/home/screens/A.tsx', '../../../../tools/a'],
  ['src/chess/a.ts', '../training/a'],
  ['src/chess/patterns/a.ts', '../../catalogue/a'],
  ['src/chess/a.ts', 'chess.js'],
  ['src/chess/a.ts', 'chessops/fen'],
  ['src/training/a.ts', 'react'],
  ['src/training/a.ts', '@react-navigation/native'],
  ['src/storage/a.ts', '../state/a'],
  ['src/board/A.tsx', '../chess/rules'],
  ['src/components/A.tsx', '../features/home/a'],
  ['src/components/A.tsx', '../navigation/a'],
  ['src/navigation/a.ts', '../features/home/a'],
  ['src/i18n/resources.ts', '../features/home/a'],
])('%s may not import %s', (file, source) => {
  expect(restrictionsOn(file, `import '${source}';`)).not.toEqual([]);
});

test.each([
  ['index.ts', './src/App'],
  ['src/training/a.ts', '../chess/a'],
  ['src/board/A.tsx', '../chess/square'],
  ['src/features/home/screens/A.tsx', '../../tests/a'],
  ['src/storage/a.test.ts', '../../test/fakes/a'],
])('%s may import %s', (file, source) => {
  expect(restrictionsOn(file, `import '${source}';`)).toEqual([]);
});

test('every folder of src/ has its place in the order', () => {
  const free = readdirSync('src').filter(
    (folder) => restrictionsOn(`src/${folder}/a.ts`, "import '../startup/a';").length === 0,
  );
  expect(free).toEqual(['startup']);
});
