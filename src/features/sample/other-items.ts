import { t } from '@lingui/core/macro';
import { CLOTH, EYES, HAIR, SKIN } from '@/components/drawings/looks';
import { newCreation, newDetails, newSale, newWish } from '@/domain/records';
import { AMBER, SPRING, WINTER, type Cast } from './characters';
import type { SampleKit } from './kit';
import { ACORN, ARMOIRE, MOON, sixth, THREAD } from './makers';

/** What completes the characters, then a sale, a cancelled order and the wishes. */
export function addOtherItems(kit: SampleKit, { hana, elise, pip }: Cast): void {
  const { item, bought, order, paid, due, day, price, session } = kit;

  item(t`Acorn head`, 'head', AMBER, {
    ocIds: pip,
    purchase: bought(ACORN, 140, -500, 80),
    makeup: [session(AMBER, 60, -400, -371)],
    details: newDetails({
      ...sixth(),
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
      purchase: bought(ACORN, 170, -500, 80),
      details: newDetails({ ...sixth(), neckGirth: '5.5 cm', footLength: '3.5 cm' }),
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
    details: newDetails({ eyeSize: '14 mm', place: t`Top drawer` }),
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
      details: newDetails({ scale: '1/4', colour: t`Straw and rose`, place: t`Top drawer` }),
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
}
