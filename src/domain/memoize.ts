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

/** Builds one value for each name. For what is slow to make and often asked for again, as Intl's formatters are. */
export function onePerName<Value, Name extends string | number = string>(
  build: (name: Name) => Value,
): (name: Name) => Value {
  const built = new Map<Name, Value>();
  return (name) => {
    if (!built.has(name)) built.set(name, build(name));
    return built.get(name)!;
  };
}
