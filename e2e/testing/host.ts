import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const BUILT_HOST = [process.execPath, join(__dirname, '../../dist/host.mjs')];

export interface Host {
  url: string;
  port: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts the built host, on a free port unless `args` names one. It rejects with what a failing host printed. */
export function launchHost(args: string[], dataFolder: string, [program, ...start] = BUILT_HOST): Promise<Host> {
  const child = spawn(program!, [...start, '--port', '0', '--data', dataFolder, ...args]);
  const closed = once(child, 'close');
  const stop = async (signal?: NodeJS.Signals) => {
    child.kill(signal);
    await closed;
  };
  return new Promise((resolve, reject) => {
    let output = '';
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      const address = /(http:\/\/localhost:(\d+)) /.exec((output += text));
      if (address) resolve({ url: address[1]!, port: Number(address[2]), stop });
    });
    closed.then(() => reject(new Error(output)), reject);
  });
}
