import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { CardPhoto, Credit, Drawing, Fact } from '@/domain/cards/card';
import { USUAL_FOCUS } from '@/domain/focus';
import { Column, Row } from '@/ui/layout';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Framed, type Shapes } from './card-photo';
import { Caption, CardText } from './card-text';

/** Roughly, in Latin letters: a Chinese or Japanese character takes the room of two. */
export const widthOf = (text: string): number =>
  text.length + (text.match(/[\u2e80-\ud7ff\uff00-\uff60]/g)?.length ?? 0);

/** Rows of equal cells. The last row is centred, or else starts at the left. */
export function Grid({
  columns,
  centred,
  children,
}: {
  columns: number;
  centred?: boolean;
  children: ReactNode[];
}): ReactElement | null {
  const styles = useStyles();
  if (children.length === 0) return null;
  return (
    <View style={[styles.grid, centred && styles.centred]}>
      {children.map((child, place) => (
        <View key={place} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface PhotoProps {
  drawing: Drawing;
  shapes?: Shapes;
}

/** A photo in a window with a round top, as in a display cabinet, unless that would cut a face in its corner. */
export function Arch({
  width,
  ...framed
}: PhotoProps & { photo: CardPhoto | undefined; width: number }): ReactElement {
  const { x, y } = framed.photo?.focus ?? USUAL_FOCUS;
  const round = y < 25 && Math.abs(x - 50) > 20 ? radius.m : width * 0.4;
  return <Framed {...framed} style={{ width, borderTopLeftRadius: round, borderTopRightRadius: round }} />;
}

export function PhotoGrid({
  photos,
  columns = 3,
  ...framed
}: PhotoProps & { photos: CardPhoto[]; columns?: number }): ReactElement {
  return (
    <Grid columns={columns} centred>
      {photos.map((photo) => (
        <Framed key={photo.id} {...framed} photo={photo} />
      ))}
    </Grid>
  );
}

export function FactBlock({ label, value }: Fact): ReactElement {
  return (
    <View>
      <Caption>{label}</Caption>
      <CardText size={16}>{value}</CardText>
    </View>
  );
}

const SHORT_FACT = 36;

/** Short ones three abreast, and then each long one across the card. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactElement | null {
  if (facts.length === 0) return null;
  const isShort = ({ label, value }: Fact) => Math.max(widthOf(label), widthOf(value)) <= SHORT_FACT;
  const block = (fact: Fact, place: number) => <FactBlock key={place} {...fact} />;
  return (
    <Column>
      <Grid columns={3}>{facts.filter(isShort).map(block)}</Grid>
      {facts.filter((fact) => !isShort(fact)).map(block)}
    </Column>
  );
}

export function CreditLine({ label, name, detail, photo, drawing }: Credit): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="m">
      <Framed photo={photo} drawing={drawing} isSmall style={styles.thumbnail} />
      <Column gap="none" grow>
        <Caption>{label}</Caption>
        <CardText size={14} variant="strong" numberOfLines={2}>
          {name}
        </CardText>
        <CardText size={12} tone="muted">
          {detail}
        </CardText>
      </Column>
    </Row>
  );
}

export function CreditTile({
  label,
  name,
  detail,
  photo,
  drawing,
  isSmall,
}: Credit & { isSmall?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="none">
      <Framed
        photo={photo}
        drawing={drawing}
        isSmall={isSmall}
        style={[styles.creditTile, isSmall && styles.square]}
      />
      <Caption centred>{label}</Caption>
      <CardText size={isSmall ? 12 : 14} variant="strong" centred numberOfLines={2}>
        {name}
      </CardText>
      <CardText size={12} tone="muted" centred>
        {detail}
      </CardText>
    </Column>
  );
}

/** A heading between two hairlines. */
export function Rule({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="m">
      <View style={styles.line} />
      {children}
      <View style={styles.line} />
    </Row>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column>
      <Rule>
        <CardText size={16} variant="heading">
          {title}
        </CardText>
      </Rule>
      {children}
    </Column>
  );
}

export function Panel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs" style={useStyles().panel}>
      {children}
    </Column>
  );
}

const HALF_GAP = space.m / 2;

const useStyles = makeStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  centred: { justifyContent: 'center' },
  cell: { padding: HALF_GAP },
  creditTile: { marginBottom: space.xs },
  square: { aspectRatio: 1 },
  thumbnail: { width: 42, alignSelf: 'flex-start', borderRadius: radius.s },
  line: { flex: 1, height: 1, backgroundColor: palette.edge, opacity: 0.6 },
  panel: { padding: space.l, borderRadius: radius.l, backgroundColor: palette.tints.accent.ground },
}));
