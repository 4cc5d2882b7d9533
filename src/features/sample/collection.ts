import { t } from '@lingui/core/macro';
import { CLOTH, EYES, HAIR, SKIN, type Look } from '@/components/drawings/looks';
import { newCreation, newDetails, newInstalment, newMakeupSession, newSale, newWish } from '@/domain/records';
import type { Day } from '@/domain/types';
import { addDiary } from './diary';
import { addFullSet } from './full-set';
import { SampleKit } from './kit';

// The shops, makers and artists are made up.
const MOON = 'Moon Atelier';
const THREAD = 'Thread & Curl';
const ARMOIRE = 'Petite Armoire';
const ARTIST = 'Atelier Ren';

const SPRING: Partial<Look> = { hair: HAIR.chestnut, eyes: EYES.jade, style: 2 };
const WINTER: Partial<Look> = { hair: HAIR.silver, skin: SKIN.white, eyes: EYES.violet, style: 1 };
const AMBER: Partial<Look> = { hair: HAIR.ink, skin: SKIN.tan, eyes: EYES.amber, style: 0 };

export function sampleCollection(today: Day, currency: string): SampleKit {
  const kit = new SampleKit(today, currency);
  const { item, character, picture, bought, order, paid, due, day, price } = kit;

  const traits = (age: string, likes: string) => [
    { key: t`Age`, value: age },
    { key: t`Loves`, value: likes },
  ];
  const hana = character({
    name: t`Hana`,
    photoIds: [picture('head', SPRING, 0), picture('head', { ...SPRING, hair: HAIR.rose, style: 1 }, 4)],
    profile: t`Keeps a tea house at the edge of the forest, and knows every guest’s order by heart.`,
    traits: traits('17', t`Rose tea, rainy days`),
  });
  const elise = character({
    name: t`Élise`,
    photoIds: [picture('head', WINTER, 2)],
    profile: t`An astronomer’s daughter who sleeps all day and maps the stars at night.`,
    traits: traits('19', t`Old maps, first snow`),
  });
  const pip = character({
    name: t`Pip`,
    photoIds: [picture('head', AMBER, 3)],
    profile: t`The smallest of the house, and the loudest.`,
    traits: traits('8', t`Buttons, jam`),
  });

  const cabinet = t`Glass cabinet`;
  const drawer = t`Top drawer`;
  const quarter = {
    maker: MOON,
    scale: '1/4',
    resin: t`Normal skin`,
    place: cabinet,
    hasBox: true,
    hasCertificate: true,
  };
  const sixth = { maker: 'Acorn Dolls', scale: '1/6', resin: t`Tan`, place: cabinet };
  const session = (look: Partial<Look>, fee: number, sent: number, back: number | null) =>
    newMakeupSession({
      artist: ARTIST,
      fee: price(fee),
      depositPaid: price(back === null ? fee / 2 : fee),
      sentAt: day(sent),
      expectedReturn: day(sent + 50),
      returnedAt: back === null ? null : day(back),
      beforePhotoIds: [picture('head', { ...look, bare: true }, 5)],
      afterPhotoIds: back === null ? [] : [picture('head', look, 0)],
    });

  item(t`Spring head`, 'head', SPRING, {
    ocIds: hana,
    tags: [t`limited`],
    photoIds: [picture('head', { ...SPRING, hair: HAIR.rose, style: 1 }, 4)],
    notes: t`Faint seam line behind the left ear.`,
    purchase: bought(MOON, 300, -330, 96),
    makeup: [session(SPRING, 90, -210, -168)],
    details: newDetails({
      ...quarter,
      sculpt: 'Primrose',
      headGirth: '18.5 cm',
      eyeSize: '14 mm',
      neckGirth: '7 cm',
      estimatedValue: price(420),
    }),
  });
  item(
    t`Little Wren`,
    'doll',
    { hair: HAIR.honey, eyes: EYES.sky, cloth: CLOTH.navy, style: 1 },
    {
      purchase: bought('Acorn Dolls', 190, -380, 21),
      details: newDetails({
        ...sixth,
        resin: t`Normal skin`,
        edition: '12/50',
        condition: t`Like new`,
        flaws: t`A small mark on one knee.`,
      }),
    },
  );
  item(
    t`Blue bob wig`,
    'wig',
    { hair: HAIR.blue },
    { purchase: bought(THREAD, 28, -150, 12), details: newDetails({ wigSize: '7-8', place: drawer }) },
  );
  item(
    t`Winter sleeping head`,
    'head',
    { ...WINTER, asleep: true },
    {
      ocIds: elise,
      purchase: bought(MOON, 260, -250, 110),
      makeup: [session({ ...WINTER, asleep: true }, 120, -37, null)],
      details: newDetails({
        ...quarter,
        resin: t`White`,
        sculpt: 'Snowdrop',
        headGirth: '19 cm',
        eyeSize: '14 mm',
        neckGirth: '7 cm',
      }),
    },
  );
  item(
    t`Rose tea dress`,
    'clothes',
    {},
    {
      ocIds: hana,
      purchase: order(ARMOIRE, -41, [paid('final', 85, -41)], { expectedDelivery: day(12) }),
      details: newDetails({ scale: '1/4' }),
    },
  );
  item(
    t`Jade glass eyes`,
    'eyeball',
    { eyes: EYES.jade },
    {
      ocIds: hana,
      tags: [t`gift`],
      purchase: bought(MOON, 38, -200, 9),
      details: newDetails({ eyeSize: '14 mm' }),
    },
  );
  item(
    t`Lace-up boots`,
    'shoes',
    { cloth: CLOTH.brown },
    {
      purchase: order(ARMOIRE, -30, [paid('deposit', 15, -30), due('final', 40, 6)]),
      details: newDetails({ footLength: '5.8 cm' }),
    },
  );
  item(
    t`Autumn head`,
    'head',
    { hair: HAIR.copper, eyes: EYES.sky, style: 1 },
    {
      tags: [t`limited`],
      purchase: kit.abroad(
        order(MOON, -64, [paid('deposit', 100, -64), due('final', 200, 5), newInstalment('shipping')], {
          expectedDelivery: day(75),
          earlierPromises: [day(30)],
          disputeUntil: day(116),
        }),
      ),
      details: newDetails({
        maker: MOON,
        scale: '1/4',
        sculpt: 'Maple',
        headGirth: '18 cm',
        eyeSize: '12 mm',
      }),
    },
  );
  item(
    t`Garden cottage`,
    'dollhouse',
    { cloth: CLOTH.rose },
    { purchase: order('Little Rooms', -95, [paid('final', 240, -95), due('shipping', 45, -2)]) },
  );
  item(
    t`Girl body`,
    'body',
    {},
    {
      ocIds: hana,
      purchase: bought(MOON, 380, -330, 96),
      details: newDetails({
        ...quarter,
        neckGirth: '7 cm',
        footLength: '5.6 cm',
        estimatedValue: price(350),
      }),
    },
  );
  item(
    t`White body on layaway`,
    'body',
    { skin: SKIN.white, cloth: CLOTH.plum },
    {
      ocIds: elise,
      purchase: order(MOON, -40, [
        paid('deposit', 105, -40),
        paid('final', 105, -10),
        due('final', 105, 20),
        due('final', 105, 50),
      ]),
      details: newDetails({ maker: MOON, scale: '1/4', neckGirth: '7 cm', footLength: '5.6 cm' }),
    },
  );
  item(t`Acorn head`, 'head', AMBER, {
    ocIds: pip,
    purchase: bought('Acorn Dolls', 140, -500, 80),
    makeup: [session(AMBER, 60, -400, -371)],
    details: newDetails({
      ...sixth,
      sculpt: 'Hazel',
      headGirth: '16 cm',
      eyeSize: '12 mm',
      neckGirth: '5.5 cm',
    }),
  });
  item(
    t`Acorn body`,
    'body',
    { skin: SKIN.tan, cloth: CLOTH.sage },
    {
      ocIds: pip,
      purchase: bought('Acorn Dolls', 170, -500, 80),
      details: newDetails({ ...sixth, neckGirth: '5.5 cm', footLength: '3.5 cm' }),
    },
  );
  item(t`Chestnut twin tails`, 'wig', SPRING, {
    ocIds: hana,
    purchase: bought(THREAD, 34, -225, 15),
    details: newDetails({ wigSize: '7-8' }),
  });
  item(t`Cloud curl wig`, 'wig', WINTER, {
    ocIds: elise,
    purchase: order(THREAD, -12, [paid('final', 42, -12)]),
    details: newDetails({ wigSize: '7-8' }),
  });
  item(t`Ink bob wig`, 'wig', AMBER, {
    ocIds: pip,
    purchase: bought(THREAD, 22, -410, 11),
    details: newDetails({ wigSize: '6-7' }),
  });
  item(t`Violet resin eyes`, 'eyeball', WINTER, {
    ocIds: elise,
    purchase: bought(MOON, 45, -120, 20),
    details: newDetails({ eyeSize: '14 mm', place: drawer }),
  });
  item(t`Amber glass eyes`, 'eyeball', AMBER, {
    ocIds: pip,
    purchase: bought(MOON, 30, -430, 8),
    details: newDetails({ eyeSize: '12 mm' }),
  });
  item(
    t`Navy winter coat`,
    'clothes',
    { cloth: CLOTH.navy, style: 1 },
    { ocIds: elise, purchase: bought(ARMOIRE, 110, -5, 3), details: newDetails({ scale: '1/4' }) },
  );
  item(
    t`Sage pinafore`,
    'clothes',
    { cloth: CLOTH.sage, style: 2 },
    {
      ocIds: pip,
      tags: [t`handmade`],
      creation: newCreation({
        materialsCost: price(12),
        startedAt: day(-90),
        finishedAt: day(-76),
        notes: t`Sewn from an old linen napkin.`,
      }),
      details: newDetails({ scale: '1/6' }),
    },
  );
  item(
    t`Red strap shoes`,
    'shoes',
    { cloth: CLOTH.red, style: 1 },
    { ocIds: hana, purchase: bought(ARMOIRE, 26, -180, 14), details: newDetails({ footLength: '5.8 cm' }) },
  );
  item(
    t`Straw hat and glasses`,
    'accessory',
    {},
    {
      ocIds: hana,
      purchase: bought(ARMOIRE, 18, -160, 10),
      details: newDetails({ scale: '1/4', colour: t`Straw and rose`, place: drawer }),
    },
  );
  item(
    t`Kimono sewing kit`,
    'diy_kit',
    { cloth: CLOTH.plum, hair: HAIR.honey },
    { purchase: bought(THREAD, 24, -280, 7) },
  );
  item(
    t`Honey head`,
    'head',
    { hair: HAIR.honey, eyes: EYES.sky },
    {
      ocIds: hana,
      purchase: bought(MOON, 220, -700, 90),
      sale: newSale({ soldAt: day(-60), price: price(290), fees: price(14), channel: t`Doll meet` }),
    },
  );
  item(
    t`Ochre cape`,
    'clothes',
    { cloth: CLOTH.ochre, style: 3 },
    {
      purchase: order(ARMOIRE, -140, [paid('deposit', 30, -140), due('final', 65, -80)], {
        cancelledAt: day(-100),
        refund: price(20),
      }),
    },
  );
  item(
    t`Cherry blossom wig`,
    'wig',
    { hair: HAIR.rose, style: 1 },
    {
      wish: newWish({ expectedPrice: price(48), closesAt: day(18) }),
      details: newDetails({ wigSize: '7-8' }),
    },
  );
  item(
    t`Star tower`,
    'dollhouse',
    { cloth: CLOTH.navy, style: 1 },
    { wish: newWish({ expectedPrice: price(310) }) },
  );
  addFullSet(kit, MOON);
  addDiary(kit, { hana, elise, pip });
  return kit;
}
