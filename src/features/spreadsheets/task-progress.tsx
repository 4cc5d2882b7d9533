import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import type { Task } from './use-task';

interface Props {
  label: string;
  task: Task;
  canCancel?: boolean;
}

export function TaskProgress({ label, task, canCancel = true }: Props): ReactElement | null {
  if (task.progress === null) return null;
  return (
    <Row gap="m">
      <Column grow>
        <ProgressBar label={label} fraction={task.progress} />
      </Column>
      {canCancel && <Button kind="plain" label={t`Cancel`} onPress={task.cancel} />}
    </Row>
  );
}
