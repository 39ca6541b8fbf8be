import type { CrashKind } from './report';

export interface CrashReporter {
  /** Starts catching errors, and sends what earlier launches left behind. */
  init(): void;
  /** Writes a report before it returns, if the owner agreed to crash reporting. Never throws. */
  capture(error: unknown, kind?: CrashKind): void;
  /** Notes a screen's name for later reports. Give the route's pattern, not its parameters. */
  breadcrumb(screen: string): void;
}

/** A flat folder of small texts. Every call is synchronous, because a dying process cannot wait. */
export interface CrashFolder {
  list(): string[];
  read(name: string): string | null;
  write(name: string, text: string): void;
  remove(name: string): void;
}

export interface Runtime {
  describeDevice(): { deviceModel: string; osVersion?: string };
  /** After a fatal error, the process lives until the promise that `onError` returns, if any, has settled. */
  watchErrors(onError: (error: unknown, kind: CrashKind) => Promise<unknown> | undefined): void;
}
