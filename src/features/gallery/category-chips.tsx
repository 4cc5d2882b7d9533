import { t } from '@lingui/core/macro';
import { memo, type FunctionComponent } from 'react';
import { CATEGORY_GROUP_LABELS } from '@/domain/labels';
import { unusedCategories } from '@/domain/search/filter-dimensions';
import { useGallery } from '@/state/gallery';
import { useSnapshot } from '@/state/snapshot';
import { ChoiceChips, optionsOf } from '@/ui/chips';
import { space } from '@/ui/tokens';

const ALL = '';

function choose(category: string) {
  useGallery.setState(({ filter }) => ({
    filter: { ...filter, chosen: { ...filter.chosen, category: category === ALL ? [] : [category] } },
  }));
}

/** A short way to the filter's category. With several chosen in the sheet, no chip is. */
export const CategoryChips: FunctionComponent = memo(function CategoryChips() {
  const value = useGallery(({ filter }) => filter.chosen.category?.join() ?? ALL);
  const unused = unusedCategories(useSnapshot().items);
  const options = [{ value: ALL, label: t`All` }, ...optionsOf(CATEGORY_GROUP_LABELS)].filter(
    (option) => option.value === value || !unused.includes(option.value),
  );
  return (
    <ChoiceChips
      label={t`Category`}
      scrollInset={space.l}
      options={options}
      value={value}
      onChange={choose}
    />
  );
});
