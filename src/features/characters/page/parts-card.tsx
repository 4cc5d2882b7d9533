import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PartPicker, type PartFilter } from '@/components/characters/part-picker';
import { offerUndo } from '@/components/outcomes';
import { linkedTo, PART_GROUP_LABELS, shownPartGroups, type Parts } from '@/domain/characters';
import type { Id } from '@/domain/types';
import { linkParts } from '@/journal/character-edits';
import { useJournal } from '@/state/services';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { useRoom } from '@/ui/room';
import { space } from '@/ui/tokens';
import { PartShelf } from './part-shelf';

interface LinkProps {
  characterId: Id;
  startWith: PartFilter;
  onClose: () => void;
}

/** The picker, outside a form: what was chosen is saved on Done. */
function LinkSheet({ characterId, startWith, onClose }: LinkProps): ReactElement {
  const journal = useJournal();
  const [before] = useState(() => linkedTo(characterId, journal.snapshot.items).map((item) => item.id));
  const save = (after: Id[]) => offerUndo(t`Links saved`, linkParts(journal, characterId, { before, after }));
  return (
    <PartPicker
      characterId={characterId}
      value={before}
      onChange={save}
      startWith={startWith}
      onClose={onClose}
    />
  );
}

export function PartsCard({ characterId, parts }: { characterId: Id; parts: Parts }): ReactElement {
  const [linking, setLinking] = useState<PartFilter | null>(null);
  const room = useRoom();
  const columns = room < 360 ? 2 : room < 1100 ? 3 : 4;
  return (
    <Card
      title={t`Parts`}
      aside={<Button kind="plain" label={t`Link items`} onPress={() => setLinking('all')} />}
    >
      <Row wrap gap="none" style={styles.shelves}>
        {shownPartGroups(parts).map((group) => (
          <PartShelf
            key={group}
            title={PART_GROUP_LABELS[group]()}
            items={parts.current[group]}
            columns={columns}
            onLink={() => setLinking(group)}
          />
        ))}
      </Row>
      {linking && (
        <LinkSheet characterId={characterId} startWith={linking} onClose={() => setLinking(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  shelves: { alignItems: 'flex-start', rowGap: space.l, marginHorizontal: -space.xs },
});
