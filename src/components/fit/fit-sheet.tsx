import { t } from '@lingui/core/macro';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useState, type ReactElement } from 'react';
import { fitOf, type Fit, type FitList } from '@/domain/fit/fit';
import { CATEGORY_GROUP_LABELS } from '@/domain/labels';
import { searchTextOf } from '@/domain/search/search-text';
import type { Item } from '@/domain/types';
import { markFit } from '@/journal/fit-edits';
import { useJournal } from '@/state/services';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ItemRow } from '../item-row';
import { openItem } from '../links';
import { attempt } from '../outcomes';
import { SearchSheet } from '../search-sheet';
import { describeFit } from './fit-text';

function Verdicts({ fit, name }: { fit: Fit; name: string }): ReactElement {
  const journal = useJournal();
  const verdicts = [
    { fits: true, icon: ThumbsUp, label: t`${name} fits` },
    { fits: false, icon: ThumbsDown, label: t`${name} does not fit` },
  ];
  return (
    <Row gap="xs">
      {verdicts.map(({ fits, ...button }) => (
        <IconButton
          key={String(fits)}
          {...button}
          role="checkbox"
          aria-checked={fit.mark === fits}
          kind={fit.mark === fits ? 'primary' : 'outline'}
          onPress={() => attempt(markFit(journal, fit, fit.mark === fits ? null : fits))}
        />
      ))}
    </Row>
  );
}

/** All of a category held against one item, with the owner's verdict on each. */
export function FitSheet({ list, onClose }: { list: FitList; onClose: () => void }): ReactElement {
  const { snapshot } = useJournal();
  // Those that fit come first. The order is kept so that a marked row does not run from under the finger.
  const [entries] = useState(() => [...new Set([...list.fitting, ...list.candidates])]);
  const category = CATEGORY_GROUP_LABELS[list.category]();
  const { name } = list.item;

  function row(entry: Item) {
    const other = snapshot.item(entry.id) ?? entry;
    const fit = fitOf(list, list.item, other);
    return (
      <ItemRow
        item={other}
        detail={
          <Text variant="small" tone={fit.fits ? 'green' : 'muted'}>
            {describeFit(list, other)}
          </Text>
        }
        action={<Verdicts fit={fit} name={other.name} />}
        onPress={() => {
          onClose();
          openItem(other);
        }}
      />
    );
  }

  return (
    <SearchSheet
      title={t`${category} for “${name}”`}
      entries={entries}
      textOf={searchTextOf}
      row={row}
      header={
        <Text variant="small" tone="muted">
          {t`Tried one on? Your mark overrides the sizes. Tap it again to take it back.`}
        </Text>
      }
      onClose={onClose}
    />
  );
}
