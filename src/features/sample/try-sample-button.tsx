import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { attempt } from '@/components/outcomes';
import type { Journal } from '@/journal/journal';
import { useServices, useSession } from '@/state/services';
import { Button } from '@/ui/button';

async function enterSample(own: Journal) {
  const { openSample } = await import('./open-sample');
  useSession.setState({ sample: await openSample(own) });
}

export function TrySampleButton(): ReactElement | null {
  const { journal, isSample } = useServices();
  return isSample ? null : (
    <Button
      style={{ width: '100%' }}
      label={t`Try a sample collection`}
      onPress={() => attempt(enterSample(journal))}
    />
  );
}
