import { t } from '@lingui/core/macro';
import { writeClipboard } from '@/platform/clipboard';
import { showToast } from '@/ui/toast';

/** Copies, and says `message` only if the clipboard took the text. */
export async function copyText(text: string, message: string = t`Copied`): Promise<void> {
  const refusal = t`The text could not be copied. Select it and copy it yourself.`;
  showToast((await writeClipboard(text)) ? { message } : { message: refusal, failure: true });
}
