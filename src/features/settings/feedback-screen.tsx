import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { copyText } from '@/components/copy-text';
import { attempt } from '@/components/outcomes';
import { deviceValue } from '@/journal/device-state';
import { describeDevice, feedbackAddress } from '@/platform/about';
import { composeMail } from '@/platform/mail';
import { useOwnJournal } from '@/state/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { BackButton, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { SwitchRow } from '@/ui/toggles';

// No mail app tells reliably whether it sent anything, so the text stays until the collector clears it.
const DRAFT = deviceValue('feedbackDraft', '');

export function FeedbackScreen(): ReactElement {
  const journal = useOwnJournal();
  const [text, setText] = useState(() => journal.snapshot.device(DRAFT));
  const [withDetails, setWithDetails] = useState(false);
  const [outcome, setOutcome] = useState<'empty' | 'opened' | 'noMailApp' | null>(null);
  const body = withDetails ? `${text}\n\n${describeDevice()}` : text;

  function change(next: string) {
    setText(next);
    setOutcome(null);
    void attempt(journal.write({ device: DRAFT.set(next) }));
  }

  async function send() {
    if (!text.trim()) return setOutcome('empty');
    const opened = await composeMail({ to: feedbackAddress, subject: t`Doll Journal feedback`, body });
    setOutcome(opened ? 'opened' : 'noMailApp');
  }

  const copy = () => attempt(copyText(body));

  return (
    <Screen title={t`Feedback`} leading={<BackButton />}>
      <TextField
        multiline
        numberOfLines={6}
        label={t`Your question, problem or idea`}
        error={outcome === 'empty' ? t`Write a few words first` : undefined}
        value={text}
        onChange={change}
      />
      <Card>
        <SwitchRow
          label={t`Add device and version details`}
          detail={t`Nothing from your journal is added.`}
          value={withDetails}
          onChange={setWithDetails}
        />
        {withDetails && (
          <Text variant="small" selectable>
            {describeDevice()}
          </Text>
        )}
      </Card>
      <Button kind="primary" label={t`Open in your mail app`} onPress={send} />
      {(outcome === 'opened' || outcome === 'noMailApp') && (
        <Banner
          tint={outcome === 'opened' ? 'neutral' : 'amber'}
          title={outcome === 'opened' ? t`Send it from your mail app` : t`No mail app answered`}
          detail={[
            t`You can also copy the text and send it another way. It stays here until you clear it.`,
            feedbackAddress,
          ]
            .join(' ')
            .trim()}
        >
          <Button kind="plain" label={t`Copy text`} onPress={copy} />
          <Button kind="plain" label={t`Clear`} onPress={() => change('')} />
        </Banner>
      )}
    </Screen>
  );
}
