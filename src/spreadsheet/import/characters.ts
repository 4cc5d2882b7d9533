import { memoizeByKey } from '@/domain/memoize';
import { newCharacter } from '@/domain/records';
import { fold } from '@/domain/text';
import type { Character, Id, Item } from '@/domain/types';
import { derivedId } from './ids';

/** The journal's characters, and those that a list names for the first time. */
export class CharacterIds {
  private readonly ids: Map<string, Id>;
  private readonly made = new Map<Id, Character>();

  constructor(private readonly existing: readonly Character[]) {
    this.ids = new Map(existing.map(({ id, name }) => [fold(name), id]));
  }

  knows(name: string): boolean {
    return this.ids.has(fold(name));
  }

  readonly idOf: (name: string) => Id = memoizeByKey((name) => {
    const id = this.ids.get(fold(name)) ?? derivedId(`character ${fold(name)}`);
    // One that an import made keeps its id when it is renamed.
    if (!this.made.has(id) && !this.existing.some((other) => other.id === id))
      this.made.set(id, newCharacter({ id, name }));
    return id;
  });

  /** The new ones that these items link to. */
  newFor(items: readonly Item[]): Character[] {
    return [...new Set(items.flatMap(({ ocIds }) => ocIds))].flatMap((id) => this.made.get(id) ?? []);
  }
}
