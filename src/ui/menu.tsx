import type { ReactElement, ReactNode } from 'react';
import { afterDialog } from '@/platform/after-dialog';
import type { Glyph } from './icon';
import { Column } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface MenuEntry {
  title: string;
  detail?: string;
  icon: Glyph;
  onPress: () => void;
}

interface Props {
  title: string;
  entries: readonly MenuEntry[];
  onClose: () => void;
  /** Settings under the actions, which leave the sheet open. */
  children?: ReactNode;
}

/** A sheet of actions, which closes when one is chosen. */
export function Menu({ title, entries, onClose, children }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="xs">
        {entries.map(({ onPress, ...entry }) => (
          <ListRow
            key={entry.title}
            {...entry}
            trailing={null}
            onPress={() => {
              onClose();
              afterDialog(onPress);
            }}
          />
        ))}
        {children}
      </Column>
    </Sheet>
  );
}
