// npm test: installs what is missing, runs every check even after one has failed, and adds up the results.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import { installChromium, installFonts, installPackages, installSqlite } from './install.mjs';
import { fail, spawnOptions, tool } from './project.mjs';

/** The closing lines of Jest ("Tests: 1 failed, 2 passed, 3 total") and of Playwright ("  2 passed (1.0s)"). */
const SUMMARY_LINE = /^(Tests:.*| {2}\d+ (passed|failed)\b.*)$/gm;

function count(output, outcome) {
  const lines = stripVTControlCharacters(output).match(SUMMARY_LINE) ?? [];
  return lines.reduce((sum, line) => sum + Number(line.match(`(\\d+) ${outcome}`)?.[1] ?? 0), 0);
}

async function runStage(name, [command, ...args]) {
  console.log(`\n== ${name}\n`);
  const child = spawn(command, args, { ...spawnOptions(command), stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (output += text)).pipe(process.stdout, { end: false });
  }
  const [code] = await once(child, 'close');
  // A stage that counts no tests of its own, or breaks before it can, counts as one.
  const least = (outcome, applies) => Math.max(count(output, outcome), applies ? 1 : 0);
  return { name, passed: least('passed', code === 0), failed: least('failed', code !== 0) };
}

if (process.argv.length > 2)
  fail('npm test runs everything. For a part, use `npx jest PATH` or `npx playwright test PATH`.');
installPackages();
installSqlite();
installChromium();
installFonts();

const results = [
  await runStage('Lint, format and types', ['npm', 'run', '--silent', 'check']),
  await runStage('Jest', tool('jest')),
  await runStage('Crash server', ['npm', 'test', '--silent', '--prefix', 'crash-server']),
  await runStage('Browser', [...tool('@playwright/test', 'playwright'), 'test']),
];

const total = (outcome) => results.reduce((sum, result) => sum + result[outcome], 0);
console.log();
for (const { name, failed } of results) console.log(`${failed === 0 ? 'ok    ' : 'FAILED'} ${name}`);
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') === 0 ? 0 : 1;
