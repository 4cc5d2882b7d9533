import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '@/components/form/form-field';
import { Cover } from '@/components/photos/cover';
import { CATEGORY_LABELS } from '@/domain/labels';
import { LINE_FIELDS, usualName, type FormLine, type OrderForm } from '@/domain/orders/form';
import { newItem } from '@/domain/records';
import type { Cents } from '@/domain/types';
import { useJournal } from '@/state/services';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/chips';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

interface Props {
  place: number;
  onPrice: (price: Cents | null) => void;
  onRemove?: () => void;
}

export function LineFields({ place, onPrice, onRemove }: Props): ReactElement | null {
  const styles = useStyles();
  const { snapshot } = useJournal();
  const [orderName, line] = useWatch<OrderForm, ['name', `lines.${number}`]>({
    name: ['name', `lines.${place}`],
  });
  const [isOpen, setOpen] = useState(!line?.category);
  const [hadArrived] = useState(Boolean(line?.deliveredAt));
  if (!line) return null;
  const field = (key: keyof FormLine) => ({ name: `lines.${place}.${key}`, field: LINE_FIELDS[key] });
  const { isNew, category } = line;
  const item = isNew
    ? category && newItem({ id: line.id, category, photoIds: line.photoIds })
    : snapshot.item(line.id);
  const placeholder = usualName(orderName, category);
  const name = isNew ? line.name || placeholder || t`New item` : item ? item.name : t`A deleted item`;
  const price = (
    <View style={styles.price}>
      <FormField {...field('price')} placeholder={t`Optional`} onChange={onPrice} />
    </View>
  );
  return (
    <Column gap="xs" role="group" aria-label={name} style={styles.line}>
      <Row>
        <View style={styles.picture}>{item ? <Cover of={item} /> : null}</View>
        <Row grow>
          {isNew ? (
            category ? (
              <Chip
                label={CATEGORY_LABELS[category]()}
                accessibilityHint={t`Shows its category and photos`}
                aria-expanded={isOpen}
                icon={isOpen ? ChevronUp : ChevronDown}
                onPress={() => setOpen(!isOpen)}
              />
            ) : (
              <Text variant="strong">{t`New item`}</Text>
            )
          ) : (
            <Text variant="strong" numberOfLines={2} style={styles.shrink}>
              {name}
            </Text>
          )}
        </Row>
        {onRemove && <IconButton icon={X} label={t`Remove ${name} from the order`} onPress={onRemove} />}
      </Row>
      <Row wrap style={styles.inputs}>
        {isNew && (
          <View style={styles.name}>
            <FormField {...field('name')} placeholder={placeholder} autoFocus={!category} />
          </View>
        )}
        {price}
      </Row>
      {isNew && isOpen && (
        <>
          <FormField {...field('category')} />
          <FormField {...field('photoIds')} />
        </>
      )}
      {hadArrived && <FormField {...field('deliveredAt')} undated={t`Delivered, date unknown`} />}
      {!isNew && item && item.purchase && onRemove && (
        <Text
          variant="small"
          tone="muted"
        >{t`Its own purchase stays, and counts beside its share of this order.`}</Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  line: { paddingBottom: space.m, borderBottomWidth: 1, borderColor: palette.line },
  picture: {
    width: 33,
    height: 44,
    borderRadius: radius.s,
    overflow: 'hidden',
    backgroundColor: palette.tints.neutral.ground,
  },
  shrink: { flexShrink: 1 },
  inputs: { alignItems: 'flex-start' },
  name: { flexGrow: 2, flexShrink: 1, flexBasis: textWidth(148) },
  price: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(88) },
}));
