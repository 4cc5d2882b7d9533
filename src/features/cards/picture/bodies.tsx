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
import { Framed } from './card-photo';
import { Caption, CardText } from './card-text';

interface Props {
  card: Card;
}

const BESIDE = { width: 276, height: 368 };
const ALONE = { width: 336, height: 448 };

/** The first photo, with whatever stands beside it, and the other photos below. */
function Portrait({ card, children }: Props & { children: ReactElement[] }): ReactElement {
  return (
    <Column>
      <Row gap="xl" style={styles.centred}>
        <Arch card={card} {...(children.length > 0 ? BESIDE : ALONE)} />
        {children.length > 0 && <Column grow>{children}</Column>}
      </Row>
      <PhotoGrid card={card} photos={card.photos.slice(1)} />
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
      <Portrait card={card}>
        {areCreditsBeside ? credits : beside.map((trait, place) => <FactBlock key={place} {...trait} />)}
      </Portrait>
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

/** An artist is shown each photo whole and each wish in full. */
function BriefBody({ card }: Props): ReactElement {
  const { photos, figures, traits, words } = card;
  const [first, ...others] = photos;
  return (
    <>
      <Row gap="xl" style={styles.centred}>
        <Framed photo={first} drawing={card.drawing} isWhole style={styles.reference} />
        {figures.length > 0 && (
          <Column grow>
            {figures.map((figure) => (
              <FactBlock key={figure.label} {...figure} />
            ))}
          </Column>
        )}
      </Row>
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
            card={card}
            photos={others}
            columns={others.length % 3 === 0 || others.length > 4 ? 3 : 2}
            isWhole
          />
        </Section>
      )}
    </>
  );
}

/** The first photo stands between the next two, and any more go below. */
function YearBody({ card }: Props): ReactElement {
  const { photos, figures, credits, longestWait } = card;
  const sides = photos.length >= 3 ? photos.slice(1, 3) : [];
  const [left, right] = sides.map((photo) => (
    <Arch key={photo.id} card={{ ...card, photos: [photo] }} width={124} height={216} />
  ));
  return (
    <>
      <Column>
        {photos.length === 2 ? (
          <PhotoGrid card={card} photos={photos} columns={2} />
        ) : (
          <Row style={[styles.centred, styles.shelf]}>
            {left}
            <Arch card={card} width={left ? 204 : 240} height={left ? 300 : 320} />
            {right}
          </Row>
        )}
        <PhotoGrid card={card} photos={photos.slice(3)} />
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
  reference: { width: 264, height: 352 },
});
