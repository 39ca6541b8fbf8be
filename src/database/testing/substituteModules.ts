// Imported first by a script outside Jest, it gives the app's database real SQLite files there too.
import Module, { createRequire } from 'node:module';
import { join } from 'node:path';

const substitutes = [
  ...(createRequire(__filename)('../../../substitutes') as { request: RegExp; path: string }[]),
  { request: /^expo-sqlite$/, path: join(__dirname, 'expoSqlite.ts') },
];
const loader = Module as unknown as { _resolveFilename(name: string, ...rest: unknown[]): string };
const resolveFilename = loader._resolveFilename;
loader._resolveFilename = (name, ...rest) =>
  resolveFilename.call(loader, substitutes.find(({ request }) => request.test(name))?.path ?? name, ...rest);
