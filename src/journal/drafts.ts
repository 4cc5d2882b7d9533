import type { Id } from '@/domain/types';
import { deviceValue, type DeviceValue } from './device-state';
import type { Journal } from './journal';

/** For each editor that was left open, by its address: the fields that were changed in it. */
export const DRAFTS: DeviceValue<Record<string, object>> = deviceValue('drafts', {});

const NEVER = '9999-12-31T00:00:00.000Z';

/** Keeps a form through a crash or a reload. Android may also end the app while its camera is open. */
export async function keepDraft(
  journal: Journal,
  address: string,
  changed: object,
  photoIds: Id[],
): Promise<void> {
  await journal.write((snapshot) => ({
    device: DRAFTS.set({ ...snapshot.device(DRAFTS), [address]: changed }),
    keepsakes: { [`draft ${address}`]: { value: null, photoIds, expiresAt: NEVER } },
  }));
}

export async function dropDraft(journal: Journal, address: string): Promise<void> {
  if (!(await journal.inTurn(({ device }) => device(DRAFTS)[address]))) return;
  await journal.write((snapshot) => {
    const others = Object.entries(snapshot.device(DRAFTS)).filter(([other]) => other !== address);
    return { device: DRAFTS.set(Object.fromEntries(others)), keepsakes: { [`draft ${address}`]: null } };
  });
}
