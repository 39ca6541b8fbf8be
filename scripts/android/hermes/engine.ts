// Gives Node and the old Hermes the same surface as a phone, before any other module loads.
import { ask } from './ask';

type Format = new (tag: string, options: object) => { format(value: number): string };
const nodeIntl: Record<'NumberFormat' | 'DateTimeFormat', Format> = globalThis.Intl;

const formatOf = (kind: keyof typeof nodeIntl) =>
  function (tag: string, options: object) {
    let real: InstanceType<Format> | undefined;
    return {
      format: (value: number) =>
        ask([kind, tag, options, value], () => (real ??= new nodeIntl[kind](tag, options)).format(value)),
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
