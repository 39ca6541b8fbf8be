import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from 'react-native/package.json';
import { findLacking, HERMES_RELEASE } from './lacking';

/** What libraries mention without harm. Read the code before adding to it. */
const HARMLESS: Record<string, RegExp> = {
  // It tests for the registry, and `union` is its own method.
  arktype: /^(FinalizationRegistry|union\(\))$/,
  // A route context's keys() gives an array.
  'expo-router': /^an iterator's (find|filter)\(\)$/,
  // In formatters that no message uses, and inside a `try`.
  i18next: /^Intl\.(RelativeTimeFormat|ListFormat|Locale)$/,
  // It tests for the symbol, and only passes the methods of sets on.
  mobx: /^(Symbol\.dispose|union|intersection|difference|symmetricDifference|is\w+(Of|From))/,
  // These test for it.
  'mobx-react-lite': /^FinalizationRegistry$/,
  'whatwg-url-minimum': /^Symbol\.dispose$/,
};

const packageOf = (path: string) => /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? '';

/** `sources` are the Android bundle's modules, as paths from the project's root. */
export function checkBuiltIns({ sources }: { sources: string[] }) {
  const version = dependencies['hermes-compiler'];
  assert(version.startsWith(HERMES_RELEASE), `Hermes is now ${version}: bring hermes/lacking.ts up to date.`);
  const files = sources.filter((path) => /\.[cm]?[jt]sx?$/.test(path) && existsSync(join('.', path)));
  const faults = files.flatMap((path) =>
    findLacking(path, readFileSync(join('.', path), 'utf8'))
      .filter(({ name }) => !HARMLESS[packageOf(path)]?.test(name))
      .map(({ name, line }) => `${path.slice(1)}:${line}: ${name}`),
  );
  assert(faults.length === 0, `The phone's Hermes lacks these:\n${faults.join('\n')}`);
  return `${files.length} files`;
}
