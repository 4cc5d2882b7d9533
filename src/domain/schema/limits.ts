// Far above real use. Thousands would make each keystroke in the editor take a second.
import { t } from '@lingui/core/macro';
import { INSTALMENT, MAKEUP_SESSION } from '../modules';
import { Refusal } from '../refusal';
import { walk, type Row, type Shape } from './shape';

export const MAX_TAGS = 100;
export const MAX_PAYMENTS = 200;
const MAX_SESSIONS = 200;

export const tooManyTags = (): string => t`There is room for ${MAX_TAGS} tags.`;

interface Limit {
  most: number;
  countIn(shape: Shape, row: Row): number;
  message(): string;
}

const LIMITS: Limit[] = [
  {
    most: MAX_TAGS,
    countIn: (_, { tags }) => (Array.isArray(tags) ? tags.length : 0),
    message: tooManyTags,
  },
  {
    most: MAX_PAYMENTS,
    countIn: ({ table }) => Number(table === INSTALMENT.table),
    message: () => t`There is room for ${MAX_PAYMENTS} payments.`,
  },
  {
    most: MAX_SESSIONS,
    countIn: ({ table }) => Number(table === MAKEUP_SESSION.table),
    message: () => t`There is room for ${MAX_SESSIONS} makeup sessions.`,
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
