import { t } from '@lingui/core/macro';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import type { Card, CardKind } from '@/domain/cards/card';
import type { Label } from '@/domain/labels';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Rule, widthOf } from './blocks';
import { BODIES } from './bodies';
import { CardText } from './card-text';

/** A card is always laid out at this width, and grows downwards from the 3:4 that posts have. */
const WIDTH = 540;
const MIN_HEIGHT = 720;

export const HEADINGS: Record<CardKind, Label> = {
  character: () => t`My character`,
  look: () => t`Outfit of the day`,
  brief: () => t`Face-up brief`,
  year: () => t`My year`,
};

function titleSize({ kind, title }: Card): number {
  const width = widthOf(title);
  return kind === 'year' ? 64 : width <= 16 ? 46 : width <= 48 ? 32 : 24;
}

function Layout({ card }: { card: Card }): ReactElement {
  const styles = useStyles();
  const Body = BODIES[card.kind];
  const artists = card.artists.join(' · ');
  return (
    <Column gap="xl" style={styles.paper}>
      <Column gap="xs">
        <CardText size={12} variant="caption" tone="accent" centred style={styles.heading}>
          {HEADINGS[card.kind]()}
        </CardText>
        <CardText size={titleSize(card)} variant="display" centred>
          {card.title}
        </CardText>
        <CardText size={15} tone="muted" centred>
          {card.subtitle}
        </CardText>
        <CardText size={15} variant="strong" tone="violet" centred>
          {artists && t`Makeup by ${artists}`}
        </CardText>
      </Column>
      <Column gap="xl" style={styles.body}>
        <Body card={card} />
      </Column>
      <Rule>
        <Icon glyph={Sparkle} tone="accent" size={12} />
        <CardText size={13} variant="heading" tone="accent">{t`Doll Journal`}</CardText>
        <Icon glyph={Sparkle} tone="accent" size={12} />
      </Rule>
    </Column>
  );
}

/** The card, shrunk to the room that there is. `ref` is the card at its own size, to be captured. */
export function CardPicture({ card, ref }: { card: Card; ref: Ref<View> }): ReactElement {
  const styles = useStyles();
  const [scale, setScale] = useState(1);
  const [height, setHeight] = useState(MIN_HEIGHT);
  return (
    <View
      role="group"
      aria-label={t`Preview`}
      style={[styles.preview, { height: height * scale }]}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setScale(nativeEvent.layout.width / WIDTH)
      }
    >
      <View style={[styles.shrunk, { transform: [{ scale }] }]}>
        <View
          ref={ref}
          collapsable={false}
          style={styles.mount}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <Layout card={card} />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  preview: { width: '100%', maxWidth: WIDTH, alignSelf: 'center', overflow: 'hidden' },
  shrunk: { position: 'absolute', top: 0, left: 0, width: WIDTH, transformOrigin: 'top left' },
  mount: { minHeight: MIN_HEIGHT, padding: space.m, backgroundColor: palette.tints.accent.ground },
  paper: {
    flexGrow: 1,
    padding: space.xl,
    paddingBottom: space.l,
    borderRadius: radius.xl,
    backgroundColor: palette.page,
  },
  body: { flexGrow: 1, justifyContent: 'center' },
  heading: { letterSpacing: 2, textTransform: 'uppercase' },
}));
