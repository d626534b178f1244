import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../bootstrap/run.js';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'tsconfig.base.json', 'scripts/build'];
const NOT_INPUT = /^(\..*|node_modules|dist|test|ios|android)$/;

/** Every file at or under a path, in a fixed order, leaving out the names that `skip` matches. */
export function filesUnder(location: string, skip?: RegExp): string[] {
  if (!statSync(location).isDirectory()) return [location];
  return readdirSync(location)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesUnder(path.join(location, name), skip));
}

export interface BuildStep {
  name: string;
  /** Files and folders, from the repository's root. */
  inputs: string[];
  /** Whatever else the output depends on. */
  settings?: unknown;
  output: string;
  build(): Promise<void>;
}

function hashInputs({ inputs, settings }: BuildStep): string {
  const hash = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const file of [...SHARED_INPUTS, ...inputs].flatMap((input) => filesUnder(path.join(ROOT, input), NOT_INPUT))) {
    hash.update(`\0${path.relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export async function buildIfChanged(step: BuildStep): Promise<void> {
  const stamp = path.join(ROOT, '.cache', `${step.name}.sha256`);
  const hash = hashInputs(step);
  if (existsSync(step.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

  console.log(`Building the ${step.name} app…`);
  const startedAt = Date.now();
  rmSync(stamp, { force: true });
  await step.build();
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, hash);
  console.log(`Built ${path.relative(ROOT, step.output)} in ${((Date.now() - startedAt) / 1000).toFixed(1)} s`);
}
