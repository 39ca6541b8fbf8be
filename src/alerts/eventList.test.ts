import { aStore } from '@/database/testing/aStore';
import { DAY } from '@/time';
import { EventList } from './eventList';
import { countUnread, markAllRead } from './events';
import { storeEvents } from './testing/storeEvents';

const NOW = Date.UTC(2026, 0, 15);

test('pages hold every event once, newest first, also where a page ends among equal times', async () => {
  const store = aStore();
  await storeEvents(store, 1, NOW + DAY);
  await storeEvents(store, 249, NOW);
  const list = new EventList(store);
  await list.refresh(false);
  expect(list.events).toHaveLength(100);

  await Promise.all([list.loadMore(), list.loadMore(), list.loadMore()]);
  const times = list.events.map(({ firedAt }) => firedAt);
  expect(new Set(list.events.map(({ serial }) => serial)).size).toBe(250);
  expect(times).toHaveLength(250);
  expect(times).toEqual(times.toSorted((a, b) => b - a));
});

test('events stay marked as new until the next visit', async () => {
  const store = aStore();
  await storeEvents(store, 2, NOW);
  const list = new EventList(store);
  await list.refresh(false);
  await markAllRead(store);
  expect(await countUnread(store)).toBe(0);

  await list.refresh(true);
  expect(list.events).toMatchObject([{ read: false }, { read: false }]);
  await list.refresh(false);
  expect(list.events).toMatchObject([{ read: true }, { read: true }]);
});

test('a failed load keeps what was shown, and the next one recovers', async () => {
  const store = aStore();
  await storeEvents(store, 2, NOW);
  const list = new EventList(store);
  const rename = (from, to) =>
    store.write('rename', (session) => session.execute(`alter table ${from} rename to ${to}`));
  await list.refresh(false);

  await rename('alert_events', 'elsewhere');
  await list.refresh(true);
  expect(list).toMatchObject({ failed: true, events: [{}, {}] });
  await rename('elsewhere', 'alert_events');
  await list.refresh(true);
  expect(list.failed).toBe(false);
});
