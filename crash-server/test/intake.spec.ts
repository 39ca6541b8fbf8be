import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { aReport, test, times } from './testing/backend';

const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

test('a repeated id counts once, whether it comes at once, later or in capitals', async ({ backend }) => {
  const report = aReport();
  await backend.postAll(times(10, () => report));
  await backend.postAll([{ ...report, id: report.id.toUpperCase(), message: 'Other words' }]);
  expect(await backend.sql('select id, message from reports')).toEqual([{ id: report.id, message: report.message }]);
  await backend.expectSummariesRight();
});

test('a malformed body is refused with its fault named, and nothing is stored', async ({ backend }) => {
  const faults = [
    ['', 'JSON'],
    ['{"id":', 'JSON'],
    ['null', 'object'],
    ['['.repeat(30_000) + ']'.repeat(30_000), 'must be'],
    ...Object.keys(aReport()).flatMap((field) =>
      [undefined, null].map((value) => [aReport({ [field]: value }), field]),
    ),
    [aReport({ installId: 'abc' }), 'installId must be a UUID'],
    ...[-1, 1.5, 1e300, '2027-01-01'].map((occurredAt) => [aReport({ occurredAt }), 'occurredAt']),
    [aReport({ breadcrumbs: [{ screen: 'a' }] }), 'breadcrumbs'],
    [aReport({ deviceModel: 'x'.repeat(201) }), 'deviceModel'],
    [aReport({ kind: 'constructor' }), 'kind'],
  ];
  for (const [body, fault] of faults) {
    expect(await backend.post(body)).toMatchObject({ status: 400, text: expect.stringContaining(fault) });
  }
  expect(await backend.sql('select id from reports')).toEqual([]);
});

test('a body may be 64 KB and no more, with or without a stated length', async ({ backend }) => {
  const bodyOf = (bytes) =>
    JSON.stringify(aReport({ stack: 'x'.repeat(bytes - JSON.stringify(aReport({ stack: '' })).length) }));
  const chunked = (text) =>
    backend.request('/v1/reports', { method: 'POST', body: new Blob([text]).stream(), duplex: 'half' });
  for (const send of [(text) => backend.post(text), chunked]) {
    expect((await send(bodyOf(65_536))).status).toBe(201);
    expect((await send(bodyOf(65_537))).status).toBe(413);
    expect((await send(JSON.stringify(aReport({ stack: '界'.repeat(22_000) })))).status).toBe(413);
  }
  expect(await backend.sql('select id from reports')).toHaveLength(2);
});

test('text that a database would refuse is stored, and spoils no report beside it', async ({ backend }) => {
  const text = "a\0b\ud800c'); drop table reports; -- 🔋";
  const odd = aReport({ message: text, stack: text, appVersion: text, deviceModel: text, breadcrumbs: [text] });
  await backend.postAll([odd, aReport(), aReport({ message: '', stack: '', breadcrumbs: [] })]);
  const [row] = await backend.sql(`select * from reports where id = '${odd.id}'`);
  expect(row.message).toBe("a\ufffdb\ufffdc'); drop table reports; -- 🔋");
  for (const path of ['/', `/?cause=${row.cause_id}`, '/?version=%00&page=-1&order=constructor']) {
    expect((await backend.asMaintainer(path)).status).toBe(200);
  }
  await backend.expectSummariesRight();
});

test('one install that floods is refused, and others are not', async ({ backend }) => {
  const installId = randomUUID();
  const answers = await Promise.all(times(150, () => backend.post(aReport({ installId }))));
  expect(countOf(answers, 201)).toBe(60 * backend.copies.length);
  expect(answers.find(({ status }) => status === 429).headers.get('Retry-After')).toBe('60');
  expect(await backend.sql('select id from reports')).toHaveLength(countOf(answers, 201));
  await backend.postAll([aReport()]);
});

test.describe('with no proxy', () => {
  test.use({ serverArgs: ['--address-limit', '5'] });

  test('an address that floods cannot hide behind new install ids or a forwarding header', async ({ backend }) => {
    const answers = await Promise.all(times(20, (n) => backend.post(aReport(), { 'X-Forwarded-For': `192.0.2.${n}` })));
    expect(countOf(answers, 201)).toBe(5 * backend.copies.length);
    expect(countOf(answers, 429)).toBe(20 - countOf(answers, 201));
  });
});

test.describe('behind a proxy', () => {
  test.use({ serverArgs: ['--address-limit', '5', '--proxies', '1'] });

  test('each sender has its own limit, by what the proxy appended', async ({ backend }) => {
    const senders = [(n) => `192.0.2.${n}, 203.0.113.7`, (n) => `203.0.113.8:${1000 + n}`, (n) => `2001:db8::${n}`];
    for (const forwardedFor of senders) {
      const answers = await Promise.all(
        times(20, (n) => backend.post(aReport(), { 'X-Forwarded-For': forwardedFor(n) })),
      );
      expect(countOf(answers, 201)).toBe(5 * backend.copies.length);
    }
  });

  test('no address and no unlisted field is stored or logged', async ({ backend }) => {
    await backend.post(aReport({ samples: 'unlisted' }), { 'X-Forwarded-For': '203.0.113.7' });
    const rows = await backend.sql('select * from reports');
    expect(rows).toHaveLength(1);
    for (const { dataDir, output } of backend.copies) {
      const files = readdirSync(dataDir).map((name) => readFileSync(join(dataDir, name), 'latin1'));
      const logged = output().replace(/Listening on .*/, '');
      expect([JSON.stringify(rows), logged, ...files].join()).not.toMatch(/203\.0\.113|127\.0\.0\.1|unlisted/);
    }
  });
});
