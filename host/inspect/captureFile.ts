import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { FileTexts, Probe } from '@hardware/types';
import { CaptureError, MAX_CAPTURE_BYTES, parseCapture, type Capture } from '@/readings/capture';

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'no such file',
  EISDIR: 'a folder, not a file',
  EACCES: 'no permission to read it',
};

/** Rejects with a `CaptureError`. It reads one byte past the limit at most, so a pipe is bounded too. */
export async function readCaptureFile(path: string): Promise<Capture> {
  const bytes = await buffer(createReadStream(path, { end: MAX_CAPTURE_BYTES, highWaterMark: 2 ** 20 })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new CaptureError(FILE_FAULTS[error.code ?? ''] ?? error.message);
    },
  );
  if (bytes.length > MAX_CAPTURE_BYTES) {
    throw new CaptureError(`over ${MAX_CAPTURE_BYTES / 1e6} MB, the limit for a capture`);
  }
  return parseCapture(new TextDecoder().decode(bytes));
}

/** What a survey sees of a capture: each file as it first appears, be that only when a core comes online. */
export function surveyProbe({ build, files, readings }: Capture): Pick<Probe, 'getBuild' | 'readOnce'> {
  const first: FileTexts = {};
  for (const reading of readings.toReversed()) Object.assign(first, reading.files);
  Object.assign(first, files, readings[0]?.files);
  return {
    getBuild: async () => build,
    readOnce: async (paths) =>
      Object.fromEntries(paths.flatMap((path) => (first[path] === undefined ? [] : [[path, first[path]]]))),
  };
}
