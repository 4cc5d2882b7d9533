import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { fieldProps, FormField } from '@/components/form/form-field';
import { Cover } from '@/components/photos/cover';
import { CATEGORY_LABELS } from '@/domain/labels';
import { LINE_FIELDS, usualName, type OrderForm } from '@/domain/orders/form';
import { newItem } from '@/domain/records';
import type { Cents } from '@/domain/types';
import { useJournal } from '@/state/services';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface Props {
  place: number;
  /** The order's, if it is a foreign one. */
  currency: string;
  onPrice: (price: Cents | null) => void;
  onCurrency?: (currency: string, price: Cents) => void;
  onRemove?: () => void;
}

export function LineFields({ place, currency, onPrice, onCurrency, onRemove }: Props): ReactElement | null {
  const styles = useStyles();
  const { snapshot } = useJournal();
  const [orderName, line] = useWatch<OrderForm, ['name', `lines.${number}`]>({
    name: ['name', `lines.${place}`],
  });
  const [isOpen, setOpen] = useState(!line?.category);
  const [hadArrived] = useState(Boolean(line?.deliveredAt));
  if (!line) return null;
  const field = fieldProps(LINE_FIELDS, `lines.${place}.`);
  const { isNew, category } = line;
  const item = isNew
    ? category && newItem({ id: line.id, category, photoIds: line.photoIds })
    : snapshot.item(line.id);
  const placeholder = usualName(orderName, category);
  const name = isNew ? line.name || placeholder || t`New item` : item ? item.name : t`A deleted item`;
  const picture = <View style={styles.picture}>{item ? <Cover of={item} /> : null}</View>;
  return (
    <Column role="group" aria-label={name} style={isNew && isOpen && styles.open}>
      <Row wrap gap="xs" style={styles.line}>
        {isNew ? (
          <Touchable
            aria-label={t`Category and photos of ${name}`}
            aria-expanded={isOpen}
            style={styles.end}
            onPress={() => setOpen(!isOpen)}
          >
            {picture}
            <View style={styles.mark}>
              <Icon glyph={isOpen ? ChevronUp : ChevronDown} size={14} />
            </View>
          </Touchable>
        ) : (
          <View style={styles.end}>{picture}</View>
        )}
        <View style={styles.name}>
          {isNew ? (
            <FormField
              {...field('name')}
              label={category ? CATEGORY_LABELS[category]() : undefined}
              placeholder={placeholder}
              autoFocus={!category}
            />
          ) : (
            <View style={styles.beside}>
              <Text variant="strong" numberOfLines={2}>
                {name}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.price}>
          <FormField
            {...field('price')}
            label={currency || undefined}
            placeholder=""
            tool={null}
            currency={currency}
            onChange={onPrice}
            onCurrency={onCurrency}
          />
        </View>
        <View style={styles.end}>
          {onRemove && <IconButton icon={X} label={t`Remove ${name} from the order`} onPress={onRemove} />}
        </View>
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

// What has no label of its own stands level with the inputs, under theirs.
const underLabel = {
  marginTop: textWidth(22),
  minHeight: TARGET,
  justifyContent: 'center',
} as const;

const useStyles = makeStyles((palette) => ({
  open: { paddingBottom: space.m, borderBottomWidth: 1, borderColor: palette.line },
  line: { alignItems: 'flex-start', justifyContent: 'flex-end', marginRight: -space.s },
  beside: underLabel,
  end: { ...underLabel, width: TARGET, borderRadius: radius.s },
  picture: {
    width: 36,
    height: TARGET,
    borderRadius: radius.s,
    overflow: 'hidden',
    backgroundColor: palette.tints.neutral.ground,
  },
  mark: {
    position: 'absolute',
    right: 2,
    bottom: -2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  name: { flexGrow: 3, flexShrink: 1, flexBasis: textWidth(92), marginRight: space.xs },
  price: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(80) },
}));
