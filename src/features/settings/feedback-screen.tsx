import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { copyText } from '@/components/copy-text';
import { attempt } from '@/components/outcomes';
import { deviceValue } from '@/journal/device-state';
import { describeDevice, feedbackAddress } from '@/platform/about';
import { composeMail } from '@/platform/mail';
import { readLog } from '@/platform/log';
import { share } from '@/platform/share';
import { useOwnJournal } from '@/state/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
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
  const [log] = useState(readLog);
  const [withLog, setWithLog] = useState(false);
  const body = [text, withDetails && describeDevice(), withLog && log].filter(Boolean).join('\n\n');

  function change(next: string) {
    setText(next);
    setOutcome(null);
    void attempt(journal.write({ device: DRAFT.set(next) }));
  }

  const isMailTried = outcome === 'opened' || outcome === 'noMailApp';
  const ifWritten = (action: () => unknown) => () => (text.trim() ? action() : setOutcome('empty'));

  async function send() {
    const opened = await composeMail({ to: feedbackAddress, subject: t`Doll Journal feedback`, body });
    setOutcome(opened ? 'opened' : 'noMailApp');
  }

  const copy = () => copyText(body);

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
        {log !== '' && (
          <SwitchRow
            label={t`Add the error log`}
            detail={t`It holds no names, notes or amounts.`}
            value={withLog}
            onChange={setWithLog}
          />
        )}
        {withLog && (
          <Text variant="small" selectable>
            {log}
          </Text>
        )}
      </Card>
      {!feedbackAddress && (
        <Text tone="muted">
          {t`This copy of the app has no address for feedback. Send your text to whoever gave you the app.`}
        </Text>
      )}
      <Button kind="primary" label={t`Open in your mail app`} onPress={ifWritten(send)} />
      {(!feedbackAddress || isMailTried) && (
        <Row wrap>
          <Button kind="outline" label={t`Copy text`} onPress={ifWritten(() => attempt(copy()))} />
          <Button
            kind="outline"
            label={t`Share`}
            onPress={ifWritten(() => attempt(share(body, null, copy)))}
          />
        </Row>
      )}
      {isMailTried && (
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
          <Button kind="plain" label={t`Clear`} onPress={() => change('')} />
        </Banner>
      )}
    </Screen>
  );
}
