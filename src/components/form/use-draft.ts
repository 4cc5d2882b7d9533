import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Id } from '@/domain/types';
import { DRAFTS, dropDraft, keepDraft } from '@/journal/drafts';
import { useJournal } from '@/state/services';
import { showToast } from '@/ui/toast';

const PAUSE_MS = 400;

// A draft is a safety net: if it cannot be written, the form is still there and Save will say why.
const quietly = (write: Promise<void>) => void write.catch(() => {});

/** Fills a form from the draft at `address`, keeps that draft up to date, and drops it when the form goes. */
export function useDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  address: string,
  photosOf: (values: Values) => Id[],
): void {
  const journal = useJournal();
  const keep = useEffectEvent(() => {
    const values = form.getValues();
    const initial: FieldValues = form.formState.defaultValues!;
    const changed = Object.entries(values).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(initial[key]),
    );
    quietly(
      changed.length > 0
        ? keepDraft(journal, address, Object.fromEntries(changed), photosOf(values))
        : dropDraft(journal, address),
    );
  });
  useEffect(() => {
    const draft = journal.snapshot.device(DRAFTS)[address];
    if (draft) {
      form.reset({ ...form.getValues(), ...draft }, { keepDefaultValues: true });
      showToast({ message: t`Your unsaved changes were kept.` });
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = form.subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timer);
        timer = setTimeout(keep, PAUSE_MS);
      },
    });
    return () => {
      stop();
      clearTimeout(timer);
      if (draft || timer) quietly(dropDraft(journal, address));
    };
  }, [form, journal, address]);
}
