import { t } from '@lingui/core/macro';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Card, CardKind, Credit, Fact } from '@/domain/cards/card';
import { Column, Row } from '@/ui/layout';
import {
  Arch,
  CreditLine,
  CreditTile,
  FactBlock,
  FactGrid,
  Grid,
  Panel,
  PhotoGrid,
  Section,
  widthOf,
} from './blocks';
import { Framed, FULL_LENGTH, UPRIGHT, WHOLE, type Shapes } from './card-photo';
import { Caption, CardText } from './card-text';

interface Props {
  card: Card;
}

/** The first photo, with whatever stands beside it, and the other photos below. */
function Portrait({ card, children }: Props & { children: ReactElement[] }): ReactElement {
  const [first, ...others] = card.photos;
  // A look is shown down to its shoes.
  const shapes = card.kind === 'look' ? FULL_LENGTH : UPRIGHT;
  return (
    <Column>
      <Row gap="xl" style={styles.centred}>
        <Arch photo={first} drawing={card.drawing} width={children.length > 0 ? 276 : 336} shapes={shapes} />
        {children.length > 0 && <Column grow>{children}</Column>}
      </Row>
      <PhotoGrid photos={others} drawing={card.drawing} />
    </Column>
  );
}

function Words({ card: { words } }: Props): ReactElement | null {
  if (!words) return null;
  return (
    <Panel>
      <CardText size={16} centred={widthOf(words) < 100} numberOfLines={30}>
        {words}
      </CardText>
    </Panel>
  );
}

const fact = (one: Fact, place: number) => <FactBlock key={place} {...one} />;
const line = (credit: Credit, place: number) => <CreditLine key={place} {...credit} />;

const LINES_BESIDE = 21;
const LETTERS_BESIDE = 20;
const CREDITS_BESIDE = 5;

/** Those that fit beside the portrait, and the rest. */
function splitTraits(traits: Fact[]): [Fact[], Fact[]] {
  const linesOf = (text: string) => Math.ceil(widthOf(text) / LETTERS_BESIDE);
  let room = LINES_BESIDE;
  const beside = traits.filter(({ label, value }) => {
    const lines = linesOf(label) + linesOf(value) + 1;
    if (lines > Math.min(room, 6)) return false;
    room -= lines;
    return true;
  });
  return [beside, traits.filter((trait) => !beside.includes(trait))];
}

function CharacterBody({ card }: Props): ReactElement {
  const [beside, below] = splitTraits(card.traits);
  const credits = card.credits.map(line);
  const areCreditsBeside = beside.length === 0 && credits.length <= CREDITS_BESIDE;
  return (
    <>
      <Portrait card={card}>{areCreditsBeside ? credits : beside.map(fact)}</Portrait>
      <FactGrid facts={below} />
      <Words card={card} />
      {!areCreditsBeside && credits.length > 0 && (
        <Section title={t`Parts`}>
          <Grid columns={2}>{credits}</Grid>
        </Section>
      )}
    </>
  );
}

/** Without a photo, what was worn is laid out in its place. */
function LookBody({ card }: Props): ReactElement {
  const { photos, credits } = card;
  const lines = credits.map(line);
  return (
    <>
      {photos.length === 0 && credits.length > 0 ? (
        <Grid columns={credits.length <= 2 ? 2 : 3} centred>
          {credits.map((credit, place) => (
            <CreditTile key={place} {...credit} />
          ))}
        </Grid>
      ) : (
        <>
          <Portrait card={card}>{lines.slice(0, CREDITS_BESIDE)}</Portrait>
          <Grid columns={2}>{lines.slice(CREDITS_BESIDE)}</Grid>
        </>
      )}
      <Words card={card} />
    </>
  );
}

/** An artist is shown each photo whole and each wish in full, and no drawing that could be taken for a wish. */
function BriefBody({ card }: Props): ReactElement {
  const { photos, figures, traits, words } = card;
  const [first, ...others] = photos;
  return (
    <>
      {first ? (
        <Row gap="xl" style={styles.centred}>
          <Framed photo={first} drawing={card.drawing} shapes={WHOLE} style={styles.reference} />
          {figures.length > 0 && <Column grow>{figures.map(fact)}</Column>}
        </Row>
      ) : (
        <FactGrid facts={figures} />
      )}
      {words !== '' && (
        <Panel>
          <Caption>{t`My wishes`}</Caption>
          <CardText size={17}>{words}</CardText>
        </Panel>
      )}
      {traits.length > 0 && (
        <Section title={t`Traits`}>
          <FactGrid facts={traits} />
        </Section>
      )}
      {others.length > 0 && (
        <Section title={t`Reference photos`}>
          <PhotoGrid
            drawing={card.drawing}
            photos={others}
            columns={others.length % 3 === 0 || others.length > 4 ? 3 : 2}
            shapes={WHOLE}
          />
        </Section>
      )}
    </>
  );
}

const NARROW: Shapes = [0.58, 0.58];
const TALL: Shapes = [0.68, 0.68];

/** The first photo stands between the next two, and any more go below. */
function YearBody({ card }: Props): ReactElement {
  const { photos, drawing, figures, credits, longestWait } = card;
  const [first, left, right, ...others] = photos;
  return (
    <>
      <Column>
        <Row style={[styles.centred, styles.shelf]}>
          {right && <Arch photo={left} drawing={drawing} width={124} shapes={NARROW} />}
          <Arch photo={first} drawing={drawing} width={204} shapes={TALL} />
          {right && <Arch photo={right} drawing={drawing} width={124} shapes={NARROW} />}
          {left && !right && <Arch photo={left} drawing={drawing} width={204} shapes={TALL} />}
        </Row>
        <PhotoGrid photos={others} drawing={drawing} />
      </Column>
      <Grid columns={3} centred>
        {figures.map(({ label, value }) => (
          <Column key={label} gap="none">
            <CardText size={40} variant="display" tone="accent" centred>
              {value}
            </CardText>
            <CardText size={14} tone="muted" centred>
              {label}
            </CardText>
          </Column>
        ))}
      </Grid>
      {longestWait && (
        <Panel>
          <Row gap="l">
            <Column grow>
              <CreditLine {...longestWait} detail="" />
            </Column>
            <CardText size={28} variant="title">
              {longestWait.detail}
            </CardText>
          </Row>
        </Panel>
      )}
      {credits.length > 0 && (
        <Section title={t`Came home`}>
          <Grid columns={4} centred>
            {credits.map((credit, place) => (
              <CreditTile key={place} {...credit} isSmall />
            ))}
          </Grid>
        </Section>
      )}
    </>
  );
}

export const BODIES: Record<CardKind, ComponentType<Props>> = {
  character: CharacterBody,
  look: LookBody,
  brief: BriefBody,
  year: YearBody,
};

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  shelf: { alignItems: 'flex-end' },
  reference: { width: 264 },
});
