import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { aReport, test } from './testing/backend';
import { ENTRY, makeCertificate, startListener, startServer } from './testing/process';

test('the token is made at first start, shared by all copies, kept from the log and replaceable', async ({
  backend,
}) => {
  const { token } = backend;
  expect(token).toMatch(/^[\da-f]{64}$/);
  await backend.start();
  for (const copy of backend.copies) {
    expect(copy.token).toBe(token);
    expect(copy.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    expect(copy.output()).not.toContain(token);
    expect(statSync(join(copy.dataDir, 'token')).mode & 0o077).toBe(0);
  }

  const replacer = await startServer(backend.copies[0].dataDir, {
    databaseUrl: backend.databaseUrl,
    args: ['--new-token'],
  });
  await replacer.stop('SIGTERM');
  expect((await backend.asMaintainer('/')).status).toBe(401);
  expect((await backend.request('/', { headers: { Authorization: `Bearer ${replacer.token}` } })).status).toBe(200);
});

test('without the token nothing can be read or uploaded', async ({ backend }) => {
  await backend.postAll([aReport()]);
  const [{ id }] = await backend.sql('select cause_id as id from reports');
  const basic = (password) => `Basic ${btoa(`anyone:${password}`)}`;
  for (const Authorization of [
    '',
    'Bearer',
    'Bearer wrong',
    `Bearer ${backend.token.slice(1)}`,
    basic(''),
    'Basic !',
  ]) {
    for (const [method, path] of [
      ['GET', '/'],
      ['GET', `/?cause=${id}`],
      ['PUT', '/v1/source-maps/1.0.0'],
    ]) {
      const answer = await backend.request(path, { method, headers: { Authorization } });
      expect(answer).toMatchObject({ status: 401, text: expect.not.stringContaining('TypeError') });
    }
  }
  expect((await backend.request('/', { headers: { Authorization: basic(backend.token) } })).text).toContain(
    'TypeError',
  );
  expect((await backend.request('/healthz')).status).toBe(200);
});

test('given a certificate it serves HTTPS', async ({ backend, playwright }) => {
  await backend.start({ args: makeCertificate(backend.folder).args });
  const client = await playwright.request.newContext({ ignoreHTTPSErrors: true });
  expect(backend.url).toMatch(/^https:/);
  expect((await client.post(`${backend.url}/v1/reports`, { data: aReport() })).status()).toBe(201);
});

test('a bad start ends with the reason', async ({ backend }) => {
  const data = ['--data', join(backend.folder, 'other')];
  const expectRefusal = (args, reason, env = {}) =>
    expect(startListener([ENTRY, ...args], env)).rejects.toThrow(new RegExp(`^Ended with 1: .*${reason}`));
  await expectRefusal([], '--data is required');
  await expectRefusal([...data, '--port', '80a'], '--port must be a whole number');
  await expectRefusal([...data, '--cert', 'cert.pem'], 'both --cert and --key');
  await expectRefusal([...data, '--port', new URL(backend.url).port], 'EADDRINUSE');
  await expectRefusal(data, 'DATABASE_URL must start with postgres', { DATABASE_URL: 'crashes.db' });
});
