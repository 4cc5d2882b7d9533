import { t } from '@lingui/core/macro';
import { dequal } from 'dequal';
import { useNavigationContainerRef } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent, useState, type Context } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { photoIdsOf, type Shape } from '@/domain/schema/shape';
import type { Id } from '@/domain/types';
import { DRAFTS, dropDraft, keepDraft, resumeDraft, saveDraft } from '@/journal/drafts';
import { logged } from '@/platform/log';
import { useJournal } from '@/state/services';
import { showToast } from '@/ui/toast';
import { useSaveAfterPause } from './use-save-after-pause';

interface EditorDraft {
  keep(): Promise<void>;
  drop(): Promise<void>;
  /** Runs the editor's write, which takes the draft along. */
  save<Result>(write: () => Promise<Result>): Promise<Result>;
  /** See `Draft`. The amount fields write it. */
  unreadable: Map<string, string>;
}

export const DraftContext: Context<EditorDraft | null> = createContext<EditorDraft | null>(null);

/** Writes the surrounding editor's draft now, for when the app is about to be left. */
export function useKeepDraft(): () => Promise<void> {
  const draft = use(DraftContext);
  return async () => draft?.keep();
}

// A draft is a safety net: if it cannot be written, the form is still there and Save will say why.
const quietly = (write: Promise<void>) => write.catch(logged('writing a draft'));

/** Fills a form from the draft at `address`, keeps that draft up to date, and drops it when the form is left. */
export function useDraft<Values extends { id: Id }>(
  form: UseFormReturn<Values>,
  address: string,
  shape: Shape<Values>,
  base: Values,
): EditorDraft {
  const journal = useJournal();
  const navigation = useNavigationContainerRef();
  const [unreadable] = useState(
    () => new Map(Object.entries(journal.snapshot.device(DRAFTS)[address]?.unreadable ?? {})),
  );

  function keep() {
    const values = form.getValues();
    const draft = { base, values, unreadable: Object.fromEntries(unreadable) };
    return quietly(keepDraft(journal, address, draft, photoIdsOf(shape, values)));
  }

  const paused = useSaveAfterPause(keep);

  function drop() {
    paused.cancel();
    return quietly(dropDraft(journal, address));
  }

  function save<Result>(write: () => Promise<Result>) {
    // A pause that ended during the write would bring the draft back. It begins again in case the form stays.
    paused.cancel();
    return saveDraft(journal, address, write).finally(paused.soon);
  }

  // Where the navigation has gone too, nobody left the form: Android took the activity away.
  const onUnmount = useEffectEvent(() => navigation.current && drop());
  useEffect(() => {
    const draft = journal.snapshot.device(DRAFTS)[address];
    const resumed = draft ? resumeDraft(shape, draft, base) : base;
    let withdrawMessage: (() => void) | undefined;
    if (!dequal(resumed, base)) {
      form.reset(resumed, { keepDefaultValues: true });
      withdrawMessage = showToast({ message: t`Your unsaved changes were kept.` });
    }
    const stop = form.subscribe({ formState: { values: true }, callback: paused.soon });
    return () => {
      stop();
      withdrawMessage?.();
      void onUnmount();
    };
  }, [form, journal, address, shape, base, paused]);

  return { keep, drop, save, unreadable };
}
