import { t } from '@lingui/core/macro';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FitList } from '@/domain/fit/fit';
import { CATEGORY_GROUP_LABELS } from '@/domain/labels';
import type { Item } from '@/domain/types';
import { useJournal } from '@/state/services';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { ItemRow } from '../item-row';
import { FitSheet } from './fit-sheet';
import { describeFit, describeGaps } from './fit-text';
import { SizesSheet } from './sizes-sheet';

const MAX_SHOWN = 3;

function FitSection({ list }: { list: FitList }): ReactElement {
  const { snapshot } = useJournal();
  const [isOpen, setOpen] = useState(false);
  const { side, fitting } = list;
  const title = CATEGORY_GROUP_LABELS[list.category]();
  const count = fitting.length;
  const action = count > MAX_SHOWN ? t`See all ${count}` : t`Try on`;
  const gaps = describeGaps(list);
  // Collectors know a doll by its character's name sooner than by its head's.
  const detailOf = (other: Item) => {
    const wearers = side === 'part' ? other.ocIds.map((id) => snapshot.character(id)?.name) : [];
    return [...wearers, describeFit(list, other)].join(' · ');
  };
  return (
    <Column gap="none" role="group" aria-label={title}>
      <Row spread>
        <Text variant="strong" level={3}>
          {title}
        </Text>
        <Button
          kind="plain"
          label={action}
          aria-label={t`${title}: ${action}`}
          onPress={() => setOpen(true)}
          style={styles.action}
        />
      </Row>
      {fitting.slice(0, MAX_SHOWN).map((other) => (
        <ItemRow key={other.id} item={other} detail={detailOf(other)} />
      ))}
      {gaps !== '' && (
        <Text variant="small" tone="muted">
          {gaps}
        </Text>
      )}
      {isOpen && <FitSheet list={list} onClose={() => setOpen(false)} />}
    </Column>
  );
}

/** The lists of one item, and a way to add the sizes that they lack. */
export function FitLists({ item, lists }: { item: Item; lists: readonly FitList[] }): ReactElement {
  const [isMeasuring, setMeasuring] = useState(false);
  const gaps = lists.flatMap(({ gap }) => gap ?? []);
  return (
    <Column gap="l">
      {lists.map((list) => (
        <FitSection key={list.category} list={list} />
      ))}
      {gaps.length > 0 && (
        <Button
          icon={Ruler}
          label={gaps.some(({ text }) => text) ? t`Correct sizes` : t`Add sizes`}
          onPress={() => setMeasuring(true)}
        />
      )}
      {isMeasuring && <SizesSheet item={item} onClose={() => setMeasuring(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ action: { marginVertical: -space.s, marginRight: -space.s } });
