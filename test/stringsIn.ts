import { readdirSync, readFileSync } from 'node:fs';
import { flatten } from './flatten';

/** Every string of a language, under its folder and key. */
export function stringsIn(language: 'en' | 'es'): Record<string, string> {
  const files = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((file) => new RegExp(`\\b${language}\\.json$`).test(file))
    .map((file) => [file.replace(/..\.json$/, ''), JSON.parse(readFileSync(`src/${file}`, 'utf8'))]);
  return flatten(Object.fromEntries(files));
}
