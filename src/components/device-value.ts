import type { DeviceValue } from '@/journal/device-state';
import { useJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';
import { attempt } from './outcomes';

/** Like `useState`, for a choice that this device remembers. */
export function useDeviceValue<Value>(stored: DeviceValue<Value>): [Value, (value: Value) => void] {
  const journal = useJournal();
  return [
    useSelected(journal, ({ device }) => device(stored)),
    (value) => void attempt(journal.write({ device: stored.set(value) })),
  ];
}
