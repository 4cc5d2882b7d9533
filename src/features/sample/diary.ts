import { t } from '@lingui/core/macro';
import { CLOTH, EYES, HAIR, SKIN, type Look } from '@/components/drawings/looks';
import { monthsAfter } from '@/domain/days';
import type { Id } from '@/domain/types';
import type { Cast } from './characters';
import type { SampleKit } from './kit';

const HANA: Look = { hair: HAIR.chestnut, skin: SKIN.normal, eyes: EYES.jade, cloth: CLOTH.rose, style: 2 };
const HANA_IN_BLUE: Look = { ...HANA, hair: HAIR.blue, cloth: CLOTH.navy, style: 0 };
const PIP: Look = { hair: HAIR.ink, skin: SKIN.tan, eyes: EYES.amber, cloth: CLOTH.ochre, style: 0 };
const PIP_IN_SAGE: Look = { ...PIP, cloth: CLOTH.sage };
const WREN: Look = { ...HANA, hair: HAIR.honey, eyes: EYES.sky, cloth: CLOTH.navy, style: 1 };

/** A year of entries and looks, about the items that the kit already holds. */
export function addDiary(kit: SampleKit, { hana, elise, pip }: Cast): void {
  const { entry, scene, day } = kit;
  const named = (...names: string[]) => names.map((name) => kit.items.find((item) => item.name === name)!.id);
  const look = (on: number, ocIds: Id[], itemIds: Id[], photoIds: Id[], text = '') =>
    entry({ kind: 'look', day: day(on), ocIds, itemIds, photoIds, text });

  entry({
    day: monthsAfter(day(0), -12),
    ocIds: pip,
    photoIds: [scene('snow', PIP)],
    text: t`Pip has a face at last, and went straight outside to show it off.`,
  });
  look(-340, pip, named(t`Ink bob wig`, t`Amber glass eyes`), [scene('window', PIP)]);
  entry({
    day: day(-290),
    ocIds: pip,
    itemIds: named(t`Little Wren`),
    photoIds: [scene('blossom', PIP, WREN), scene('blossom', WREN), scene('blossom', PIP)],
    text: t`Our first picnic. The wind knocked them over twice, and a passer-by asked their names.`,
  });
  entry({
    day: day(-234),
    itemIds: named(t`Spring head`, t`Girl body`),
    photoIds: [scene('window', { ...HANA, bare: true })],
    text: t`She is here! I left the box shut until the tea was made. No face yet, but I already know her name.`,
  });
  look(
    -165,
    hana,
    named(t`Chestnut twin tails`, t`Jade glass eyes`, t`Red strap shoes`),
    [scene('blossom', HANA), scene('window', HANA)],
    t`Back from the artist, and exactly as I imagined her.`,
  );
  look(
    -130,
    hana,
    named(t`Blue bob wig`, t`Jade glass eyes`, t`Straw hat and glasses`),
    [scene('stars', HANA_IN_BLUE)],
    t`Blue hair for the night market.`,
  );
  entry({
    kind: 'care',
    care: ['restrung', 'cleaned'],
    day: day(-110),
    ocIds: pip,
    itemIds: named(t`Acorn body`),
    text: t`New 3 mm elastic. Stands without help again.`,
  });
  look(
    -95,
    elise,
    named(t`Blue bob wig`, t`Violet resin eyes`),
    [],
    t`A borrowed wig, until her own curls come.`,
  );
  look(
    -72,
    pip,
    named(t`Ink bob wig`, t`Amber glass eyes`, t`Sage pinafore`),
    [scene('leaves', PIP_IN_SAGE)],
    t`The first thing I ever sewed. Please do not look at the hem.`,
  );
  look(
    -21,
    hana,
    named(t`Chestnut twin tails`, t`Jade glass eyes`, t`Red strap shoes`, t`Straw hat and glasses`),
    [scene('leaves', HANA)],
  );
  entry({
    day: day(-4),
    ocIds: [...hana, ...pip],
    photoIds: [
      scene('stars', PIP_IN_SAGE, HANA, WREN),
      scene('stars', HANA),
      scene('snow', PIP_IN_SAGE),
      scene('window', WREN),
    ],
    text: t`Everyone stayed up to look for Élise’s stars. The shelf is too quiet without her.`,
  });
}
