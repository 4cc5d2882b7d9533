import { plural, t } from '@lingui/core/macro';
import Eraser from 'lucide-react-native/icons/eraser';
import Factory from 'lucide-react-native/icons/factory';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Shapes from 'lucide-react-native/icons/shapes';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { object, type AnySchema } from 'yup';
import { CharacterLinksField } from '@/components/characters/character-links-field';
import { DetailField } from '@/components/fit/detail-field';
import { FormField } from '@/components/form/form-field';
import { earlierMaker, earlierPlace, type Earlier } from '@/components/form/suggestions';
import { TagsField } from '@/components/form/tags-field';
import { DETAILS_FIELDS, ITEM_FIELDS } from '@/domain/fields';
import { SIZE_FIELDS } from '@/domain/fit/sizes';
import { suitsCategory } from '@/domain/items/details';
import { newDetails } from '@/domain/records';
import { blankOf, schemaOf, type Field } from '@/domain/schema/field-kinds';
import { distinct, fold } from '@/domain/text';
import type { Item } from '@/domain/types';
import type { Glyph } from '@/ui/icon';
import { Text } from '@/ui/text';

/** A change to many items. */
export interface BulkEdit {
  title: string;
  icon: Glyph;
  /** What has to be asked first, if anything. */
  form?: { schema: AnySchema; initial: FieldValues; controls: ReactElement };
  /** The question to put before these values erase something. */
  warning?: (values: FieldValues) => string | undefined;
  edit: (item: Item, values: FieldValues) => Item;
}

const formOf = (fields: Record<string, Field>, controls: ReactElement): BulkEdit['form'] => ({
  schema: schemaOf(fields),
  initial: blankOf<FieldValues>(fields),
  controls,
});

function withDetail(item: Item, key: 'place' | 'maker' | SizeKey, text: string): Item {
  const isAsBefore = (item.details?.[key] ?? '') === text;
  return isAsBefore ? item : { ...item, details: newDetails({ ...item.details, [key]: text }) };
}

function setDetail(key: 'place' | 'maker', earlier: Earlier, chosen: readonly Item[]) {
  const field = DETAILS_FIELDS[key];
  const label = field.label();
  const count = chosen.filter((item) => item.details?.[key]).length;
  return {
    form: formOf({ text: field }, <FormField name="text" field={field} earlier={earlier} />),
    warning: ({ text }: FieldValues) =>
      text || count === 0
        ? undefined
        : plural(count, { one: `Clear “${label}” on # item?`, other: `Clear “${label}” on # items?` }),
    edit: (item: Item, { text }: FieldValues) => withDetail(item, key, text),
  };
}

const SIZE_KEYS = ['scale', ...SIZE_FIELDS] as const;
type SizeKey = (typeof SIZE_KEYS)[number];

function setSizes(chosen: readonly Item[]): BulkEdit {
  const fields = SIZE_KEYS.flatMap((key) => {
    const suited = chosen.filter(({ category }) => suitsCategory(key, category));
    // "Shoe length" is the label only where all are shoes.
    const sized = suited.find(({ category }) => category !== 'shoes') ?? suited[0];
    return sized ? <DetailField key={key} name={key} category={sized.category} /> : [];
  });
  return {
    title: t`Set sizes`,
    icon: Ruler,
    form: {
      schema: object({ details: schemaOf(DETAILS_FIELDS) }),
      initial: { details: newDetails() },
      controls: (
        <>
          <Text variant="small" tone="muted">{t`What you leave empty stays as it is.`}</Text>
          {fields}
        </>
      ),
    },
    edit: (item, { details }) =>
      SIZE_KEYS.filter((key) => details[key] && suitsCategory(key, item.category)).reduce(
        (sized, key) => withDetail(sized, key, details[key]),
        item,
      ),
  };
}

const { category, tags, ocIds } = ITEM_FIELDS;

/** What can be done to these items. */
export const bulkEditsFor = (chosen: readonly Item[]): BulkEdit[] => [
  {
    title: t`Set category`,
    icon: Shapes,
    form: formOf({ category: { ...category, blank: '' } }, <FormField name="category" field={category} />),
    edit: (item, values) => ({ ...item, category: values.category }),
  },
  {
    title: t`Add tags`,
    icon: Tag,
    form: formOf({ tags }, <TagsField />),
    edit: (item, values) => ({ ...item, tags: distinct([...item.tags, ...values.tags]) }),
  },
  {
    title: t`Remove tags`,
    icon: Eraser,
    form: formOf({ tags }, <TagsField />),
    edit: (item, values) => ({
      ...item,
      tags: item.tags.filter((tag) => !values.tags.map(fold).includes(fold(tag))),
    }),
  },
  { title: t`Set where they are kept`, icon: MapPin, ...setDetail('place', earlierPlace, chosen) },
  { title: t`Set maker`, icon: Factory, ...setDetail('maker', earlierMaker, chosen) },
  setSizes(chosen),
  {
    title: t`Link to a character`,
    icon: Heart,
    form: formOf({ ocIds }, <CharacterLinksField />),
    edit: (item, values) => ({ ...item, ocIds: [...new Set([...item.ocIds, ...values.ocIds])] }),
  },
];
