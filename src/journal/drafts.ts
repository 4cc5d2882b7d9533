import { applyChanges } from '@/domain/merge/three-way';
import type { Row, Shape } from '@/domain/schema/shape';
import type { Id } from '@/domain/types';
import { upgraded, VERSION } from '@/domain/upgrades';
import { keepingPhotos } from '@/storage/stash';
import { deviceValue, type DeviceValue } from './device-state';
import type { Journal, Rider } from './journal';

export interface Draft {
  version: number;
  /** What the form began with. Version 1 kept none, and only the changed keys of `values`. */
  base?: object;
  values: object;
  /** What was typed as an amount and could not be read, by its field's label. */
  unreadable?: Record<string, string>;
}

/** For each editor that was left open, by its address. */
export const DRAFTS: DeviceValue<Record<string, Draft>> = deviceValue('drafts', {});

// An amount that cannot be read is NaN. JSON would make that null, and a save would then erase the amount.
const NOT_A_NUMBER = { isNaN: true };
const encoded = (values: object): object =>
  JSON.parse(JSON.stringify(values, (_, value) => (Number.isNaN(value) ? NOT_A_NUMBER : value)));
const decoded = (values: object): object =>
  JSON.parse(JSON.stringify(values), (_, value) => (value?.isNaN ? NaN : value));

/** Keeps a form through a crash or a reload. Android may also end the app while its camera is open. */
export async function keepDraft(
  journal: Journal,
  address: string,
  draft: Omit<Draft, 'version'>,
  photoIds: Id[],
): Promise<void> {
  await journal.write((snapshot) => ({
    device: DRAFTS.set({
      ...snapshot.device(DRAFTS),
      [address]: { ...draft, values: encoded(draft.values), version: VERSION },
    }),
    stash: { [`draft ${address}`]: keepingPhotos(photoIds) },
  }));
}

const dropping =
  (address: string): Rider =>
  ({ device }) => {
    const { [address]: _, ...others } = device(DRAFTS);
    return { device: DRAFTS.set(others), stash: { [`draft ${address}`]: null } };
  };

/** The draft goes in the transaction of whatever `save` writes: after a crash it would be saved a second time. */
export const saveDraft = <Result>(
  journal: Journal,
  address: string,
  save: () => Promise<Result>,
): Promise<Result> => journal.withRider(dropping(address), save);

export async function dropDraft(journal: Journal, address: string): Promise<void> {
  if (!(await journal.withLock(({ device }) => device(DRAFTS)[address]))) return;
  await journal.write(dropping(address));
}

/** What was typed into a draft, written onto the value as it is now. */
export function resumeDraft<Value extends { id: Id }>(
  shape: Shape<Value>,
  draft: Draft,
  latest: Value,
): Value {
  const base = draft.base ? upgraded(shape, draft.base, draft.version) : latest;
  const typed = upgraded(shape, decoded(draft.values), draft.version) as Row;
  const edited = {
    ...base,
    ...Object.fromEntries(Object.keys(draft.values).map((key) => [key, typed[key]])),
  };
  // A record that was never saved has a new id each time, and nothing can have happened to it meanwhile.
  return base.id === latest.id ? applyChanges(shape, base, edited, latest) : { ...edited, id: latest.id };
}
