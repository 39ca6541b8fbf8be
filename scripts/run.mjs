// Runs a TypeScript entry point, installing what it needs: node scripts/run.mjs FILE [ARGUMENT...]
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { installPackages, installSqlite } from './install.mjs';
import { inProject } from './project.mjs';

process.argv.splice(1, 1);
const entry = resolve(process.argv[1]);
installPackages();
if ([inProject('bench', 'main.ts'), inProject('scripts', 'android', 'main.ts')].includes(entry)) installSqlite();

(await import('tsx/esm/api')).register();
(await import('tsx/cjs/api')).register();
await import(pathToFileURL(entry).href);
