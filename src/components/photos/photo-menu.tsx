import { t } from '@lingui/core/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Focus from 'lucide-react-native/icons/focus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import type { Id } from '@/domain/types';
import { Menu } from '@/ui/menu';

interface Props {
  title: string;
  photoIds: readonly Id[];
  index: number;
  onChange: (photoIds: Id[]) => void;
  /** Given where the photo is a cover, whose crops can be moved. */
  onFocus?: () => void;
  onClose: () => void;
}

export function PhotoMenu({ title, photoIds, index, onChange, onFocus, onClose }: Props): ReactElement {
  const others = photoIds.filter((_, place) => place !== index);
  const moveTo = (place: number) => () =>
    onChange([...others.slice(0, place), photoIds[index]!, ...others.slice(place)]);
  const entries = [
    onFocus !== undefined && { title: t`Choose the focus`, icon: Focus, onPress: onFocus },
    index > 1 && { title: t`Put first`, icon: Star, onPress: moveTo(0) },
    index > 0 && { title: t`Move earlier`, icon: ArrowLeft, onPress: moveTo(index - 1) },
    index < others.length && { title: t`Move later`, icon: ArrowRight, onPress: moveTo(index + 1) },
    { title: t`Remove photo`, icon: Trash, onPress: () => onChange(others) },
  ];
  return <Menu title={title} entries={entries.filter((entry) => entry !== false)} onClose={onClose} />;
}
