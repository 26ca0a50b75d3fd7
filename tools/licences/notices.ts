import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { parseJsonFile } from '../release/bundles';
import type { Package } from './packages';

export interface Notice {
  licence: string;
  text: string;
  packages: string[];
}

export const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
/** Parts of React Native and Metro, which keep one licence file for the whole repository. */
const PUBLISHED_WITHOUT_FILE = /^(@react-native\/|metro-)/;
const Manifest = v.object({ license: v.string() });

/** A licence's standard wording, under the copyright lines it asks for. */
export function standardNotice(
  licence: 'MIT' | 'BSD-3-Clause' | 'Apache-2.0' | 'NCSA' | 'dtoa',
  packages: string[],
  ...copyrights: string[]
): Notice {
  const wording = readFileSync(path.join(__dirname, 'texts', `${licence}.txt`), 'utf8');
  return { licence, text: [...copyrights, wording].join('\n\n'), packages };
}

export function noticeOf({ name, folder }: Package): Notice {
  const files = readdirSync(folder).filter((file) => /^(licen[cs]e|notice|copying)/i.test(file));
  if (files.length === 0) {
    if (PUBLISHED_WITHOUT_FILE.test(name)) return standardNotice('MIT', [name], META);
    throw new Error(`${name} ships in the app, but ${folder} holds no licence file.`);
  }
  const texts = files.sort().map((file) => readFileSync(path.join(folder, file), 'utf8'));
  return {
    licence: parseJsonFile(Manifest, folder, 'package.json').license,
    text: texts.join('\n\n'),
    packages: [name],
  };
}

/** One line a paragraph, for a narrow screen to wrap, without rules of dashes or the optional MIT title. */
function reflow(text: string): string {
  return text
    .replace(/^-{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '' && !/^(The )?MIT License( \(MIT\))?$/.test(paragraph))
    .join('\n\n');
}

/** One notice for each distinct text, in the order of their first packages. */
export function mergeNotices(notices: readonly Notice[]): Notice[] {
  const { compare } = new Intl.Collator('en');
  const byText = new Map<string, Notice>();
  for (const notice of notices) {
    const text = reflow(notice.text);
    const packages = new Set([...(byText.get(text)?.packages ?? []), ...notice.packages]);
    byText.set(text, { licence: notice.licence, text, packages: [...packages].sort(compare) });
  }
  return [...byText.values()].sort(
    (a, b) => compare(a.packages[0], b.packages[0]) || compare(a.text, b.text),
  );
}
