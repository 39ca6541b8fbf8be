import { LANGUAGE_CODES, LANGUAGES } from './languages';

const flatten = (group, prefix = '') =>
  Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
// A plural form may spell its number out.
const placeholders = (text) => new Set(text.match(/\{\{(?!count\b)\w+/g));
const english = flatten(LANGUAGES.en.load());

test.each(LANGUAGE_CODES)('%s has every message, in each of its plural forms, with the same placeholders', (code) => {
  const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
  const wanted = english
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      key.endsWith('_other') ? pluralCategories.map((form) => [key.replace(/other$/, form), text]) : [[key, text]],
    );
  const shape = (messages) => Object.fromEntries(messages.map(([key, text]) => [key, placeholders(text)]));
  expect(shape(flatten(LANGUAGES[code].load()))).toEqual(shape(wanted));
});
