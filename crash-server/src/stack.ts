export interface Frame {
  name: string;
  /** Absent for a frame with no position, such as a native one. */
  position?: { file: string; line: number; /** From 0. */ column: number };
}

/** Longer lines are not frames, and would make the patterns slow. */
const MAX_LINE = 500;
/** Hermes and V8, then Firefox and Safari. */
const FRAME = /^at (?:([^(]*) \((.*)\)|(\S+))$|^([^@\s]*)@(\S+:\d+)$/;
const POSITION = /^(address at )?(.*):(\d+):(\d+)$/;

export function parseFrame(text: string): Frame | null {
  const match = text.length <= MAX_LINE ? FRAME.exec(text.trim()) : null;
  if (!match) return null;
  const location = match[2] ?? match[3] ?? match[5] ?? '';
  const position = POSITION.exec(location);
  // Java writes at a.b.C.method(C.java:12), with no space.
  const name = match[1] || match[4] || (match[3] && !position ? location.replace(/\(.*/, '') : 'anonymous');
  if (!position) return { name };
  const [, bytecode, path = '', line, column] = position;
  const file = path.replace(/\?.*/, '').split(/[/\\]/).at(-1) ?? '';
  // A bytecode offset counts from 0 and a column of text from 1.
  return { name, position: { file, line: Number(line), column: Number(column) - (bytecode ? 0 : 1) } };
}
