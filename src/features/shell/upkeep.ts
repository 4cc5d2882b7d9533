import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { DRAFTS } from '@/journal/drafts';
import { purgeExpired } from '@/journal/purge';
import { isDamageUntold } from '@/journal/recovery/damage';
import { logged } from '@/platform/log';
import { useOwnJournal } from '@/state/services';
import { useDayRollover, useToday } from '@/state/today';
import { watchUpdates } from './update-banner';

// Long enough for the first screen and its photos to be drawn.
const SETTLE_MS = 3000;

export function JournalUpkeep(): null {
  const journal = useOwnJournal();
  const today = useToday();
  const here = usePathname();
  useDayRollover();

  useEffect(() => {
    // A purge that fails loses nothing, and runs again the next day or launch.
    const timer = setTimeout(() => purgeExpired(journal).catch(logged('purging')), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [journal, today]);

  useEffect(watchUpdates, []);

  const openFirstScreen = useEffectEvent(() => {
    if (isDamageUntold(journal.snapshot)) return router.navigate('/recovery');
    const [address] = Object.keys(journal.snapshot.device(DRAFTS));
    if (address && here === '/') router.push(address);
  });
  useEffect(() => openFirstScreen(), [journal]);
  return null;
}
