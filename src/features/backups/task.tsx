import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Cancelled, type Watch } from '@/journal/progress';
import { attempt } from '@/components/outcomes';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

interface Task {
  title: string;
  percent: number;
  cancel: () => void;
}

const useTask = create<Task | null>(() => null);

export const useIsBusy = (): boolean => useTask((task) => task !== null);

/** Runs long work under a bar with its progress and Cancel, and says why if it fails. The app stays usable. */
export async function runTask(
  title: string,
  work: (watch: Required<Watch>) => Promise<unknown>,
): Promise<void> {
  if (useTask.getState()) return;
  const controller = new AbortController();
  const { signal } = controller;
  useTask.setState({ title, percent: 0, cancel: () => controller.abort() }, true);
  const onProgress = (fraction: number) => {
    const percent = Math.round(fraction * 100);
    if (percent !== useTask.getState()?.percent) useTask.setState({ percent });
  };
  await attempt(
    work({ signal, onProgress }).catch((error: unknown) =>
      error instanceof Cancelled || signal.aborted ? null : Promise.reject(error),
    ),
  );
  useTask.setState(null, true);
}

export function TaskBar(): ReactElement | null {
  const styles = useStyles();
  const task = useTask();
  if (!task) return null;
  return (
    <Row gap="m" role="region" aria-label={task.title} style={styles.bar}>
      <Column grow gap="xs">
        <Text variant="label">{task.title}</Text>
        <ProgressBar label={task.title} fraction={task.percent / 100} />
      </Column>
      <Button kind="plain" label={t`Cancel`} onPress={task.cancel} />
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: {
    paddingVertical: space.xs,
    paddingLeft: space.l,
    paddingRight: space.s,
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
