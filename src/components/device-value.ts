import type { DeviceValue } from '@/journal/device-state';
import { saveChoice, useChoice } from '@/state/choices';
import { useJournal } from '@/state/services';
import { attempt } from './outcomes';

/** Like `useState`, for a choice that this device remembers. */
export function useDeviceValue<Value>(stored: DeviceValue<Value>): [Value, (value: Value) => void] {
  const journal = useJournal();
  return [
    useChoice(stored.key, ({ device }) => device(stored)),
    (value) => void attempt(saveChoice(journal, { device: stored.set(value) })),
  ];
}
