import { t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { isDay } from '@/domain/days';
import { shelvesOf } from '@/domain/items/shelves';
import { NO_FILTER, orderDaysOf, type Filter } from '@/domain/search/filter';
import { fold, matcher } from '@/domain/text';
import { useGallery } from '@/state/gallery';
import { useSnapshot } from '@/state/snapshot';
import { Button } from '@/ui/button';
import { MultipleChips } from '@/ui/chips';
import { DateField } from '@/ui/date-field';
import { Labelled } from '@/ui/labelled';
import { SideBySide } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { filterChoices, type FilterChoice } from './filter-choices';

const MAX_CHIPS = 12;

interface ChoiceProps {
  choice: FilterChoice;
  values: readonly string[];
  onChange: (values: string[]) => void;
}

/** A dimension with many values shows the most used, and finds the rest by name. */
function Choice({ choice: { label, options }, values, onChange }: ChoiceProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = matcher(query);
  const found = new Set(options.filter((option) => matches(fold(option.label))).slice(0, MAX_CHIPS));
  const shown = options.filter((option) => found.has(option) || values.includes(option.value));
  return (
    <Labelled label={label}>
      {options.length > MAX_CHIPS && (
        <SearchField label={t`Search: ${label}`} value={query} onChange={setQuery} />
      )}
      <MultipleChips label={label} options={shown} values={values} onChange={onChange} />
    </Labelled>
  );
}

const dayError = (day: string | null) => (day && !isDay(day) ? t`Enter a whole, real date` : undefined);

export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const snapshot = useSnapshot();
  const { shelf, filter: inForce } = useGallery();
  const items = shelvesOf(snapshot.items)[shelf];
  const choices = useMemo(() => filterChoices(items, inForce, snapshot), [items, inForce, snapshot]);
  const hasDays =
    Boolean(inForce.orderedFrom ?? inForce.orderedTo) || items.some((item) => orderDaysOf(item).length > 0);
  const [filter, setFilter] = useState(inForce);
  const [checked, setChecked] = useState(false);
  const { chosen, orderedFrom, orderedTo } = filter;
  const isBackwards = orderedFrom && orderedTo && orderedTo < orderedFrom;
  const fromError = dayError(orderedFrom);
  const toError = dayError(orderedTo) ?? (isBackwards ? t`This is before the first day` : undefined);
  const use = (applied: Filter) => {
    useGallery.setState({ filter: applied });
    onClose();
  };
  const buttons = (
    <>
      <Button kind="outline" label={t`Reset`} onPress={() => use(NO_FILTER)} />
      <Button
        kind="primary"
        label={t`Apply`}
        onPress={() => (fromError || toError ? setChecked(true) : use(filter))}
      />
    </>
  );
  return (
    <Sheet title={t`Filter`} onClose={onClose} footer={buttons}>
      {choices.map((choice) => (
        <Choice
          key={choice.dimension}
          choice={choice}
          values={chosen[choice.dimension] ?? []}
          onChange={(values) => setFilter({ ...filter, chosen: { ...chosen, [choice.dimension]: values } })}
        />
      ))}
      {choices.length === 0 && !hasDays && (
        <Text tone="muted">{t`There is nothing to filter here yet.`}</Text>
      )}
      {hasDays && (
        <SideBySide>
          <DateField
            label={t`Purchased from`}
            error={checked ? fromError : undefined}
            value={orderedFrom}
            onChange={(day) => setFilter({ ...filter, orderedFrom: day })}
          />
          <DateField
            label={t`Purchased until`}
            error={checked ? toError : undefined}
            value={orderedTo}
            onChange={(day) => setFilter({ ...filter, orderedTo: day })}
          />
        </SideBySide>
      )}
    </Sheet>
  );
}
