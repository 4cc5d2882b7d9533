import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { afterDialog } from '@/platform/after-dialog';
import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  /** The verb on the button that says yes. */
  action: string;
  /** The button that says no, where "Cancel" would be unclear. */
  refusal?: string;
  destructive?: boolean;
}

const useQuestion = create<(Question & { answer: (yes: boolean) => void }) | null>(() => null);

export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState(null, true);
      afterDialog(() => resolve(yes));
    };
    useQuestion.setState({ ...question, answer }, true);
  });
}

export function PendingQuestion(): ReactElement | null {
  const question = useQuestion();
  if (!question) return null;
  const { title, message, action, refusal = t`Cancel`, destructive, answer } = question;
  const buttons = (
    <>
      <Button kind="outline" label={refusal} onPress={() => answer(false)} />
      <Button kind={destructive ? 'danger' : 'primary'} label={action} onPress={() => answer(true)} />
    </>
  );
  return (
    <Dialog title={title} onClose={() => answer(false)} footer={buttons}>
      <Text>{message}</Text>
    </Dialog>
  );
}
