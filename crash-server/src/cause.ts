import { hash } from 'node:crypto';
import { parseFrame } from './stack';

const TELLING_FRAMES = 3;
const MAX_TITLE = 300;
/** Ids, addresses and numbers (`<n>` once the app has redacted them) vary within a cause. React's error numbers do not. */
const INCIDENTALS = /<n>|\b[\da-f]{8}-[\da-f-]{27}\b|(?<!React error #)\b(?:\d[\w.]*|(?=[a-f]*\d)[\da-f]{6,}\b)/gi;

export function titleOf(message: string): string {
  return message.trimStart().slice(0, MAX_TITLE).split('\n', 1)[0]!.toWellFormed();
}

/** Positions move with every release, so a cause is the message's fixed words and the innermost functions' names. */
export function causeOf(message: string, stack: string): string {
  const parts = [titleOf(message).replace(INCIDENTALS, '#')];
  for (const line of stack.split('\n', 50)) {
    const frame = parseFrame(line);
    if (frame && parts.push(frame.name) > TELLING_FRAMES) break;
  }
  return hash('sha256', parts.join('\n')).slice(0, 16);
}
