// The system's side of expo-notifications, with its limits and its differences between iOS and Android.
import type { NotificationRequestInput, NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';

type Request = NotificationRequestInput & {
  identifier: string;
  trigger: { type: string; date: Date; channelId?: string };
};

const MAX_PENDING = { ios: 64, android: 500 };
const tapListeners = new Set<(response: NotificationResponse) => void>();

const fresh = () => ({
  /** What the collector says to the system's question. */
  answer: 'allow' as 'allow' | 'deny',
  questions: 0,
  permission: { status: Platform.OS === 'android' ? 'denied' : 'undetermined', canAskAgain: true },
  /** The device's clock. Setting it without `passTime` leaves alarms late, as Android may. */
  now: new Date(0),
  channels: new Map<string, { importance: number }>(),
  pending: new Map<string, Request>(),
  lastResponse: null as NotificationResponse | null,
});

export const system = {
  ...fresh(),
  reset: () => void Object.assign(system, fresh()),
  passTime(now: Date) {
    system.now = now;
    for (const [id, { trigger }] of system.pending) if (trigger.date <= now) system.pending.delete(id);
  },
  tap(request: Pick<Request, 'content'>) {
    const response = { notification: { request } } as NotificationResponse;
    system.lastResponse = response;
    for (const listener of tapListeners) listener(response);
  },
};

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};
export const getPermissionsAsync = async () => system.permission;
export const getNotificationChannelAsync = async (id: string) => system.channels.get(id) ?? null;

/** Once a channel exists, its importance is the collector's to set. */
export async function setNotificationChannelAsync(id: string, channel: { importance: number }) {
  if (!system.channels.has(id)) system.channels.set(id, channel);
}

export async function requestPermissionsAsync() {
  const isAndroid = Platform.OS === 'android';
  if (system.permission.canAskAgain && (!isAndroid || system.channels.size > 0)) {
    system.questions++;
    const status = system.answer === 'allow' ? 'granted' : 'denied';
    system.permission = { status, canAskAgain: isAndroid && system.questions < 2 };
  }
  return system.permission;
}

export async function scheduleNotificationAsync(request: Request) {
  const { identifier, trigger } = request;
  if (trigger.type !== 'date') throw new Error(`Trigger of type: ${trigger.type} is not supported`);
  if (trigger.date <= system.now) {
    if (Platform.OS === 'ios') throw new Error('Failed to schedule notification');
    system.pending.delete(identifier);
    return identifier;
  }
  if (system.pending.has(identifier) || system.pending.size < Platform.select(MAX_PENDING)!)
    system.pending.set(identifier, request);
  else if (Platform.OS === 'android') throw new Error('Maximum limit of concurrent alarms 500 reached');
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () =>
  [...system.pending.values()].map(({ trigger: { date, channelId }, ...request }) => ({
    ...request,
    trigger:
      Platform.OS === 'android'
        ? { type: 'date', value: date.getTime(), channelId }
        : { type: 'timeInterval', seconds: (date.getTime() - system.now.getTime()) / 1000 },
  }));
export const cancelScheduledNotificationAsync = async (id: string) => void system.pending.delete(id);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);

export function addNotificationResponseReceivedListener(listener: (response: NotificationResponse) => void) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
