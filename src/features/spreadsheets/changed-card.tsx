import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { kindNamed } from '@/domain/collection';
import type { StoredRecord } from '@/domain/kinds';
import { countPhotos } from '@/domain/labels';
import { foreignCurrencyOf } from '@/domain/payments/purchase-in';
import type { Field } from '@/domain/schema/field-kinds';
import { fieldText } from '@/domain/schema/field-text';
import { dotted } from '@/domain/text';
import type { Id, OrderLine } from '@/domain/types';
import { differencesOf, type Difference } from '@/spreadsheet/import/differences';
import type { Preview } from '@/spreadsheet/import/preview';
import { useMoney, useTextMask } from '@/state/money';
import { useSnapshot } from '@/state/snapshot';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Tick } from '@/ui/toggles';
import { Capped } from './capped';
import type { ChooseRow } from './row-lists';
import { useCellText } from './use-cell-text';

const LONGEST_VALUE = 60;

export function ChangedCard({
  preview,
  onChoose,
}: {
  preview: Preview;
  onChoose: ChooseRow;
}): ReactElement | null {
  const money = useMoney();
  const snapshot = useSnapshot();
  const [cellText, maskOf] = [useCellText(), useTextMask()];
  const { changed, orders, characters } = preview;
  const updates = [
    ...changed.map((update) => ({ ...update, kind: 'items' as const, after: update.item })),
    ...orders.flatMap(({ order, before, ...update }) =>
      before ? { ...update, kind: 'orders' as const, before, after: order, pictures: [] } : [],
    ),
  ];
  if (updates.length === 0) return null;

  const nameOf = (id: Id) =>
    (snapshot.character(id) ?? characters.find((character) => character.id === id))?.name;
  function textOf(field: Field, value: unknown, foreignCurrency?: string): string {
    if (field.entries)
      return (value as OrderLine[])
        .map(({ price }) => (price === null ? '?' : money(price, foreignCurrency)))
        .join(' + ');
    const text = Array.isArray(value)
      ? (field.linksTo ? value.map(nameOf) : value).join(', ')
      : fieldText(field, value, money, foreignCurrency);
    const line = (field.kind === 'notes' || maskOf(field) ? cellText(text) : text).replaceAll('\n', ' · ');
    return line.length > LONGEST_VALUE ? `…${line.slice(-LONGEST_VALUE)}` : line || '–';
  }
  function describe(difference: Difference, before: StoredRecord, after: StoredRecord): string {
    const { part, field } = difference;
    if (!field) return difference.isAdded ? t`Added: ${part}` : t`Removed: ${part}`;
    const from = textOf(field, difference.before, foreignCurrencyOf(before));
    const to = textOf(field, difference.after, foreignCurrencyOf(after));
    return `${dotted(part, field.label())}: ${from} → ${to}`;
  }
  const linesOf = ({ kind, before, after, pictures }: (typeof updates)[number]) => [
    ...differencesOf(kindNamed(kind), before, after).map((each) => describe(each, before, after)),
    ...(pictures.length > 0 ? [countPhotos(pictures.length)] : []),
  ];

  return (
    <Card tight title={t`Changed in the list`}>
      <Capped entries={updates}>
        {(update) => (
          <>
            <ListRow
              role="checkbox"
              aria-checked={update.isChosen}
              title={kindNamed(update.kind).titleOf(update.before)}
              detail={linesOf(update).join('\n')}
              trailing={<Tick checked={update.isChosen} />}
              onPress={() => onChoose(update.place, update.isChosen ? 'unchanged' : 'in')}
            />
            {!update.isChosen && update.kind === 'items' && (
              <Row>
                <Button
                  kind="plain"
                  label={t`Add as another item`}
                  onPress={() => onChoose(update.place, 'apart')}
                />
              </Row>
            )}
          </>
        )}
      </Capped>
    </Card>
  );
}
