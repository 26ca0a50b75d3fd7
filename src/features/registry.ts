import { browse } from './browse/feature';
import { coach } from './coach/feature';
import { endings } from './endings/feature';
import type { Feature } from './feature';
import { homeFor } from './home/feature';
import { learn } from './learn/feature';
import { mistakes } from './mistakes/feature';
import { practice } from './practice/feature';
import { profiles } from './profiles/feature';
import { progress } from './progress/feature';
import { recent } from './recent/feature';
import { recovery } from './recovery/feature';
import { results } from './results/feature';
import { saved } from './saved/feature';
import { settings } from './settings/feature';
import { solve } from './solve/feature';
import { sprint } from './sprint/feature';
import { tests } from './tests/feature';
import { today } from './today/feature';

/** In the order of their cards and rows on Home. */
const ON_HOME: readonly Feature[] = [browse, mistakes, tests, today, learn, sprint, progress];

export const FEATURES: readonly Feature[] = [
  homeFor(ON_HOME),
  ...ON_HOME,
  coach,
  endings,
  practice,
  profiles,
  recent,
  recovery,
  results,
  saved,
  settings,
  solve,
];
