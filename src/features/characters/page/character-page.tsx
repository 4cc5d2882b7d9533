import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { CardRow } from '@/components/card-row';
import { Fact, FactRow } from '@/components/facts';
import { offerUndo } from '@/components/outcomes';
import { ShowcaseScreen } from '@/components/showcase-screen';
import { faceOf, linkedTo, partsOf } from '@/domain/characters';
import { formatDay } from '@/domain/days';
import { CHARACTER_FIELDS } from '@/domain/fields';
import { sculptOf } from '@/domain/items/details';
import { awaitedBillsFor } from '@/domain/orders/arrival';
import { dotted } from '@/domain/text';
import type { Character, Day, Item } from '@/domain/types';
import { deleteCharacter } from '@/journal/character-edits';
import { useJournal } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { goBack } from '@/ui/screen';
import { Text } from '@/ui/text';
import { describePartCount } from '../character-card';
import { RouteCharacter } from '../route-character';
import { CostCard } from './cost-card';
import { DollFitCard } from './doll-fit-card';
import { ItemsCard } from './items-card';
import { MakeupHistory } from './makeup-history';
import { PartsCard } from './parts-card';

function describeArrival(item: Item, today: Day): string {
  const purchase = awaitedBillsFor(item).at(-1)?.purchase;
  const day = purchase?.expectedDelivery && formatDay(purchase.expectedDelivery, today);
  return dotted(purchase?.store, day ? t`Expected ${day}` : t`No delivery date yet`);
}

function DeleteRow({ character: { id, name } }: { character: Character }): ReactElement {
  const journal = useJournal();
  async function remove() {
    const agreed = await confirm({
      title: t`Delete “${name}”?`,
      message: t`Its portraits, profile and traits go with it. Its items stay in your collection.`,
      action: t`Delete`,
      destructive: true,
    });
    if (agreed && (await offerUndo(t`“${name}” deleted`, deleteCharacter(journal, id)))) goBack();
  }
  return <ListRow title={t`Delete character`} icon={Trash} tone="red" trailing={null} onPress={remove} />;
}

interface Props {
  /** The part that the diary draws. */
  Diary: ComponentType<{ character: Character }>;
}

function CharacterPage({ character, Diary }: Props & { character: Character }): ReactElement {
  const { id, name, profile, traits } = character;
  const linked = linkedTo(id, useSnapshot().items);
  const parts = useMemo(() => partsOf(linked), [linked]);
  const face = faceOf(character, linked);
  const today = useToday();
  const head = (parts.current.doll[0] ?? parts.current.head[0])?.details;

  return (
    <ShowcaseScreen title={name} pictured={face} onEdit={() => router.push(`/character/${id}/edit`)}>
      <Column gap="s">
        <Text variant="small" tone="muted">
          {dotted(sculptOf(head), head?.scale, describePartCount(linked))}
        </Text>
        {profile !== '' && <Text selectable>{profile}</Text>}
      </Column>
      {traits.length > 0 && (
        <Card title={CHARACTER_FIELDS.traits.label()}>
          <FactRow>
            {traits.map(({ key, value }, place) => (
              <Fact key={place} label={key} value={value} long={value.length > LONG_TRAIT} />
            ))}
          </FactRow>
        </Card>
      )}
      <Diary character={character} />
      <PartsCard characterId={id} parts={parts} />
      <CostCard linked={linked} />
      <ItemsCard
        title={t`On order`}
        items={parts.onTheirWay}
        detailOf={(item) => describeArrival(item, today)}
      />
      <MakeupHistory linked={linked} />
      <DollFitCard parts={parts} />
      <ItemsCard title={t`Wishes`} items={parts.wished} />
      <ItemsCard title={t`Former parts`} items={parts.former} />
      <Card tight>
        <CardRow kind="character" of={id} />
        <DeleteRow character={character} />
      </Card>
    </ShowcaseScreen>
  );
}

export function CharacterScreen(props: Props): ReactElement {
  return <RouteCharacter>{(character) => <CharacterPage {...props} character={character} />}</RouteCharacter>;
}

const LONG_TRAIT = 40;
