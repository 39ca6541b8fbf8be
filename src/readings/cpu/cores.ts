import type { FileTexts } from '@hardware/types';
import * as paths from '../paths';
import type { ReadFile } from '../types';
import { coresIn, integerIn, upTo, within } from '../values';
import type { Cpuinfo } from './cpuinfo';

/** How far cores are looked for by number where no list of them can be read. */
export const CORES_TO_TRY = upTo(16);

export function listedCores(files: FileTexts): number[] | null {
  return coresIn(files[paths.PRESENT_CORES]) ?? coresIn(files[paths.POSSIBLE_CORES]);
}

export function findCores(files: FileTexts, cpuinfo: Cpuinfo): number[] {
  const withLimits = CORES_TO_TRY.filter((core) => paths.maxClockPath(core) in files);
  return listedCores(files) ?? [...new Set([...cpuinfo.cores, ...withLimits])].sort((a, b) => a - b);
}

/** A core's paths, built once. */
export interface CoreFiles {
  core: number;
  online: string;
  clock: string;
  /** Fixed, but there to read only while the core is online. */
  limits: [max: string, min: string, related: string];
  idleStates: { time: string; count: string }[];
}

export function coreFiles(core: number): CoreFiles {
  return {
    core,
    online: paths.coreOnlinePath(core),
    clock: paths.clockPath(core),
    limits: [paths.maxClockPath(core), paths.minClockPath(core), paths.relatedCoresPath(core)],
    idleStates: upTo(paths.MAX_IDLE_STATES).map((state) => ({
      time: paths.idleTimePath(core, state),
      count: paths.idleCountPath(core, state),
    })),
  };
}

/** 10 MHz to 10 GHz. */
export const kHzIn = (text: string | undefined) => within(integerIn(text), 10_000, 10_000_000);

export const toMHz = (kHz: number | null) => (kHz === null ? null : Math.round(kHz / 1000));

/** A core that cannot be switched off has no `online` file. */
export function getOnline(cores: CoreFiles[], readFile: ReadFile): boolean[] {
  const listed = coresIn(readFile(paths.ONLINE_CORES));
  return cores.map(({ core, online }) => listed?.includes(core) ?? integerIn(readFile(online)) !== 0);
}

/** In kHz. An offline core can go on showing its last clock, which is not passed on. */
export function getCoreFreqs(cores: CoreFiles[], readFile: ReadFile, online = getOnline(cores, readFile)) {
  return cores.map(({ clock }, at) => (online[at] ? kHzIn(readFile(clock)) : null));
}
