// With these limits a report stays below the backend's 64 KB, even if every character needs a JSON escape.
const MAX_MESSAGE = 500;
const MAX_FRAMES = 40;
const MAX_FRAME = 200;

/** Applied in order. What an error says about the code stays; what it says about the data goes. */
const REDACTIONS: [RegExp, string][] = [
  [/[{[](?![\w@/. -]{1,40}\])[^]*/g, '<data>'],
  [/(^|\W)(["'`])(?![\w.$]{0,60}\2)[^\n]*?(?:\2(?!\w)|$)/gm, '$1<text>'],
  // A folder's name may hold spaces, so a path runs to the last separator on its line.
  [/\b[a-z][\w+.-]*:\/\/(?:[^\n]*\/)?\S*/gi, '<url>'],
  [/(^|[\s(=:])(?:~?\/|[a-z]:\\)(?:[^\n]*[/\\])?\S+/gim, '$1<path>'],
  [/\S+@\S+/g, '<address>'],
  [/\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b/gi, '<id>'],
];

/** Numbers may be readings. React's error numbers and digits inside a name, as in utf8, are not. */
const NAME_OR_NUMBER = /(React error #\d+|[a-z_$][\w$]*)|\d(?:[\w.]*\w)?/gi;

/** A frame as Hermes and V8 print it, then as Firefox and Safari do. */
const FRAMES = [/^\s*at (?:(.*?) \((.*)\)|(.*:\d+:\d+))$/, /^([^@\s]*)@(.*:\d+:\d+)$/];

export function redactMessage(message: string): string {
  let text = message.slice(0, 2 * MAX_MESSAGE);
  for (const [pattern, replacement] of REDACTIONS) text = text.replace(pattern, replacement);
  return text.replace(NAME_OR_NUMBER, (_number, name?: string) => name ?? '<n>').slice(0, MAX_MESSAGE);
}

function redactFrame(line: string): string[] {
  const match = FRAMES.map((pattern) => pattern.exec(line)).find(Boolean);
  if (!match) return [];
  const [, name, location = match[3] ?? ''] = match;
  const bytecode = location.startsWith('address at ') ? 'address at ' : '';
  const file = location
    .slice(bytecode.length)
    .replace(/[?&][^:]*/, '')
    .replace(/.*[/\\]/, '');
  return [`    at ${name || 'anonymous'} (${bytecode}${file})`.slice(0, MAX_FRAME)];
}

/** Keeps only the frames, each with its function, its file's bare name and its position. */
function redactStack(stack: string): string {
  const lines = stack.split('\n', 5 * MAX_FRAMES).map((line) => line.slice(0, 5 * MAX_FRAME));
  return lines.flatMap(redactFrame).slice(0, MAX_FRAMES).join('\n');
}

/** What may be told about a thrown value. Anything but an error or a string is data, so only its type is told. */
export function describeError(thrown: unknown): { message: string; stack: string } {
  if (typeof thrown === 'string') return { message: redactMessage(thrown), stack: '' };
  const { name, message, stack } = Object(thrown) as Record<string, unknown>;
  if (typeof message !== 'string') return { message: `Thrown value of type ${typeof thrown}`, stack: '' };
  const heading = `${typeof name === 'string' ? name : 'Error'}: ${message}`;
  return {
    message: redactMessage(heading),
    // A stack starts with the message, whose lines could pass for frames.
    stack: typeof stack === 'string' ? redactStack(stack.replace(heading, '')) : '',
  };
}
