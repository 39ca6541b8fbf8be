import { findLacking } from './lacking';

const namesIn = (code) => findLacking('file.ts', code).map(({ name }) => name);

test.each([
  ['list?.toSorted(byTime)', 'toSorted()'],
  ['Object.groupBy(list, kindOf)', 'Object.groupBy'],
  ['new FinalizationRegistry(close)', 'FinalizationRegistry'],
  ['Temporal.Now.instant()', 'Temporal'],
  ['new Intl.ListFormat(tag)', 'Intl.ListFormat'],
  ["new Intl.NumberFormat(tag, { roundingMode: 'floor' })", 'roundingMode'],
  ['format.formatRange(from, to)', 'formatRange()'],
  ['byId\n  .values()\n  .map(nameOf)', "an iterator's map()"],
  ['text.matchAll(pattern).toArray()', "an iterator's toArray()"],
])('%s is found', (code, name) => expect(namesIn(code)).toEqual([name]));

test('what Hermes has passes, and so do comments, strings and types', () => {
  const code = `
    // Not list.toSorted(), which Hermes lacks.
    const options: Intl.DateTimeFormatOptions = { hour: 'numeric' };
    new Intl.DateTimeFormat('Object.groupBy', options);
    Object.values(byId).map(nameOf).toReversed().at(-1);
    [...byId.values()].map(nameOf);`;
  expect(namesIn(code)).toEqual([]);
});

test('the line is named', () => {
  expect(findLacking('file.tsx', '\nconst list = <List of={rows.toSorted()} />;')).toEqual([
    { name: 'toSorted()', line: 2 },
  ]);
});
