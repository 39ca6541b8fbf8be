// Installs what is missing, compiles src/ with the app's report schema, and runs the result.
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { install, packageRoot } from './scripts/install.mjs';

await install({ withTestTools: false });
const { build, stop } = await import('esbuild');

const outfile = join(packageRoot, 'dist/server.mjs');
const { dependencies } = JSON.parse(readFileSync(join(packageRoot, 'package.json'), 'utf8'));
const { outputFiles } = await build({
  absWorkingDir: packageRoot,
  entryPoints: ['src/main.ts'],
  tsconfig: 'tsconfig.json',
  external: Object.keys(dependencies),
  bundle: true,
  platform: 'node',
  format: 'esm',
  write: false,
});
await stop();

const code = outputFiles[0].text;
if (!existsSync(outfile) || readFileSync(outfile, 'utf8') !== code) {
  // Renamed into place, since another copy may be loading it.
  mkdirSync(dirname(outfile), { recursive: true });
  writeFileSync(`${outfile}.${process.pid}`, code);
  renameSync(`${outfile}.${process.pid}`, outfile);
}
await import(pathToFileURL(outfile).href);
