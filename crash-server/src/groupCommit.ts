import { setImmediate } from 'node:timers/promises';

const MAX_BATCH = 1000;
const MAX_WAITING = 5000;

interface Waiting<Item> {
  item: Item;
  resolve(): void;
  reject(error: unknown): void;
}

/** Commits together whatever arrived during the last commit, so that many senders share one flush to disk. */
export class GroupCommit<Item> {
  private readonly waiting: Waiting<Item>[] = [];
  private running = false;

  constructor(private readonly commit: (items: Item[]) => Promise<void>) {}

  /** Resolves once the item is committed. */
  add(item: Item): Promise<void> {
    return new Promise((resolve, reject) => {
      if (this.waiting.length >= MAX_WAITING) throw new Error('Too many reports are waiting for the database.');
      this.waiting.push({ item, resolve, reject });
      if (!this.running) void this.run();
    });
  }

  /** Waits for as long as each turn of the event loop brings more. A lone sender so waits for nothing. */
  private async gather(): Promise<void> {
    let before;
    do {
      before = this.waiting.length;
      await setImmediate();
    } while (this.waiting.length > before && this.waiting.length < MAX_BATCH);
  }

  private async run(): Promise<void> {
    this.running = true;
    while (this.waiting.length > 0) {
      await this.gather();
      const batch = this.waiting.splice(0, MAX_BATCH);
      try {
        await this.commit(batch.map(({ item }) => item));
        for (const { resolve } of batch) resolve();
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    this.running = false;
  }
}
