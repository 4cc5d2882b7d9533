import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { itemsIn } from '@/domain/diary/looks';
import { focusOf } from '@/domain/focus';
import type { Entry } from '@/domain/types';
import { useJournal } from '@/state/services';
import { Icon } from '@/ui/icon';
import { makeStyles } from '@/ui/theme';
import { Cover } from './cover';
import { Photo } from './photo';

/** Fills its parent with an entry's first photo. A look without one shows what was worn. */
export function EntryCover({ entry }: { entry: Entry }): ReactElement {
  const styles = useStyles();
  const { snapshot } = useJournal();
  const [photoId] = entry.photoIds;
  if (photoId) return <Photo id={photoId} focus={focusOf(entry.focuses, photoId)} />;
  const worn = entry.kind === 'look' ? itemsIn(entry, snapshot).slice(0, 4) : [];
  const cell = {
    minWidth: worn.length > 2 ? '50%' : '100%',
    height: worn.length > 1 ? '50%' : '100%',
  } as const;
  return (
    <View style={[StyleSheet.absoluteFill, styles.blank]}>
      {worn.length === 0 && <Icon glyph={NotebookPen} tone="accent" />}
      {worn.map((item) => (
        <View key={item.id} style={[styles.cell, cell]}>
          <Cover of={item} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  blank: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tints.accent.ground,
  },
  cell: { flexGrow: 1 },
}));
