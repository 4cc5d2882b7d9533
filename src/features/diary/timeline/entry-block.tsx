import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/characters/portrait';
import { openEntry } from '@/components/links';
import { Cover, PORTRAIT } from '@/components/photos/cover';
import { MoreBadge } from '@/components/photos/more-badge';
import { itemsIn } from '@/domain/diary/looks';
import { describeKind } from '@/domain/diary/words';
import { countPhotos } from '@/domain/labels';
import type { Entry, Id } from '@/domain/types';
import { useJournal } from '@/state/services';
import { Row } from '@/ui/layout';
import { Text, textSize } from '@/ui/text';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { formatLongDay } from '../dates';
import { PhotoRow, useIsRoomy } from '../photo-row';

const MAX_WORN = 5;
const MAX_NAMES = 6;
const MAX_LINES = 8;
const MAX_LETTERS = 1200;

/** On a phone the first of several has a row to itself. */
const rowsOf = (ids: Id[], isRoomy: boolean): Id[][] =>
  isRoomy || ids.length <= 2 ? [ids.slice(0, 3)] : [ids.slice(0, 1), ids.slice(1, 4)];

function Photos({ entry }: { entry: Entry }): ReactElement {
  const count = entry.photoIds.length;
  const rows = rowsOf(entry.photoIds, useIsRoomy());
  const shown = rows.flat();
  const more = (id: Id) => id === shown.at(-1) && <MoreBadge count={count - shown.length} />;
  return (
    <View role="img" aria-label={countPhotos(count)} style={styles.photos}>
      {rows.map((photoIds, place) => (
        <PhotoRow key={place} entry={entry} photoIds={photoIds} over={more} />
      ))}
    </View>
  );
}

/** An entry in a timeline: its photos, her words, and whom it is about. */
export function EntryBlock({ entry }: { entry: Entry }): ReactElement {
  const { snapshot } = useJournal();
  const { kind, day, photoIds } = entry;
  const text = entry.text.trim().slice(0, MAX_LETTERS);
  const items = itemsIn(entry, snapshot);
  const characters = entry.ocIds.flatMap((id) => snapshot.character(id) ?? []);
  const names = [...characters, ...(kind === 'look' ? [] : items)]
    .slice(0, MAX_NAMES)
    .map(({ name }) => name);
  const worn = kind === 'look' ? items.slice(0, MAX_WORN) : [];
  const label = describeKind(entry);
  const covers = worn.map((item) => (
    <View key={item.id} style={photoIds.length > 0 ? styles.wornSmall : styles.worn}>
      <Cover of={item} />
    </View>
  ));
  return (
    <Touchable
      role="link"
      aria-label={[formatLongDay(day), label, ...names, text].filter(Boolean).join(', ')}
      style={styles.entry}
      onPress={() => openEntry(entry)}
    >
      {photoIds.length > 0 ? <Photos entry={entry} /> : worn.length > 0 && <Row gap="xs">{covers}</Row>}
      {text !== '' && (
        <Text numberOfLines={MAX_LINES} style={styles.words}>
          {text}
        </Text>
      )}
      {(label !== '' || names.length > 0) && (
        <Row>
          {characters[0] && <Avatar character={characters[0]} size={24} />}
          <Text variant="small" tone="muted" numberOfLines={2} style={styles.names}>
            <Text variant="label" tone="accent">
              {label}
            </Text>
            {(label && names.length > 0 ? ' · ' : '') + names.join(' · ')}
          </Text>
          {photoIds.length > 0 && <Row gap="xs">{covers}</Row>}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.s, minHeight: TARGET, marginBottom: space.l, borderRadius: radius.m },
  photos: { gap: space.xs, marginBottom: space.xs },
  words: textSize(17, 26),
  names: { flexShrink: 1 },
  worn: { flex: 1, maxWidth: 96, aspectRatio: PORTRAIT, borderRadius: radius.s, overflow: 'hidden' },
  wornSmall: { width: 24, height: 24, borderRadius: radius.round, overflow: 'hidden' },
});
