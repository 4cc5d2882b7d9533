import { t } from '@lingui/core/macro';
import { reloadAppAsync } from 'expo';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Notice } from '@/components/notice';
import { UpgradeFailed } from '@/journal/recovery/upgrade-copy';
import { logError } from '@/platform/log';
import { useSession, type OpeningProblem } from '@/state/services';
import { WrittenByNewerApp } from '@/storage/migrations';
import { Button } from '@/ui/button';
import { ThemeProvider } from '@/ui/theme';

export function OpeningNotice({ problem }: { problem: OpeningProblem }): ReactElement {
  if ('takeOver' in problem) {
    return (
      <Notice
        title={t`The journal is open in another tab`}
        message={t`One tab at a time can use it, so that no change is lost.`}
      >
        <Button kind="primary" label={t`Use it here`} onPress={problem.takeOver} />
      </Notice>
    );
  }
  const retry = <Button kind="primary" label={t`Try again`} onPress={reloadAppAsync} />;
  if (problem.error instanceof WrittenByNewerApp) {
    return (
      <Notice
        title={t`Update the app to open this journal`}
        message={t`A newer version of the app saved it. It is untouched, and opens again once you update.`}
      >
        {retry}
      </Notice>
    );
  }
  if (problem.error instanceof UpgradeFailed) {
    return (
      <Notice
        title={t`The journal could not be brought up to date`}
        message={t`It is as it was before. Check that the device has free space, then try again.`}
        cause={String(problem.error.cause ?? problem.error)}
      >
        {retry}
      </Notice>
    );
  }
  return (
    <Notice
      title={t`The journal could not be opened`}
      message={t`Nothing has been erased. Check that the device has free space, then try again. A browser needs an https or localhost address and a window that is not private.`}
      cause={String(problem.error)}
    >
      {retry}
    </Notice>
  );
}

export function CrashNotice({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => logError('drawing a screen', error), [error]);
  // It stands in for the whole app, the theme's provider too.
  const theme = useSession(({ own }) => own?.journal.snapshot.settings.theme ?? 'system');
  const recover = () => {
    router.replace('/');
    void retry();
  };
  return (
    <ThemeProvider theme={theme}>
      <Notice
        title={t`Something went wrong on this screen`}
        message={t`Everything that you saved is safe.`}
        cause={String(error)}
      >
        <Button kind="primary" label={t`Back to the Gallery`} onPress={recover} />
      </Notice>
    </ThemeProvider>
  );
}
