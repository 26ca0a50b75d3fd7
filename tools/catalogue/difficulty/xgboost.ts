import { execFile } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import * as v from 'valibot';
import which from 'which';
import type { Row } from './features/measures';
import { type ForestRecord, LEAF_SCALE } from './forest';

export interface Example {
  readonly row: Row;
  readonly label: number;
  readonly weight: number;
}

/** XGBoost's own parameters. */
export type Settings = Readonly<Record<string, string | number>>;

export type Trainer = (examples: Iterable<Example>, settings: Settings) => Promise<ForestRecord>;

const Numbers = v.array(v.number());
const SavedTree = v.object({ left_children: Numbers, split_indices: Numbers, split_conditions: Numbers });
const SavedModel = v.object({
  learner: v.object({
    learner_model_param: v.object({ base_score: v.pipe(v.string(), v.transform(Number), v.number()) }),
    objective: v.object({ name: v.string() }),
    gradient_booster: v.object({ model: v.object({ trees: v.array(SavedTree) }) }),
  }),
});

/** From XGBoost's JSON, in which a right child follows its sibling and a leaf's value stands as its condition. */
export function parseSavedModel(json: string): ForestRecord {
  const { learner } = v.parse(SavedModel, JSON.parse(json));
  const score = learner.learner_model_param.base_score;
  const base = learner.objective.name === 'binary:logistic' ? Math.log(score / (1 - score)) : score;
  const [roots, columns, values, jumps]: number[][] = [[], [], [], []];
  for (const tree of learner.gradient_booster.model.trees) {
    roots.push(values.length);
    tree.left_children.forEach((child, node) => {
      const condition = tree.split_conditions[node];
      const isLeaf = child < 0;
      columns.push(isLeaf ? 0 : tree.split_indices[node]);
      values.push(isLeaf ? Math.round(condition * LEAF_SCALE) : Math.ceil(condition));
      jumps.push(isLeaf ? 0 : child - node);
    });
  }
  return { base, roots, columns, values, jumps };
}

function* csvLines(examples: Iterable<Example>): Generator<string> {
  for (const { label, weight, row } of examples) yield `${label},${weight},${row.join()}\n`;
}

/** Trains with XGBoost's command-line program, given by name or path. */
export function findXgboost(program: string): Trainer {
  const path = which.sync(program, { nothrow: true });
  if (!path) {
    throw new Error(
      `XGBoost was not found as "${program}". Install its command-line program (apt install xgboost), ` +
        'or give its path with --xgboost or the XGBOOST variable.',
    );
  }
  return async (examples, settings) => {
    const folder = await mkdtemp(join(tmpdir(), 'remate-training-'));
    try {
      const files = { data: '"rows.csv?format=csv&label_column=0&weight_column=1"', model_out: 'model.json' };
      const lines = Object.entries({ ...settings, ...files }).map(([name, value]) => `${name} = ${value}\n`);
      await writeFile(join(folder, 'train.conf'), lines);
      await pipeline(
        csvLines(examples),
        createWriteStream(join(folder, 'rows.csv'), { highWaterMark: 1 << 20 }),
      );
      await promisify(execFile)(resolve(path), ['train.conf'], { cwd: folder });
      return parseSavedModel(await readFile(join(folder, 'model.json'), 'utf8'));
    } finally {
      await rm(folder, { recursive: true });
    }
  };
}
