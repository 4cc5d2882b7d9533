import type { Id, Instant } from '@/domain/types';

/** A value that belongs to this device alone: no backup holds it and no restore changes it. */
export interface DeviceValue<Value> {
  key: string;
  initial: Value;
  /** For the `device` part of a change. */
  set(value: Value): Record<string, Value>;
}

export function deviceValue<Value>(key: string, initial: Value): DeviceValue<Value> {
  return { key, initial, set: (value) => ({ [key]: value }) };
}

export const DEVICE_ID: DeviceValue<string> = deviceValue('deviceId', '');

/** Rises with each write that changes a record or a setting. 0 in a journal that was never used. */
export const CHANGE_COUNT: DeviceValue<number> = deviceValue('changeCount', 0);

export const PURGE_PAUSED_UNTIL: DeviceValue<Instant> = deviceValue('purgePausedUntil', '');

/** For each other device, the count of changes up to which its backups have been merged here. */
export const TAKEN_IN: DeviceValue<Record<Id, number>> = deviceValue('takenIn', {});

/** The collector's yes or no to taking in each other device's changes automatically. */
export const SYNCS_WITH: DeviceValue<Record<Id, boolean | undefined>> = deviceValue('syncsWith', {});

/** After the journal went back, what other devices hold is looked over again, and does not return by itself. */
export const askingAgain = (answers: Record<Id, boolean | undefined>): Record<string, unknown> => ({
  ...TAKEN_IN.set({}),
  ...SYNCS_WITH.set(Object.fromEntries(Object.entries(answers).filter(([, isYes]) => !isYes))),
});
