import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ITEM_FIELDS } from '@/domain/fields';
import { MAX_TAGS, tooManyTags } from '@/domain/schema/limits';
import { distinct } from '@/domain/text';
import { Chip, ChipGroup } from '@/ui/chips';
import { Column } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { useEarlier, type Earlier } from './suggestions';

const earlierTags: Earlier = (item) => item.tags;

const tagsIn = (text: string) =>
  text
    .split(/[,，、;；]/)
    .map((tag) => tag.trim())
    .filter(Boolean);

/** For the `tags` of the surrounding form. What is being typed is in the form already, so Save never loses it. */
export function TagsField(): ReactElement {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController<{ tags: string[] }>({ name: 'tags' });
  const earlier = useEarlier(earlierTags);
  const [typing, setTyping] = useState({ text: '', added: 0 });
  const tags = value as string[];
  const entered = tags.slice(0, tags.length - typing.added);
  const isOverfull = typing.added > 0 && tags.length > MAX_TAGS;
  const update = (kept: string[], text: string) => {
    const settled = distinct(kept);
    const all = distinct([...settled, ...tagsIn(text)]);
    setTyping({ text, added: all.length - settled.length });
    onChange(all);
  };
  const label = ITEM_FIELDS.tags.label();
  const errors = fieldState.error as ({ message: string } | undefined)[] | undefined;
  return (
    <Column gap="xs">
      <TextField
        ref={ref}
        label={label}
        placeholder={t`limited, gift, needs restringing`}
        error={isOverfull ? tooManyTags() : errors?.find(Boolean)?.message}
        value={typing.text}
        onChange={(text) => update(entered, text)}
        blurOnSubmit={false}
        onSubmitEditing={() => isOverfull || update(tags, '')}
        suggest={() => earlier().filter((tag) => !entered.includes(tag))}
        onSuggestion={(tag) => update([...entered, tag], '')}
      />
      {entered.length > 0 && (
        <ChipGroup label={t`Added tags`}>
          {entered.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t`Remove ${tag}`}
              icon={X}
              onPress={() =>
                update(
                  entered.filter((other) => other !== tag),
                  typing.text,
                )
              }
            />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
