// Runs a TypeScript entry point: node scripts/run.mjs FILE [ARGUMENT...]
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { register } from 'tsx/esm/api';
import { register as registerRequire } from 'tsx/cjs/api';

process.argv.splice(1, 1);
register();
registerRequire();
await import(pathToFileURL(resolve(process.argv[1])).href);
