import { t } from '@lingui/core/macro';
import Eraser from 'lucide-react-native/icons/eraser';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shapes from 'lucide-react-native/icons/shapes';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { CharacterLinksField } from '@/components/characters/character-links-field';
import { FormField } from '@/components/form/form-field';
import { earlierPlace } from '@/components/form/suggestions';
import { TagsField } from '@/components/form/tags-field';
import type { Field } from '@/domain/field-kinds';
import { DETAILS_FIELDS, ITEM_FIELDS } from '@/domain/fields';
import type { Label } from '@/domain/labels';
import { newDetails } from '@/domain/records';
import { distinct, fold } from '@/domain/text';
import type { Item } from '@/domain/types';
import type { Glyph } from '@/ui/icon';

/** A change to many items, asked for in a form of one field. */
export interface BulkEdit {
  title: Label;
  icon: Glyph;
  fields: Record<string, Field>;
  control: ReactElement;
  edit: (item: Item, values: FieldValues) => Item;
}

const { category, tags, ocIds } = ITEM_FIELDS;
const { place } = DETAILS_FIELDS;

export const BULK_EDITS: BulkEdit[] = [
  {
    title: () => t`Set category`,
    icon: Shapes,
    fields: { category: { ...category, blank: '' } },
    control: <FormField name="category" field={category} />,
    edit: (item, values) => ({ ...item, category: values.category }),
  },
  {
    title: () => t`Add tags`,
    icon: Tag,
    fields: { tags },
    control: <TagsField />,
    edit: (item, values) => ({ ...item, tags: distinct([...item.tags, ...values.tags]) }),
  },
  {
    title: () => t`Remove tags`,
    icon: Eraser,
    fields: { tags },
    control: <TagsField />,
    edit: (item, values) => ({
      ...item,
      tags: item.tags.filter((tag) => !values.tags.map(fold).includes(fold(tag))),
    }),
  },
  {
    title: () => t`Set where they are kept`,
    icon: MapPin,
    fields: { place },
    control: <FormField name="place" field={place} earlier={earlierPlace} />,
    edit: (item, values) => ({ ...item, details: newDetails({ ...item.details, place: values.place }) }),
  },
  {
    title: () => t`Link to a character`,
    icon: Heart,
    fields: { ocIds },
    control: <CharacterLinksField />,
    edit: (item, values) => ({ ...item, ocIds: [...new Set([...item.ocIds, ...values.ocIds])] }),
  },
];
