import { t } from '@lingui/core/macro';
import type { Label } from '@/domain/labels';
import type { Waiting } from '@/domain/waiting/waiting';

export type Section = keyof Waiting;

export const SECTION_LABELS: Record<Section, Label> = {
  overdue: () => t`Overdue`,
  toPay: () => t`To pay`,
  onItsWay: () => t`On its way`,
  atArtist: () => t`At the artist`,
};

export const isSection = (name: string): name is Section => Object.keys(SECTION_LABELS).includes(name);
