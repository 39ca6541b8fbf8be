import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

export const USAGE = `Usage: npm run crash-server -- --data DIR [OPTION...]

  --data DIR         Where the token and the SQLite database are kept
  --port N           The port (8787); 0 takes a free one
  --host ADDRESS     The address to listen on (127.0.0.1)
  --cert FILE        Serve HTTPS with this PEM certificate...
  --key FILE         ...and this key
  --proxies N        How many proxies in front append to X-Forwarded-For (0)
  --address-limit N  Requests a minute from one address (1200)
  --install-limit N  Reports a minute from one install (60)
  --new-token        Replace the maintainers' token

With DATABASE_URL set, reports are kept in that PostgreSQL database.`;

function wholeNumber(name: string, text: string, min: number, max = 1e9): number {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new Error(`--${name} must be a whole number from ${min} to ${max}, not "${text}".`);
}

/** Null when help was asked for. */
export function readOptions() {
  const { values } = parseArgs({
    options: {
      data: { type: 'string' },
      port: { type: 'string', default: '8787' },
      host: { type: 'string', default: '127.0.0.1' },
      cert: { type: 'string' },
      key: { type: 'string' },
      proxies: { type: 'string', default: '0' },
      'address-limit': { type: 'string', default: '1200' },
      'install-limit': { type: 'string', default: '60' },
      'new-token': { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return null;
  const { data, host, cert, key } = values;
  if (!data) throw new Error(`--data is required.\n\n${USAGE}`);
  // Node would take an empty address to mean every interface.
  if (!host) throw new Error('--host must name an address.');
  if ((cert ?? key) !== undefined && !(cert && key)) throw new Error('HTTPS needs both --cert and --key.');
  const databaseUrl = process.env.DATABASE_URL;
  if (databaseUrl && !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Error('DATABASE_URL must start with postgres:// or postgresql://.');
  }
  // npm runs a script in the project's root, wherever it was typed.
  const typedIn = process.env.npm_lifecycle_event === 'crash-server' ? process.env.INIT_CWD : undefined;
  const fromCaller = (path: string) => resolve(typedIn ?? '', path);
  return {
    dataDir: fromCaller(data),
    databaseUrl,
    host,
    port: wholeNumber('port', values.port, 0, 65535),
    tls: cert && key ? { cert: readFileSync(fromCaller(cert)), key: readFileSync(fromCaller(key)) } : null,
    proxies: wholeNumber('proxies', values.proxies, 0, 10),
    addressLimit: wholeNumber('address-limit', values['address-limit'], 1),
    installLimit: wholeNumber('install-limit', values['install-limit'], 1),
    newToken: values['new-token'],
  };
}

export type Options = NonNullable<ReturnType<typeof readOptions>>;
