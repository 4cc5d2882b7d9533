import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Task } from '@/backup/state';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { useBackupState } from './service';

const TITLES: Record<Task['kind'], () => string> = {
  backUp: () => t`Backing up…`,
  saveFile: () => t`Making the backup file…`,
  export: () => t`Exporting…`,
  check: () => t`Checking the backup…`,
  restore: () => t`Restoring…`,
  sync: () => t`Looking for changes…`,
  merge: () => t`Merging…`,
  remove: () => t`Deleting…`,
};

export function TaskBar(): ReactElement | null {
  const styles = useStyles();
  const task = useBackupState((state) => state.task);
  if (!task) return null;
  const title = TITLES[task.kind]();
  return (
    <Row gap="m" role="region" aria-label={title} style={styles.bar}>
      <Column grow gap="xs">
        <Text variant="label">{title}</Text>
        <ProgressBar label={title} fraction={task.percent / 100} />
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
