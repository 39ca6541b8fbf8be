import { openStore } from '@/database/store';
import { startApp } from './testing/app';
import { phoneSettings } from './testing/fakeLocalization';

// Alone in its file, since a catalogue that another test had loaded would stay loaded.
test('a start evaluates the chosen language’s catalogue and no other', async () => {
  await openStore('phone').setValue('settings.language', 'ru');
  phoneSettings.languageTag = 'fr-FR';
  await startApp();

  const loaded = Object.keys(require.cache).flatMap((file) => /i18n.locales.([\w-]+)/.exec(file)?.[1] ?? []);
  expect(loaded.sort()).toEqual(['ru', 'symbols']);
});
