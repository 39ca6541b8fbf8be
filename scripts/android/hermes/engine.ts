// Gives Node and the old Hermes the same surface as a phone, before any other module loads.

/** Set on Hermes only. */
declare const NODE_ANSWERS: Record<string, string> | undefined;

/** This VM has no Intl, which on a phone is Android's. So Node notes its answers, and Hermes is given them. */
export const answers = NODE_ANSWERS ?? {};

type Format = new (tag: string, options: object) => { format(value: number): string };
const nodeIntl: Record<'NumberFormat' | 'DateTimeFormat', Format> = globalThis.Intl;

const formatOf = (kind: keyof typeof nodeIntl) =>
  function (tag: string, options: object) {
    const real = NODE_ANSWERS ? undefined : new nodeIntl[kind](tag, options);
    const asked = JSON.stringify([kind, tag, options]);
    return {
      format(value: number) {
        const question = `${asked} ${value}`;
        if (real) answers[question] = real.format(value);
        return answers[question] ?? `Node was never asked ${question}`;
      },
    };
  };

Object.assign(globalThis, {
  Intl: { NumberFormat: formatOf('NumberFormat'), DateTimeFormat: formatOf('DateTimeFormat') },
});

/** What Hermes has gained since this VM was released, as far as the app uses it. */
const SINCE_THEN: Record<string, (this: unknown[], ...args: never[]) => unknown> = {
  at(index: number) {
    return this[index < 0 ? this.length + index : index];
  },
  toReversed() {
    return [...this].reverse();
  },
};

for (const [name, value] of Object.entries(SINCE_THEN)) {
  if (!(name in Array.prototype)) Object.defineProperty(Array.prototype, name, { value });
}
