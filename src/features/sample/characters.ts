import { t } from '@lingui/core/macro';
import { EYES, HAIR, SKIN, type Look } from '@/components/drawings/looks';
import type { Id } from '@/domain/types';
import type { SampleKit } from './kit';

export const SPRING: Partial<Look> = { hair: HAIR.chestnut, eyes: EYES.jade, style: 2 };
export const WINTER: Partial<Look> = { hair: HAIR.silver, skin: SKIN.white, eyes: EYES.violet, style: 1 };
export const AMBER: Partial<Look> = { hair: HAIR.ink, skin: SKIN.tan, eyes: EYES.amber, style: 0 };

/** Each character as the `ocIds` that link to it. */
export type Cast = Record<'hana' | 'elise' | 'pip', Id[]>;

export function addCharacters({ character, picture }: SampleKit): Cast {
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

  return { hana, elise, pip };
}
