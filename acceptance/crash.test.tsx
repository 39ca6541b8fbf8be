import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setConsent } from '@/crash/consent';
import { crashReporter } from '@/crash/reporter';
import { launch, queuedReports, setBuild, systemHandler } from '@/crash/testing/device';
import * as cpuScreen from '@/screens/cpu/ClusterPanel';
import * as banner from '@/screens/shell/SourceBanner';
import { makeCertificate, startServer } from '../crash-server/test/testing/process';
import { fireEvent, pass, quitApp, screen, startApp } from './testing/app';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3' } },
}));

/** The phone's network stack: real HTTPS, trusting the given authority and no other. */
const trusting =
  (ca) =>
  (url, { body, method = 'GET', headers }) =>
    new Promise((resolve, reject) => {
      request(url, { ca, method, headers, agent: false }, (response) =>
        resolve(text(response).then((page) => ({ status: response.statusCode, page }))),
      )
        .on('error', reject)
        .end(body);
    });

describe('with a server', () => {
  const folder = mkdtempSync(join(tmpdir(), 'crash-acceptance-'));
  const certificate = makeCertificate(folder);
  let server;
  beforeAll(async () => {
    server = await startServer(folder, { args: certificate.args });
  }, 180_000);
  afterAll(async () => {
    await server?.stop();
    rmSync(folder, { recursive: true });
  });

  const maintainersPage = async (query = '') => {
    const headers = { Authorization: `Bearer ${server.token}` };
    return (await trusting(certificate.pem)(`${server.url}/${query}`, { headers })).page;
  };

  test('acceptance 12: a crash forced in airplane mode is delivered at the next launch online', async () => {
    const build = { variant: 'preview', crashUrl: server.url };
    const airplaneMode = () => Promise.reject(new TypeError('Network request failed'));
    globalThis.fetch = airplaneMode;
    setBuild(build, { development: true });
    launch(crashReporter);
    await startApp({ url: '/settings' });
    fireEvent.press(screen.getByRole('switch', { name: /Send crash reports/ }));
    await pass();
    fireEvent.press(screen.getByText('Force a crash'));
    // React Native hands what a timer throws to the global handler.
    await jest.advanceTimersByTimeAsync(1).catch(ErrorUtils.reportFatalError);
    expect(systemHandler).toHaveBeenCalledWith(new Error('Forced crash'), true);
    await quitApp();

    jest.useRealTimers();
    setBuild(build);
    for (const network of [airplaneMode, trusting(undefined)]) {
      globalThis.fetch = network;
      await launch().settled();
      expect(queuedReports()).toHaveLength(1);
    }
    const [{ id }] = queuedReports();
    expect(await maintainersPage()).toContain('No reports yet');

    globalThis.fetch = trusting(certificate.pem);
    await launch().settled();
    expect(queuedReports()).toEqual([]);
    const causePage = await maintainersPage(/\?cause=\w+/.exec(await maintainersPage())[0]);
    for (const fact of [id, 'Error: Forced crash', 'forceCrash', '1.2.3', 'Google Pixel 8', '/settings'])
      expect(causePage).toContain(fact);
  });
});

test.each(['production', 'development'])('a %s build has no button that forces a crash', async (variant) => {
  setBuild({ variant }, { development: true });
  await startApp({ url: '/settings' });
  expect(screen.getByText('Send crash reports')).toBeOnTheScreen();
  expect(screen.queryByText('Force a crash')).toBeNull();
});

describe.each([
  ['a screen', cpuScreen, 'ClusterPanel'],
  ['the shell around the screens', banner, 'SourceBanner'],
])('when %s cannot be drawn', (_name, module, component) => {
  test('the error is reported and the app recovers', async () => {
    setBuild({ variant: 'development' }, { development: true });
    setConsent(true);
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    const broken = jest.spyOn(module, component).mockImplementation(() => {
      throw new Error(`${component} broke`);
    });
    await startApp({ url: '/cpu' });
    await pass(2000);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(queuedReports()).toMatchObject([{ kind: 'render', message: `Error: ${component} broke` }]);

    broken.mockRestore();
    fireEvent.press(screen.getByText('Try again'));
    await pass(2000);
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(screen.getAllByText('CPU')).not.toEqual([]);
    logged.mockRestore();
  });
});
