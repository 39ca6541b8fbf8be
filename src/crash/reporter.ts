import { uuid } from 'expo-modules-core';
import { SECOND } from '@/time';
import { readBuildConfig } from './buildConfig';
import { getInstallId, hasConsent } from './consent';
import { findNewFaults } from './exits';
import { type Launch, readJournal, updateJournal } from './journal';
import { enqueue, listQueue, MAX_QUEUED } from './queue';
import { describeError } from './redact';
import type { CrashKind, CrashReport } from './report';
import { runtime } from './runtime';
import type { CrashReporter } from './types';

const MAX_BREADCRUMBS = 20;
const MAX_SCREEN_NAME = 60;
/** Half the queue, so that one noisy launch cannot push out every crash before it. */
const MAX_ERRORS_A_LAUNCH = MAX_QUEUED / 2;
const REPRIEVE_MS = 2 * SECOND;

// Loaded on first use, so that errors are being caught before the native module and the schema library start.
const loadHardware = () => (require('@hardware/hardware') as typeof import('@hardware/hardware')).hardware;
const loadDelivery = () => require('./delivery') as typeof import('./delivery');

/** A failure to report a failure has nowhere to go, and must not become a crash of its own. */
function quietly(work: () => void): void {
  try {
    work();
  } catch {}
}

/** One launch's reporter. With no address in the build config it is the local one: it only writes its files. */
export class QueueingReporter implements CrashReporter {
  private readonly launch: Launch = { at: Date.now(), appVersion: readBuildConfig().appVersion, breadcrumbs: [] };
  private readonly seenErrors = new Set<string>();
  private readonly triedReports = new Set<string>();
  private work = Promise.resolve();
  private started = false;
  private sendingBacklog = false;

  init(): void {
    if (this.started) return;
    this.started = true;
    runtime.watchErrors((error, kind) => {
      this.capture(error, kind);
      // An app that dies at every start would otherwise never live long enough to say so.
      if (kind !== 'fatal' || !this.sendingBacklog) return undefined;
      return Promise.race([this.work, new Promise((resolve) => setTimeout(resolve, REPRIEVE_MS))]);
    });
    if (hasConsent()) quietly(() => this.catchUp());
  }

  capture(error: unknown, kind: CrashKind = 'error'): void {
    if (!hasConsent()) return;
    quietly(() => {
      const described = describeError(error);
      const key = described.message + described.stack;
      if (kind !== 'fatal' && (this.seenErrors.has(key) || this.seenErrors.size >= MAX_ERRORS_A_LAUNCH)) return;
      this.seenErrors.add(key);
      const occurredAt = Date.now();
      this.write({ ...described, kind, occurredAt }, this.launch);
      if (kind !== 'fatal') this.send();
      else updateJournal({ fatalErrors: [...readJournal().fatalErrors, occurredAt].slice(-MAX_QUEUED) });
    });
  }

  breadcrumb(screen: string): void {
    const name = screen.slice(0, MAX_SCREEN_NAME).replace(/[?#].*/, '');
    if (!hasConsent()) {
      // No trail is kept, only where the owner is, in case they turn reporting on there.
      this.launch.breadcrumbs = [name];
    } else if (name !== this.launch.breadcrumbs.at(-1)) {
      this.launch.breadcrumbs = [...this.launch.breadcrumbs, name].slice(-MAX_BREADCRUMBS);
      quietly(() => updateJournal({ launch: this.launch }));
    }
  }

  /** Resolves once the sending begun so far has ended, however it went. */
  settled(): Promise<void> {
    return this.work;
  }

  private catchUp(): void {
    const previous = readJournal().launch;
    this.sendingBacklog = readBuildConfig().endpoint !== null && listQueue().length > 0;
    this.send();
    this.later(() => {
      this.sendingBacklog = false;
      return this.reportExits(previous);
    });
    this.send();
    updateJournal({ launch: this.launch });
  }

  private async reportExits(previous: Launch | undefined): Promise<void> {
    const exits = await loadHardware().system.getProcessExits();
    if (!hasConsent()) return;
    const faults = findNewFaults(exits, readJournal());
    if (faults.length === 0) return;
    for (const fault of faults) {
      const endedPrevious = previous && fault.occurredAt >= previous.at;
      this.write({ ...fault, stack: '' }, endedPrevious ? previous : { ...this.launch, breadcrumbs: [] });
    }
    updateJournal({ seenExits: exits.map(({ at }) => at) });
  }

  private write(event: Pick<CrashReport, 'kind' | 'message' | 'stack' | 'occurredAt'>, launch: Launch): void {
    const installId = getInstallId();
    if (installId === null) return;
    const { appVersion, breadcrumbs } = launch;
    enqueue({ id: uuid.v4(), installId, appVersion, ...runtime.describeDevice(), ...event, breadcrumbs });
  }

  private send(): void {
    const { endpoint } = readBuildConfig();
    if (endpoint === null) return;
    this.later(async () => {
      if (listQueue().length > 0) await loadDelivery().deliverQueue(endpoint, this.triedReports);
    });
  }

  private later(step: () => Promise<void>): void {
    this.work = this.work.then(step).catch(() => {});
  }
}

export const crashReporter = new QueueingReporter();
