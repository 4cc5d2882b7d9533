import { t } from '@lingui/core/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField } from '@/components/form/form-field';
import { CHARACTER_FIELDS } from '@/domain/fields';
import { line } from '@/domain/schema/field-kinds';
import { byPopularity, distinct } from '@/domain/text';
import type { Character } from '@/domain/types';
import { useJournal } from '@/state/services';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip, ChipGroup } from '@/ui/chips';
import { Row } from '@/ui/layout';
import { Menu, type MenuEntry } from '@/ui/menu';
import { textWidth } from '@/ui/text-scale';
import { space } from '@/ui/tokens';

const MAX_SUGGESTIONS = 8;
const KEY = line(() => t`Trait`);
const VALUE = line(() => t`Value`);

function suggestedKeys(characters: readonly Character[]): string[] {
  const earlier = byPopularity(characters.flatMap(({ traits }) => traits.map((trait) => trait.key)));
  return distinct([...earlier, t`Age`, t`Birthday`, t`Personality`, t`Likes`, t`Dislikes`, t`Pronouns`]);
}

export function TraitsField(): ReactElement {
  const { fields, append, move, remove } = useFieldArray<Character, 'traits'>({ name: 'traits' });
  const { snapshot } = useJournal();
  const [usual] = useState(() => suggestedKeys(snapshot.characters));
  const used = useWatch({ compute: ({ traits }: Character) => traits.map((trait) => trait.key) });
  const suggested = usual.filter((key) => !used.includes(key)).slice(0, MAX_SUGGESTIONS);
  const add = (key: string) =>
    append({ key, value: '' }, { focusName: `traits.${fields.length}.${key ? 'value' : 'key'}` });
  const [menuAt, setMenuAt] = useState<number | null>(null);
  const titleAt = (index: number, number = index + 1) => t`Trait ${number}`;
  const actionsAt = (index: number): MenuEntry[] => [
    ...(index > 0 ? [{ title: t`Move up`, icon: ArrowUp, onPress: () => move(index, index - 1) }] : []),
    ...(index < fields.length - 1
      ? [{ title: t`Move down`, icon: ArrowDown, onPress: () => move(index, index + 1) }]
      : []),
    { title: t`Remove`, icon: Trash, onPress: () => remove(index) },
  ];
  return (
    <Card title={CHARACTER_FIELDS.traits.label()}>
      {fields.map(({ id }, index) => (
        <Row wrap key={id} role="group" aria-label={titleAt(index)} style={styles.trait}>
          <View style={styles.key}>
            <FormField name={`traits.${index}.key`} field={KEY} />
          </View>
          <View style={styles.value}>
            <FormField name={`traits.${index}.value`} field={VALUE} />
          </View>
          <IconButton
            label={t`Move or remove`}
            icon={Ellipsis}
            onPress={() => setMenuAt(index)}
            style={styles.more}
          />
        </Row>
      ))}
      <ChipGroup label={t`Suggestions`} scrollInset={0}>
        {suggested.map((key) => (
          <Chip key={key} label={key} icon={Plus} onPress={() => add(key)} />
        ))}
      </ChipGroup>
      <Button icon={Plus} label={t`Add trait`} onPress={() => add('')} />
      {menuAt !== null && (
        <Menu title={titleAt(menuAt)} entries={actionsAt(menuAt)} onClose={() => setMenuAt(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  trait: { alignItems: 'flex-start' },
  // Wide enough for the suggested names, of which Japanese has the longest.
  key: { flexGrow: 1, flexBasis: textWidth(112), minWidth: 0 },
  value: { flexGrow: 2, flexShrink: 1, flexBasis: textWidth(112), minWidth: 0 },
  // Level with the inputs, below their labels.
  more: { marginTop: textWidth(22), marginLeft: -space.s, marginRight: -space.s },
});
