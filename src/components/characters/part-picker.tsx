import { plural, t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { PART_GROUP_LABELS, PART_GROUP_OF, type PartGroup } from '@/domain/characters';
import { searchTextOf } from '@/domain/search/search-text';
import { byName, dotted } from '@/domain/text';
import type { Id, Item } from '@/domain/types';
import { useJournal } from '@/state/services';
import { Button } from '@/ui/button';
import { ChoiceChips, optionsOf } from '@/ui/chips';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useChoosing, type ChoosingProps } from '../form/use-choosing';
import { ItemRow } from '../item-row';
import { SearchSheet } from '../search-sheet';

export type PartFilter = PartGroup | 'all';

interface Props extends ChoosingProps<Id> {
  startWith?: PartFilter;
  /** The character whose parts these are. Only other owners are named. */
  characterId?: Id;
}

function chosenFirst(items: readonly Item[], chosen: ReadonlySet<Id>): Item[] {
  const place = (item: Item) => (chosen.has(item.id) ? 0 : 1);
  return items.filter((item) => !item.deletedAt).sort((a, b) => place(a) - place(b) || byName(a, b));
}

/** Chooses the items of a character or an entry. Those that were chosen when it opened stand first. */
export function PartPicker({ startWith = 'all', characterId, ...props }: Props): ReactElement {
  const { snapshot } = useJournal();
  const choosing = useChoosing(props);
  const chosen = new Set(choosing.chosen);
  const [items] = useState(() => chosenFirst(snapshot.items, chosen));
  const [group, setGroup] = useState(startWith);
  const entries = useMemo(
    () => (group === 'all' ? items : items.filter((item) => PART_GROUP_OF[item.category] === group)),
    [items, group],
  );
  function ownerAndResin({ ocIds, details }: Item) {
    const others = ocIds.filter((id) => id !== characterId);
    const owner = others.flatMap((id) => snapshot.character(id)?.name ?? []).join(', ');
    return dotted(owner && t`Belongs to ${owner}`, details?.resin);
  }
  return (
    <SearchSheet
      title={t`Link items`}
      entries={entries}
      textOf={searchTextOf}
      row={(item) => (
        <ItemRow
          item={item}
          match={ownerAndResin(item)}
          selected={chosen.has(item.id)}
          onPress={() => choosing.toggle(item.id)}
        />
      )}
      empty={t`Nothing to link here yet. Add items in the Gallery first.`}
      header={
        <ChoiceChips<PartFilter>
          label={t`Kind of part`}
          scrollInset={0}
          options={optionsOf({ all: () => t`All`, ...PART_GROUP_LABELS })}
          value={group}
          onChange={setGroup}
        />
      }
      footer={() => (
        <Row grow spread>
          <Text tone="muted" aria-live="polite">
            {plural(chosen.size, { other: '# linked' })}
          </Text>
          <Button kind="primary" label={t`Done`} onPress={choosing.done} />
        </Row>
      )}
      onClose={choosing.close}
    />
  );
}
