import { t } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { charactersByName } from '@/domain/characters';
import type { StoryKind } from '@/domain/diary/filter';
import type { Timeline } from '@/domain/diary/timeline';
import type { Label } from '@/domain/labels';
import { formatPeriod, yearOf, type Period } from '@/domain/periods';
import type { Id } from '@/domain/types';
import { useJournal } from '@/state/services';
import { Button, IconButton } from '@/ui/button';
import { Chip, ChipGroup, optionsOf } from '@/ui/chips';
import { ChoiceField } from '@/ui/choice-field';
import { Labelled } from '@/ui/labelled';
import { Column, Row } from '@/ui/layout';
import { READABLE_COLUMN } from '@/ui/screen';
import { ScreenSearch } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { space } from '@/ui/tokens';

export interface StoryFilter {
  query: string;
  kind: StoryKind | null;
  characterId: Id | null;
}

export const NO_FILTER: StoryFilter = { query: '', kind: null, characterId: null };

const KIND_LABELS: Record<StoryKind, Label> = {
  note: () => t({ message: 'Notes', context: 'kind of journal entry' }),
  look: () => t`Looks`,
  care: () => t`Care`,
  event: () => t`Events`,
};

interface Props {
  timeline: Timeline;
  value: StoryFilter;
  onChange: (change: Partial<StoryFilter>) => void;
  onJump: (month: Period) => void;
}

type SheetProps = Props & { onClose: () => void };

function FilterSheet({ value, onChange, onClose }: SheetProps): ReactElement {
  const characters = charactersByName(useJournal().snapshot.characters);
  const all = { value: null, label: t`All` };
  return (
    <Sheet
      title={t`Filter`}
      onClose={onClose}
      footer={<Button kind="primary" label={t`Done`} onPress={onClose} />}
    >
      <ChoiceField
        label={t`Kind of entry`}
        options={[all, ...optionsOf(KIND_LABELS)]}
        value={value.kind}
        onChange={(kind) => onChange({ kind })}
      />
      {characters.length > 0 && (
        <ChoiceField
          label={t`Character`}
          options={[all, ...characters.map(({ id, name }) => ({ value: id, label: name }))]}
          value={value.characterId}
          onChange={(characterId) => onChange({ characterId })}
        />
      )}
    </Sheet>
  );
}

function MonthSheet({ timeline: { months }, onJump, onClose }: SheetProps): ReactElement {
  function jump(month: Period) {
    onJump(month);
    onClose();
  }
  return (
    <Sheet title={t`Go to a month`} onClose={onClose}>
      {[...new Set(months.map(yearOf))].map((year) => (
        <Labelled key={year} label={year}>
          <ChipGroup label={year}>
            {months
              .filter((month) => month.startsWith(year))
              .reverse()
              .map((month) => (
                <Chip
                  key={month}
                  label={formatPeriod(month, 'short')}
                  aria-label={formatPeriod(month)}
                  onPress={() => jump(month)}
                />
              ))}
          </ChipGroup>
        </Labelled>
      ))}
    </Sheet>
  );
}

/** The search, the filter with a chip that takes back each choice, and the way to a month. */
export function FilterBar(props: Props): ReactElement {
  const { timeline, value, onChange } = props;
  const [sheet, setSheet] = useState<'filter' | 'month' | null>(null);

  const { snapshot } = useJournal();
  const chosen = Object.entries({
    kind: value.kind && KIND_LABELS[value.kind](),
    characterId: value.characterId && snapshot.character(value.characterId)?.name,
  }).flatMap(([key, label]) => (label ? { key, label } : []));
  const close = () => setSheet(null);
  return (
    <Column gap="xs" style={[READABLE_COLUMN, styles.bar]}>
      <Row gap="none">
        <Column grow style={styles.search}>
          <ScreenSearch
            label={t`Search the journal`}
            placeholder={t`Search`}
            value={value.query}
            onChange={(query) => onChange({ query })}
          />
        </Column>
        <IconButton label={t`Filter`} icon={ListFilter} onPress={() => setSheet('filter')} />
        <IconButton
          label={t`Go to a month`}
          icon={CalendarDays}
          disabled={timeline.days.length === 0}
          onPress={() => setSheet('month')}
        />
      </Row>
      {chosen.length > 0 && (
        <ChipGroup label={t`Filter`}>
          {chosen.map(({ key, label }) => (
            <Chip
              key={key}
              label={label}
              aria-label={t`Remove ${label}`}
              icon={X}
              onPress={() => onChange({ [key]: null })}
            />
          ))}
        </ChipGroup>
      )}
      {sheet === 'filter' && <FilterSheet {...props} onClose={close} />}
      {sheet === 'month' && <MonthSheet {...props} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.l, paddingRight: space.xs, paddingBottom: space.s },
  search: { marginRight: space.xs },
});
