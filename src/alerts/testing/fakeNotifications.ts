// Stands in for expo-notifications as it behaves on Android 13 and later:
// jest.mock('expo-notifications', () => require('@/alerts/testing/fakeNotifications'));
import { AppState } from 'react-native';

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' };

let handler = null;
let lastResponse = null;
const tapListeners = new Set();

const freshInstall = () => ({
  /** What the user says to the prompt. */
  answer: 'allow',
  allowed: false,
  promptCount: 0,
  channels: new Map(),
  /** Every notification shown, and those still in the shade by their identifier. */
  shown: [],
  shade: new Map(),
});

export const notifications = {
  ...freshInstall(),
  reset() {
    Object.assign(notifications, freshInstall());
    lastResponse = null;
  },
  tap(identifier) {
    lastResponse = { notification: { request: { identifier, content: notifications.shade.get(identifier) } } };
    notifications.shade.delete(identifier);
    for (const listener of tapListeners) listener(lastResponse);
  },
};

export const setNotificationHandler = (next) => (handler = next);
export const getNotificationChannelAsync = async (id) => notifications.channels.get(id) ?? null;
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);

export async function setNotificationChannelAsync(id, channel) {
  notifications.channels.set(id, { ...channel, ...notifications.channels.get(id), name: channel.name });
}

export async function getPermissionsAsync() {
  const { allowed, promptCount } = notifications;
  return { status: allowed ? 'granted' : 'denied', granted: allowed, canAskAgain: promptCount < 2 };
}

export async function requestPermissionsAsync() {
  if (notifications.channels.size > 0 && !notifications.allowed) {
    notifications.promptCount += 1;
    notifications.allowed = notifications.answer === 'allow';
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  const behavior = await handler?.handleNotification({ request: { identifier, content } });
  const visible = AppState.currentState === 'background' || (behavior?.shouldShowBanner && behavior.shouldPlaySound);
  const channel = notifications.channels.get(trigger?.channelId);
  if (notifications.allowed && visible && channel?.importance > AndroidImportance.NONE) {
    notifications.shown.push({ identifier, ...content });
    notifications.shade.set(identifier, content);
  }
  return identifier;
}

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
