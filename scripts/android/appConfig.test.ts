import { LANGUAGE_CODES } from '@/i18n/languages';
import makeConfig from '../../app.config';
import eas from '../../eas.json';

const extraWith = (env) => {
  jest.replaceProperty(process, 'env', env);
  return makeConfig().extra;
};

afterEach(() => jest.restoreAllMocks());

test('with nothing set, it is a production build that sends nothing', () => {
  expect(extraWith({ CRASH_REPORT_URL: '' })).toEqual({ variant: 'production', crashUrl: undefined });
});

test('each EAS profile builds the variant of its name, and a misspelt one is refused', () => {
  const variants = Object.values(eas.build).map(({ env }) => extraWith(env).variant);
  expect(variants).toEqual(Object.keys(eas.build));
  expect(() => extraWith({ APP_VARIANT: 'prod' })).toThrow('APP_VARIANT must be one of');
});

test('the crash address must be plain HTTPS', () => {
  expect(extraWith({ CRASH_REPORT_URL: 'https://crash.example/app/' }).crashUrl).toBe('https://crash.example/app');
  for (const address of ['http://crash.example', 'crash.example', 'https://me:secret@crash.example']) {
    expect(() => extraWith({ CRASH_REPORT_URL: address })).toThrow('CRASH_REPORT_URL must');
  }
});

test("Android is told of exactly the app's languages", () => {
  const [, options] = makeConfig().plugins.find(([name]) => name === 'expo-localization');
  expect(options.supportedLocales).toEqual(LANGUAGE_CODES);
});
