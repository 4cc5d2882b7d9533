import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import { createContext, use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { Platform } from 'react-native';
import type { AnyObjectSchema, AnySchema } from 'yup';
import type { FormContext } from '@/domain/schema/chronology';
import type { Id } from '@/domain/types';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { useShowFirstError } from '@/ui/error-scroll';
import { showToast } from '@/ui/toast';
import { attempt } from '../outcomes';

// A save that is quicker than this shows no spinner, and costs no redraw of the form.
const NOTICEABLE_MS = 200;

type Work = Set<Promise<unknown>>;

const WorkContext = createContext<Work | null>(null);

/** Has Save wait for work that will still change the form, such as photos being converted. */
export function useHoldSave(): (work: Promise<unknown>) => void {
  const pending = use(WorkContext);
  return (work) => void pending?.add(work);
}

export interface RecordForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  work: Work;
  saving: boolean;
  /** How often an error in a field has kept it from being saved. */
  refusals: number;
  /** Validates, then saves. Answers whether it was saved; if not, the form is as it was and says why. */
  submit(save: (values: Values) => Promise<unknown>): Promise<boolean>;
}

export function useRecordForm<Values extends FieldValues>(
  schema: AnySchema,
  initial: Values,
): RecordForm<Values> {
  const journal = useJournal();
  const findItem = (id: Id) => journal.snapshot.item(id);
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    context: { today: useToday(), initial, findItem } satisfies FormContext<Values>,
    resolver: yupResolver(schema as AnyObjectSchema) as Resolver<Values>,
    // It brings up a phone's keyboard. In a browser `Form` focuses any kind of control.
    shouldFocusError: Platform.OS !== 'web',
  });
  const [work] = useState<Work>(() => new Set());
  const [saving, setSaving] = useState(false);
  const [refusals, setRefusals] = useState(0);
  // Enter and a second button can also ask for a save.
  const busy = useRef(false);
  const withdrawRefusal = useRef<() => void>(undefined);
  useEffect(() => () => withdrawRefusal.current?.(), []);

  async function submit(save: (values: Values) => Promise<unknown>) {
    if (busy.current) return false;
    busy.current = true;
    const slow = setTimeout(setSaving, NOTICEABLE_MS, true);
    await Promise.allSettled(work);
    let saved = false;
    let isValid = false;
    await form.handleSubmit(async (values) => {
      isValid = true;
      withdrawRefusal.current?.();
      saved = await attempt(save(values));
    })();
    if (!isValid) {
      withdrawRefusal.current = showToast({ message: t`Not saved yet: check the marked fields.` });
      setRefusals((count) => count + 1);
    }
    clearTimeout(slow);
    busy.current = false;
    setSaving(false);
    return saved;
  }

  return { form, work, saving, refusals, submit };
}

export function Form<Values extends FieldValues>({
  of,
  children,
}: {
  of: RecordForm<Values>;
  children: ReactNode;
}): ReactElement {
  useShowFirstError(of.refusals);
  // Its methods never change. Its state does, and would draw every field again: that is for `useFormState`.
  const [methods] = useState(() => ({ ...of.form }));
  return (
    <FormProvider {...methods}>
      <WorkContext value={of.work}>{children}</WorkContext>
    </FormProvider>
  );
}
