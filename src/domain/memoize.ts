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

/** Builds one value for each name. For Intl's formatters, which are slow to make. */
export function onePerName<Value>(build: (name: string) => Value): (name: string) => Value {
  const built = new Map<string, Value>();
  return (name) => {
    if (!built.has(name)) built.set(name, build(name));
    return built.get(name)!;
  };
}
