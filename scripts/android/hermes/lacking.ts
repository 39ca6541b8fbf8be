// The standard built-ins that a phone has neither from Hermes nor from React Native or Expo. From Hermes's repository:
// doc/blog/2026-06-05-new-hermes-stable-release.md names what only the release after this one brings, doc/IntlAPIs.md
// all of Intl that there is, and include/hermes/VM/PredefinedStrings.def the name of each native built-in.
import ts from 'typescript';

export const HERMES_RELEASE = '250829098.';

const words = (text: string) => new Set(text.split(/\s+/));

const GLOBALS = words(`Atomics AsyncDisposableStack DisposableStack FinalizationRegistry Float16Array Iterator
  SharedArrayBuffer SuppressedError Temporal WebAssembly`);

const STATICS = words(`Array.fromAsync Error.isError JSON.isRawJSON JSON.rawJSON Map.groupBy Math.f16round
  Math.sumPrecise Object.groupBy Promise.try Promise.withResolvers RegExp.escape Symbol.asyncDispose Symbol.dispose
  Uint8Array.fromBase64 Uint8Array.fromHex`);

const METHODS = words(`toSorted isWellFormed toWellFormed union intersection difference symmetricDifference isSubsetOf
  isSupersetOf isDisjointFrom getOrInsert getOrInsertComputed transferToFixedLength toBase64 toHex formatRange
  formatRangeToParts`);

/** Intl's options that are newer than Hermes's, or that it leaves out on Android. They would be ignored. */
const OPTIONS = words(
  'dayPeriod fractionalSecondDigits roundingIncrement roundingMode roundingPriority trailingZeroDisplay',
);

/** All that Intl has. The app brings PluralRules along. */
const INTL = words('Collator DateTimeFormat NumberFormat getCanonicalLocales PluralRules');

const ITERATOR_MAKERS = words('keys values entries');
const ITERATOR_HELPERS = words('drop every filter find flatMap forEach map reduce some take toArray');

/** Parsing is slow, and few files have any of these words. */
const SUSPECT = new RegExp(
  `\\b(${[...GLOBALS, ...STATICS, ...METHODS, ...OPTIONS, 'Intl', 'matchAll'].join('|')})\\b|\\.(keys|values|entries)\\(\\)\\s*\\.`,
);

function makesIterator(node: ts.Node) {
  if (!ts.isCallExpression(node) || !ts.isPropertyAccessExpression(node.expression)) return false;
  const method = node.expression.name.text;
  return method === 'matchAll' || (ITERATOR_MAKERS.has(method) && node.arguments.length === 0);
}

function lackingAt(node: ts.Node): string | false {
  if (ts.isNewExpression(node) && ts.isIdentifier(node.expression)) {
    return GLOBALS.has(node.expression.text) && node.expression.text;
  }
  if (ts.isPropertyAssignment(node) || ts.isShorthandPropertyAssignment(node)) {
    return ts.isIdentifier(node.name) && OPTIONS.has(node.name.text) && node.name.text;
  }
  if (!ts.isPropertyAccessExpression(node)) return false;
  const owner = ts.isIdentifier(node.expression) ? node.expression.text : '';
  const member = node.name.text;
  if (GLOBALS.has(owner)) return owner;
  if (STATICS.has(`${owner}.${member}`) || (owner === 'Intl' && !INTL.has(member))) return `${owner}.${member}`;
  if (ITERATOR_HELPERS.has(member) && makesIterator(node.expression)) return `an iterator's ${member}()`;
  return METHODS.has(member) && ts.isCallExpression(node.parent) && node.parent.expression === node && `${member}()`;
}

/** It goes by names alone, so a method of one's own with such a name is found too. Comments and types are not. */
export function findLacking(path: string, text: string) {
  const found: { name: string; line: number }[] = [];
  if (!SUSPECT.test(text)) return found;
  const file = ts.createSourceFile(path, text, ts.ScriptTarget.Latest, true);
  const visit = (node: ts.Node) => {
    const name = lackingAt(node);
    if (name) found.push({ name, line: file.getLineAndCharacterOfPosition(node.end).line + 1 });
    ts.forEachChild(node, visit);
  };
  visit(file);
  return found;
}
