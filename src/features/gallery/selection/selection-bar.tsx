import { plural, t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { confirmAndDelete } from '@/components/delete-items';
import { FormSheet } from '@/components/form/form-sheet';
import { announceUndo } from '@/components/outcomes';
import { blankOf, schemaOf } from '@/domain/field-kinds';
import type { Item } from '@/domain/types';
import { editItems } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { BULK_EDITS, type BulkEdit } from './bulk-edits';
import { select, stopSelecting, useSelection } from './selection';

/** Acts only on chosen items that are shown, so that a search never hides what will change. */
export function SelectionBar({ shown }: { shown: readonly Item[] }): ReactElement {
  const styles = useStyles();
  const journal = useJournal();
  const selection = useSelection();
  const [sheet, setSheet] = useState<'menu' | BulkEdit | null>(null);
  const chosen = shown.filter((item) => selection?.has(item.id));
  const count = chosen.length;
  const hasAll = count > 0 && count === shown.length;

  async function save({ edit }: BulkEdit, values: FieldValues) {
    const undo = await editItems(
      journal,
      chosen.map((item) => item.id),
      (item) => edit(item, values),
    );
    announceUndo(plural(count, { one: '# item changed', other: '# items changed' }), undo);
    stopSelecting();
  }

  return (
    <Row wrap gap="xs" role="toolbar" aria-label={t`Selected items`} style={styles.bar}>
      <IconButton label={t`Stop selecting`} icon={X} onPress={stopSelecting} />
      <Text variant="strong" aria-live="polite" style={styles.count}>
        {plural(count, { other: '# selected' })}
      </Text>
      <Button
        kind="plain"
        label={hasAll ? t`None` : t`All`}
        aria-label={hasAll ? t`Select none` : t`Select all`}
        onPress={() => select(hasAll ? [] : shown.map((item) => item.id))}
      />
      <IconButton
        kind="tinted"
        label={t`Change selected`}
        icon={Pencil}
        disabled={count === 0}
        onPress={() => setSheet('menu')}
      />
      <IconButton
        kind="danger"
        label={t`Delete selected`}
        icon={Trash}
        disabled={count === 0}
        onPress={async () => (await confirmAndDelete(journal, chosen)) && stopSelecting()}
      />
      {sheet === 'menu' && (
        <Menu
          title={plural(count, { one: 'Change # item', other: 'Change # items' })}
          entries={BULK_EDITS.map((bulk) => ({
            title: bulk.title(),
            icon: bulk.icon,
            onPress: () => setSheet(bulk),
          }))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet && sheet !== 'menu' && (
        <FormSheet
          title={sheet.title()}
          action={t`Apply`}
          schema={schemaOf(sheet.fields)}
          initial={blankOf<FieldValues>(sheet.fields)}
          onSave={(values) => save(sheet, values)}
          onClose={() => setSheet(null)}
        >
          {sheet.control}
        </FormSheet>
      )}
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
