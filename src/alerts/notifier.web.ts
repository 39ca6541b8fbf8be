import type { Notifier } from './types';

const tapListeners = new Set<(data: unknown) => void>();
/** Some browsers, such as Safari on a phone, have no notifications. */
const isSupported = () => 'Notification' in window;
const isAllowed = () => isSupported() && Notification.permission === 'granted';

export const notifier: Notifier = {
  isAllowed: () => Promise.resolve(isAllowed()),

  async ask() {
    if (isSupported()) await Notification.requestPermission();
  },

  openSettings: null,

  onPermissionChange(listener) {
    const ended = new AbortController();
    navigator.permissions
      .query({ name: 'notifications' })
      .then((status) => status.addEventListener('change', listener, { signal: ended.signal }))
      .catch(() => window.addEventListener('focus', listener, { signal: ended.signal }));
    return () => ended.abort();
  },

  async show({ id, title, body, data }) {
    if (!isAllowed()) return;
    // Without `renotify`, one that replaces another of its tag would arrive unseen.
    const options = { body, tag: id, renotify: true };
    const notification = new Notification(title, options);
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(data));
    });
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
