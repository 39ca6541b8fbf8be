import { openStore } from '@/database/store';
import { countSamples } from '@/history/samples';
import { MINUTE } from '@/time';

const DRAWING = ['@shopify/react-native-skia', 'react-native-reanimated', 'react-native-worklets'];

test('a background start stores a sample, and loads no screen, Skia or Reanimated code', async () => {
  const store = openStore('phone');
  await store.setValue('settings.onboardingDone', true);
  const sqlite = require('expo-sqlite');

  // It looks for a development server.
  jest.doMock('@expo/metro-runtime', () => ({}));
  jest.resetModules();
  jest.useFakeTimers();
  jest.doMock('expo-sqlite', () => sqlite);
  const loaded = [];
  for (const name of DRAWING) jest.doMock(name, () => ({ position: loaded.push(name) }));
  // Metro makes this list of routes, each of which loads when it is asked for.
  jest.doMock('expo-router/_ctx', () => ({
    ctx: require('expo-router/build/testing-library/require-context-ponyfill').default('./src/app', true),
  }));

  require('../index');
  const run = require('@/monitor/testing/fakeTasks').runTask('sample-hardware');
  await jest.advanceTimersByTimeAsync(MINUTE);
  await run;

  expect(await countSamples(store)).toBe(1);
  const files = Object.keys(require.cache);
  expect(files).toContainEqual(expect.stringMatching(/src.monitor.backgroundRun/));
  expect([...loaded, ...files.filter((file) => /[\\/]src[\\/](app|screens|ui)[\\/]/.test(file))]).toEqual([]);
});
