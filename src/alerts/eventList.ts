import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Store } from '@/database/store';
import { getEventPage, type AlertEvent } from './events';

const PAGE_SIZE = 100;

/** The events, newest first, loaded a page at a time. */
export class EventList {
  /** Null until the first page is in. */
  events: AlertEvent[] | null = null;
  failed = false;
  private complete = false;
  private loading: Promise<void> = Promise.resolve();

  constructor(private readonly store: Store) {
    makeObservable(this, { events: observableRef, failed: observable });
  }

  /** Loads again as many as it holds. With `keepUnread`, those shown as unread stay so, though since marked as read. */
  refresh(keepUnread: boolean): Promise<void> {
    return this.load(async (held) => {
      const limit = Math.max(held.length, PAGE_SIZE);
      const events = await getEventPage(this.store, limit);
      this.complete = events.length < limit;
      const unread = new Set(held.filter(({ read }) => keepUnread && !read).map(({ serial }) => serial));
      return events.map((event) => (unread.has(event.serial) ? { ...event, read: false } : event));
    });
  }

  loadMore(): Promise<void> {
    return this.load(async (held) => {
      if (this.complete) return held;
      const page = await getEventPage(this.store, PAGE_SIZE, held.at(-1));
      this.complete = page.length < PAGE_SIZE;
      return [...held, ...page];
    });
  }

  /** One at a time, since each load builds on the last. */
  private load(fetchEvents: (held: AlertEvent[]) => Promise<AlertEvent[]>): Promise<void> {
    return (this.loading = this.loading
      .then(() => fetchEvents(this.events ?? []))
      .then(
        (events) => ({ events, failed: false }),
        () => ({ failed: true }),
      )
      .then((outcome) => void runInAction(() => Object.assign(this, outcome))));
  }
}
