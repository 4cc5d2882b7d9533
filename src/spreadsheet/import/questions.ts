import { isRate } from '@/domain/money/rates';

/** Something that the file cannot settle. */
export interface Question {
  id: string;
  /** Questions of one topic can be answered all at once, by an answer under the topic's name. */
  topic?: 'category' | 'status';
  text: string;
  options: { value: string; label: string }[];
  answer: string | undefined;
  quotesAmounts?: boolean;
  /** The currencies that the sheet may be in, where it is not the journal's. */
  currencies?: string[];
  /** Once she has chosen to convert: the rate is a second answer, under its own id. */
  rate?: { id: string; from: string; value: string };
}

export const isOpen = ({ answer, rate }: Question): boolean =>
  !answer || (rate !== undefined && !isRate(rate.value));

export type Answers = Readonly<Record<string, string>>;

/** Collects the questions that come up while a sheet is read. */
export class Interview {
  readonly questions = new Map<string, Question>();

  constructor(private readonly answers: Answers) {}

  /** Gives the collector's answer, if there is one yet. */
  ask<Answer extends string>(
    id: string,
    describe: () => Omit<Question, 'id' | 'answer'>,
  ): Answer | undefined {
    if (!this.questions.has(id)) {
      const question = describe();
      const given = this.answers[id] ?? (question.topic && this.answers[question.topic]);
      const answer = question.options.find(({ value }) => value === given)?.value;
      this.questions.set(id, { ...question, id, answer });
    }
    return this.questions.get(id)!.answer as Answer | undefined;
  }

  /** Adds the rate to a question that has been asked, and gives what is typed so far. */
  askRate(questionId: string, from: string): string {
    const id = `rate:${from}`;
    const value = this.answers[id] ?? '';
    this.questions.get(questionId)!.rate = { id, from, value };
    return value;
  }
}
