import { plural, t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { confirmAndDelete } from '@/components/delete-items';
import { shelvesOf } from '@/domain/items/shelves';
import type { Item } from '@/domain/types';
import { useGallery } from '@/state/gallery';
import { useJournal } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { useAndroidBack } from '@/ui/android-back';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { BulkEditSheets } from './bulk-edit-sheets';
import { select, stopSelecting, useSelection } from './selection';

/** A tick stays through other searches, and the bar says how many of the ticked items are out of sight. */
export function SelectionBar({ shown }: { shown: readonly Item[] }): ReactElement {
  const styles = useStyles();
  const journal = useJournal();
  const selection = useSelection();
  const shelf = useGallery((gallery) => gallery.shelf);
  const [isMenuOpen, setMenuOpen] = useState(false);
  useAndroidBack(stopSelecting);
  const isChosen = (item: Item) => selection?.has(item.id);
  const chosen = shelvesOf(useSnapshot().items)[shelf].filter(isChosen);
  const count = chosen.length;
  const hidden = count - shown.filter(isChosen).length;
  const hasAll = count > 0 && count - hidden === shown.length;

  return (
    <Row wrap gap="xs" role="toolbar" aria-label={t`Selected items`} style={styles.bar}>
      <IconButton label={t`Stop selecting`} icon={X} onPress={stopSelecting} />
      <Column gap="none" aria-live="polite" style={styles.count}>
        <Text variant="strong">{plural(count, { other: '# selected' })}</Text>
        {hidden > 0 && (
          <Text variant="small" tone="muted">
            {plural(hidden, { other: '# not shown' })}
          </Text>
        )}
      </Column>
      <Button
        kind="plain"
        label={hasAll ? t`None` : t`All`}
        aria-label={hasAll ? t`Select none` : t`Select all`}
        onPress={() => select(hasAll ? [] : [...chosen, ...shown].map((item) => item.id))}
      />
      <IconButton
        kind="tinted"
        label={t`Change selected`}
        icon={Pencil}
        disabled={count === 0}
        onPress={() => setMenuOpen(true)}
      />
      <IconButton
        kind="danger"
        label={t`Delete selected`}
        icon={Trash}
        disabled={count === 0}
        onPress={async () => (await confirmAndDelete(journal, chosen)) && stopSelecting()}
      />
      <BulkEditSheets chosen={chosen} isMenuOpen={isMenuOpen} onMenuClose={() => setMenuOpen(false)} />
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: {
    padding: space.s,
    paddingRight: space.l,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  count: { flexGrow: 1 },
}));
