import { t } from '@lingui/core/macro';
import { confirm } from '@/ui/confirm';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: t`Discard your changes?`,
    message: t`What you entered here has not been saved.`,
    action: t`Discard`,
    refusal: t`Keep editing`,
    destructive: true,
  });
