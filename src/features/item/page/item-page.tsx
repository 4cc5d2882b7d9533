import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ShowcaseScreen } from '@/components/showcase-screen';
import { CharacterLinks } from '@/components/characters/character-links';
import { FitCard } from '@/components/fit/fit-card';
import { PurchaseCard } from '@/components/purchase/purchase-card';
import { StatusBadges } from '@/components/status-badges';
import { CATEGORY_LABELS } from '@/domain/labels';
import { sharesOf } from '@/domain/orders/shares';
import { billOf } from '@/domain/payments/bill';
import { dotted } from '@/domain/text';
import type { Item } from '@/domain/types';
import { Badge } from '@/ui/badge';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { CreationCard } from '../creation/creation-card';
import { DetailsCard } from '../details/details-card';
import { MakeupCard } from '../makeup/makeup-card';
import { OrderShareCard } from '../purchase/order-share-card';
import { RouteItem } from '../route-item';
import { SaleCard } from '../sale/sale-card';
import { WishCard } from '../wish/wish-card';
import { DeletedItem } from './deleted-item';
import { ItemActions } from './item-actions';

interface Props {
  /** The part that the diary draws. */
  Diary: ComponentType<{ item: Item }>;
}

function ItemPage({ item, Diary }: Props & { item: Item }): ReactElement {
  const { id, name, category, tags, notes, details } = item;
  return (
    <ShowcaseScreen title={name} pictured={item} onEdit={() => router.push(`/item/${id}/edit`)}>
      <Column gap="s">
        <Row wrap>
          <StatusBadges item={item} />
          <Text variant="small" tone="muted">
            {dotted(CATEGORY_LABELS[category](), details?.scale, details?.resin)}
          </Text>
          {tags.length > 0 && (
            <Row wrap gap="xs" role="group" aria-label={t`Tags`} style={styles.tags}>
              {tags.map((tag) => (
                <Badge key={tag} label={tag} tint="neutral" />
              ))}
            </Row>
          )}
        </Row>
        {notes !== '' && <Text selectable>{notes}</Text>}
        <CharacterLinks item={item} />
      </Column>
      {item.wish && <WishCard item={item} wish={item.wish} />}
      {item.sale && <SaleCard item={item} sale={item.sale} />}
      {item.purchase && <PurchaseCard bill={billOf(item)!} />}
      {sharesOf(item).map((share) => (
        <OrderShareCard key={share.bill.id} share={share} />
      ))}
      {item.makeup.length > 0 && <MakeupCard item={item} />}
      {item.creation && <CreationCard creation={item.creation} />}
      {details && <DetailsCard item={item} details={details} />}
      <Diary item={item} />
      <FitCard item={item} />
      <ItemActions item={item} />
    </ShowcaseScreen>
  );
}

export function ItemScreen(props: Props): ReactElement {
  return (
    <RouteItem>
      {(item) => (item.deletedAt ? <DeletedItem item={item} /> : <ItemPage {...props} item={item} />)}
    </RouteItem>
  );
}

const styles = StyleSheet.create({ tags: { flexShrink: 1 } });
