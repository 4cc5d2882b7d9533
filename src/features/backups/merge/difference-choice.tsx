import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoChoice } from '@/components/photos/photo-choice';
import type { Choice, Difference, Fact, Pair, Side } from '@/domain/merge/difference';
import { dotted } from '@/domain/text';
import type { Id } from '@/domain/types';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { excerpter } from './excerpt';
import { Option } from './option';

interface Props {
  difference: Difference;
  owners: Pair<string>;
  wordsOf: (fact: Fact) => string;
  choice: Choice | undefined;
  onChoose: (choice: Choice) => void;
}

export const titleOf = ({ part, field }: Difference): string => dotted(part, field?.label());

export function DifferenceChoice({ difference, owners, wordsOf, choice, onChoose }: Props): ReactElement {
  const { field, options } = difference;
  const title = titleOf(difference);
  const shorten =
    field?.kind === 'notes' ? excerpter(wordsOf(options.here![0]!), wordsOf(options.there![0]!)) : String;
  const option = (side: Choice, owner: string, facts: Fact[] | null) => (
    <Option
      owner={owner}
      facts={facts}
      labelled={!field}
      wordsOf={(fact) => shorten(wordsOf(fact))}
      chosen={choice === side}
      onChoose={() => onChoose(side)}
    />
  );
  const photosOf = (side: Side) => options[side]![0]!.value as Id[];
  const photos = field?.kind === 'photos' ? [...new Set([...photosOf('here'), ...photosOf('there')])] : [];
  return (
    <Column gap="s" role="radiogroup" aria-label={title}>
      <Text variant="label">{title}</Text>
      {difference.isPastLimit && (
        <Text variant="small" tone="muted">{t`Together they are more than there is room for.`}</Text>
      )}
      <Row style={styles.sides}>
        <View style={styles.side}>{option('here', owners.here, options.here)}</View>
        <View style={styles.side}>{option('there', owners.there, options.there)}</View>
      </Row>
      {field?.most && photos.length > field.most && (
        <PhotoChoice
          label={t`Photos to keep`}
          photos={photos.map((id) => ({ id }))}
          chosen={choice === 'here' || choice === 'there' ? photosOf(choice) : ((choice ?? []) as Id[])}
          most={field.most}
          onChange={onChoose}
        />
      )}
      {options.both && option('both', t`Keep both`, options.both)}
    </Column>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  side: { flex: 1, minWidth: 0 },
});
