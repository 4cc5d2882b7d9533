/** Remembers the answer for as long as the argument lives. Safe because records never change in place. */
export function memoize<Argument extends object, Answer>(
  derive: (argument: Argument) => Answer,
): (argument: Argument) => Answer {
  const answers = new WeakMap<Argument, Answer>();
  return (argument) => {
    let answer = answers.get(argument);
    if (answer === undefined) answers.set(argument, (answer = derive(argument)));
    return answer;
  };
}

/** Remembers one value for each key, for good. For what is slow to make and often asked for again, as Intl's formatters are. */
export function memoizeByKey<Value, Key = string>(build: (key: Key) => Value): (key: Key) => Value {
  const built = new Map<Key, Value>();
  return (key) => {
    let value = built.get(key) as Value;
    if (value === undefined && !built.has(key)) built.set(key, (value = build(key)));
    return value;
  };
}
