import { searchMatcher } from './search';

/** Searches one list. The values' folded texts lie side by side, which is several times quicker than looking each up. */
export class SearchIndex<Value> {
  private readonly texts: string[] = [];

  constructor(
    private readonly values: readonly Value[],
    private readonly textOf: (value: Value) => string,
  ) {}

  /** Reads some more values ahead of the first search. Answers whether all have been read. */
  prepare(count: number): boolean {
    const { values, texts, textOf } = this;
    const end = Math.min(values.length, texts.length + count);
    while (texts.length < end) texts.push(textOf(values[texts.length]!));
    return end === values.length;
  }

  /** Keeps the order of the values. */
  find(query: string): readonly Value[] {
    if (!query.trim()) return this.values;
    this.prepare(Infinity);
    const matches = searchMatcher(query);
    return this.values.filter((_, place) => matches(this.texts[place]!));
  }
}
