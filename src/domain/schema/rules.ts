import { isKnown } from '../days';
import type { Label } from '../labels';
import type { PastDay } from '../types';
import type { Rule } from './shape';

/** Two days that must come in order where both are known. `path` names the later one. */
export function dayOrder<Value>(
  path: string,
  message: Label,
  daysOf: (value: Value) => [earlier?: PastDay | null, later?: PastDay | null],
): Rule<Value> {
  return {
    path,
    message,
    isBrokenBy(value) {
      const [earlier = null, later = null] = daysOf(value);
      return isKnown(earlier) && isKnown(later) && later < earlier;
    },
  };
}
