// Far above real use. Thousands would make each keystroke in the editor take a second.
import { t } from '@lingui/core/macro';
import { INSTALMENT, MAKEUP_SESSION } from './modules';
import { Refusal } from './refusal';
import { walk, type Row, type Shape } from './shape';

export const MOST_TAGS = 100;
export const MOST_PAYMENTS = 200;
const MOST_SESSIONS = 200;

export const tooManyTags = (): string => t`There is room for ${MOST_TAGS} tags.`;

interface Limit {
  most: number;
  countIn(shape: Shape, row: Row): number;
  message(): string;
}

const LIMITS: Limit[] = [
  {
    most: MOST_TAGS,
    countIn: (_, { tags }) => (Array.isArray(tags) ? tags.length : 0),
    message: tooManyTags,
  },
  {
    most: MOST_PAYMENTS,
    countIn: ({ table }) => Number(table === INSTALMENT.table),
    message: () => t`There is room for ${MOST_PAYMENTS} payments.`,
  },
  {
    most: MOST_SESSIONS,
    countIn: ({ table }) => Number(table === MAKEUP_SESSION.table),
    message: () => t`There is room for ${MOST_SESSIONS} makeup sessions.`,
  },
];

function countOf({ countIn }: Limit, shape: Shape, record: object | undefined): number {
  let count = 0;
  if (record) walk(shape, record, (part, row) => (count += countIn(part, row)));
  return count;
}

/** Refuses a record that grows past a limit. One that was stored past it can still be edited. */
export function withinLimits<Value extends object>(
  shape: Shape<Value>,
  record: Value,
  stored: Value | undefined,
): Value {
  for (const limit of LIMITS) {
    const count = countOf(limit, shape, record);
    if (count > limit.most && count > countOf(limit, shape, stored)) throw new Refusal(limit.message());
  }
  return record;
}
