import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Fact } from '@/domain/merge/difference';
import { Photo } from '@/components/photos/photo';
import type { Id } from '@/domain/types';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { Dot } from '@/ui/toggles';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface Props {
  /** Whose value this is. */
  owner: string;
  facts: Fact[] | null;
  /** Whether each fact needs its field's name. */
  labelled: boolean;
  wordsOf: (fact: Fact) => string;
  chosen: boolean;
  onChoose: () => void;
}

function Pictures({ photoIds }: { photoIds: Id[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap="xs">
      {photoIds.map((id) => (
        <View key={id} style={styles.picture}>
          <Photo id={id} />
        </View>
      ))}
    </Row>
  );
}

/** One side of a difference, to be chosen. */
export function Option({ owner, facts, labelled, wordsOf, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      style={[styles.option, chosen && styles.chosen]}
    >
      <Row>
        <Dot checked={chosen} />
        <Text variant="caption" tone="muted" style={styles.owner}>
          {owner}
        </Text>
      </Row>
      {!facts && <Text tone="muted">{t`Leave it out`}</Text>}
      {facts?.length === 0 && <Text>{t`Keep it`}</Text>}
      {facts?.map((fact, index) => {
        const words = wordsOf(fact);
        return (
          <Column key={index} gap="none">
            {labelled && (
              <Text variant="small" tone="muted">
                {fact.field.label()}
              </Text>
            )}
            <Text tone={words ? 'text' : 'muted'}>{words || t`Not set`}</Text>
            {fact.field.kind === 'photos' && <Pictures photoIds={fact.value as Id[]} />}
          </Column>
        );
      })}
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    gap: space.xs,
    minHeight: TARGET,
    padding: space.m,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.tints.accent.ground },
  owner: { flexShrink: 1 },
  picture: { width: 40, height: 40, borderRadius: radius.s, overflow: 'hidden' },
}));
