import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base } from '@playwright/test';
import Sqlite from 'libsql';
import pg from 'pg';
import { type Server, startServer } from './process';

export const POSTGRES = process.env.TEST_POSTGRES_URL;

export function aReport(overrides = {}) {
  return {
    id: randomUUID(),
    installId: randomUUID(),
    appVersion: '1.0.0',
    deviceModel: 'Google Pixel 8',
    occurredAt: Date.now() - 1000,
    message: "TypeError: Cannot read property 'level' of null",
    stack:
      '    at readBattery (address at index.android.bundle:1:100)\n    at tick (address at index.android.bundle:1:200)',
    breadcrumbs: ['/', '/battery'],
    ...overrides,
  };
}

async function askPostgres(connectionString, sql) {
  const client = new pg.Client({ connectionString });
  client.setTypeParser(pg.types.builtins.INT8, Number);
  await client.connect();
  return client
    .query(sql)
    .then(({ rows }) => rows)
    .finally(() => client.end());
}

/** One server process on SQLite, or two that take requests in turn on one PostgreSQL. */
class Backend {
  readonly folder = mkdtempSync(join(tmpdir(), 'crash-server-'));
  copies: Server[] = [];
  databaseUrl?: string;
  private turn = 0;

  /** Kills the copies that run, and starts new ones on the same data. */
  async start(options = {}) {
    await this.stop();
    const folders = (POSTGRES ? ['a', 'b'] : ['a']).map((name) => join(this.folder, name));
    const starts = await Promise.allSettled(
      folders.map((folder) => startServer(folder, { databaseUrl: this.databaseUrl, ...options })),
    );
    this.copies = starts.flatMap((start) => (start.status === 'fulfilled' ? start.value : []));
    for (const start of starts) if (start.status === 'rejected') throw start.reason;
  }

  async stop(signal?) {
    await Promise.all(this.copies.map((copy) => copy.stop(signal)));
  }

  get token() {
    return this.copies[0].token;
  }

  get url() {
    return this.copies[this.turn++ % this.copies.length].url;
  }

  async request(path, init = {}) {
    const response = await fetch(this.url + path, init);
    return { status: response.status, headers: response.headers, text: await response.text() };
  }

  asMaintainer(path, init = {}) {
    return this.request(path, { ...init, headers: { Authorization: `Bearer ${this.token}` } });
  }

  post(report, headers = {}) {
    const body = typeof report === 'string' ? report : JSON.stringify(report);
    return this.request('/v1/reports', {
      method: 'POST',
      body,
      headers: { 'Content-Type': 'application/json', ...headers },
    });
  }

  async postAll(reports) {
    const answers = await Promise.all(reports.map((report) => this.post(report)));
    base.expect(answers.map(({ status }) => status)).toEqual(reports.map(() => 201));
  }

  async sql(text) {
    if (this.databaseUrl) return askPostgres(this.databaseUrl, text);
    const database = new Sqlite(join(this.folder, 'a/crashes.sqlite'), { timeout: 5000 });
    try {
      return database.prepare(text).all();
    } finally {
      database.close();
    }
  }

  /** The summary tables must say what counting the reports afresh says. */
  async expectSummariesRight() {
    await Promise.all(times(2, () => this.asMaintainer('/')));
    const expectSame = async (kept, counted) => {
      const [a, b] = await Promise.all([kept, counted].map((text) => this.sql(`${text} order by 1, 2`)));
      base.expect(a).toEqual(b);
    };
    await expectSame(
      'select id, reports, installs from causes',
      'select cause_id as id, count(*) as reports, count(distinct install_id) as installs from reports group by 1',
    );
    await expectSame(
      'select cause_id, install_id, reports from cause_installs',
      'select cause_id, install_id, count(*) as reports from reports group by 1, 2',
    );
    for (const [facet, column] of Object.entries({ version: 'app_version', model: 'device_model' })) {
      await expectSame(
        `select cause_id, value, reports from tallies where facet = '${facet}' and cause_id <> '*'`,
        `select cause_id, ${column} as value, count(*) as reports from reports group by 1, 2`,
      );
    }
    await expectSame(
      `select cause_id, cast(sum(reports) as bigint) as reports from tallies where facet = 'day' group by 1`,
      `select cause_id, count(*) as reports from reports group by 1
       union all select '*', count(*) from reports having count(*) > 0`,
    );
  }
}

export const test = base.extend<{ backend: Backend; serverArgs: string[] }>({
  serverArgs: [[], { option: true }],
  async backend({ serverArgs }, provide) {
    const backend = new Backend();
    if (POSTGRES) {
      const name = `test_${randomUUID().slice(0, 8)}`;
      await askPostgres(POSTGRES, `create database ${name}`);
      backend.databaseUrl = new URL(name, POSTGRES).href;
    }
    try {
      await backend.start({ args: serverArgs });
      await provide(backend);
    } finally {
      await backend.stop();
      rmSync(backend.folder, { recursive: true });
    }
  },
});

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
