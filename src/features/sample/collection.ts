import type { Day } from '@/domain/types';
import { addCharacters } from './characters';
import { addDiary } from './diary';
import { addFirstItems } from './first-items';
import { addFullSet } from './full-set';
import { SampleKit } from './kit';
import { MOON } from './makers';
import { addOtherItems } from './other-items';

export function sampleCollection(today: Day, currency: string): SampleKit {
  const kit = new SampleKit(today, currency);
  const cast = addCharacters(kit);
  addFirstItems(kit, cast);
  addOtherItems(kit, cast);
  addFullSet(kit, MOON);
  addDiary(kit, cast);
  return kit;
}
