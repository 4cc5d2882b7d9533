import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useChangeSettings } from '@/components/change-settings';
import { RateField, useLastRate } from '@/components/currencies/rate-field';
import { isOpen, type Answers, type Question } from '@/spreadsheet/import/questions';
import { useCurrency } from '@/state/money';
import { useSnapshot } from '@/state/snapshot';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChoiceChips } from '@/ui/chips';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Capped } from './capped';
import { useCellText } from './use-cell-text';

// From this many of one topic, a single answer for them all is offered first.
const MANY = 3;

function withAllAtOnce(questions: readonly Question[], answers: Answers): Question[] {
  const texts = {
    category: t`One category for all that you do not answer below?`,
    status: t`One status for all that you do not answer below?`,
  };
  const topics = (['status', 'category'] as const).flatMap((topic) => {
    const own = questions.filter((question) => question.topic === topic);
    return own.length < MANY
      ? own
      : [{ ...own[0]!, id: topic, text: texts[topic], answer: answers[topic] }, ...own];
  });
  return [...questions.filter(({ topic }) => !topic), ...topics];
}

/** An empty journal can simply take the sheet's currency. */
function AdoptCurrency({ currencies }: { currencies: string[] }): ReactElement | null {
  const change = useChangeSettings();
  if (useSnapshot().items.length > 0) return null;
  return (
    <Row wrap>
      {currencies.map((currency) => (
        <Button
          key={currency}
          label={t`Switch my journal to ${currency}`}
          onPress={() => change({ currency })}
        />
      ))}
    </Row>
  );
}

interface Props {
  questions: readonly Question[];
  answers: Answers;
  onAnswer: (id: string, answer: string) => void;
}

export function QuestionsCard({ questions, answers, onAnswer }: Props): ReactElement | null {
  const currency = useCurrency();
  const lastRate = useLastRate();
  const cellText = useCellText();
  if (questions.length === 0) return null;
  const shown = withAllAtOnce(questions, answers).map((question) =>
    !question.quotesAmounts
      ? question
      : {
          ...question,
          text: cellText(question.text),
          options: question.options.map(({ value, label }) => ({ value, label: cellText(label) })),
        },
  );
  const open = questions.filter(isOpen).length;
  return (
    <Card
      title={plural(questions.length, { one: 'One question', other: '# questions' })}
      aside={
        <Badge tint={open > 0 ? 'amber' : 'green'} label={open > 0 ? t`${open} to answer` : t`Answered`} />
      }
    >
      <Capped entries={shown} first={12}>
        {({ id, text, options, answer, currencies, rate }) => (
          <Column gap="s">
            <Text variant="strong">{text}</Text>
            {currencies && <AdoptCurrency currencies={currencies} />}
            <ChoiceChips
              label={text}
              options={options}
              value={answer}
              onChange={(value) => {
                onAnswer(id, value);
                if (currencies?.includes(value))
                  onAnswer(`rate:${value}`, answers[`rate:${value}`] ?? lastRate(value));
              }}
            />
            {rate && (
              <RateField
                from={rate.from}
                to={currency}
                value={answers[rate.id] ?? ''}
                onChange={(value) => onAnswer(rate.id, value)}
              />
            )}
          </Column>
        )}
      </Capped>
    </Card>
  );
}
