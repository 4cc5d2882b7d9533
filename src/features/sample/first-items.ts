import { t } from '@lingui/core/macro';
import { CLOTH, EYES, HAIR, SKIN } from '@/components/drawings/looks';
import { newDetails, newInstalment } from '@/domain/records';
import { SPRING, WINTER, type Cast } from './characters';
import type { SampleKit } from './kit';
import { ACORN, ARMOIRE, MOON, quarter, sixth, THREAD } from './makers';

/** The Gallery's first screen: a mix of categories, and of all that an item can be waiting for. */
export function addFirstItems(kit: SampleKit, { hana, elise }: Cast): void {
  const { item, picture, bought, order, paid, due, day, price, session } = kit;

  item(t`Spring head`, 'head', SPRING, {
    ocIds: hana,
    tags: [t`limited`],
    photoIds: [picture('head', { ...SPRING, hair: HAIR.rose, style: 1 }, 4)],
    notes: t`Faint seam line behind the left ear.`,
    purchase: bought(MOON, 300, -330, 96),
    makeup: [session(SPRING, 90, -210, -168)],
    details: newDetails({
      ...quarter(),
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
      purchase: bought(ACORN, 190, -380, 21),
      details: newDetails({
        ...sixth(),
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
    { purchase: bought(THREAD, 28, -150, 12), details: newDetails({ wigSize: '7-8', place: t`Top drawer` }) },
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
        ...quarter(),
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
        ...quarter(),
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
}
