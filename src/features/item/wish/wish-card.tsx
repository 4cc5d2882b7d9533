import { plural, t } from '@lingui/core/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Facts } from '@/components/facts';
import { attempt } from '@/components/outcomes';
import { daysBetween } from '@/domain/days';
import { WISH_FIELDS } from '@/domain/fields';
import { isWebLink } from '@/domain/items/wishes';
import { MODULE_LABELS } from '@/domain/labels';
import type { Day, Item, Wish } from '@/domain/types';
import { useToday } from '@/state/today';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SideBySide } from '@/ui/layout';
import { OrderSheet } from './order-sheet';

const SOON_DAYS = 7;

function Closing({ on }: { on: Day }): ReactElement {
  const days = daysBetween(useToday(), on);
  if (days < 0) return <Badge label={t`Orders have closed`} tint="neutral" />;
  const label = plural(days, { 0: 'Closes today', one: 'Closes in # day', other: 'Closes in # days' });
  return <Badge label={label} tint={days <= SOON_DAYS ? 'amber' : 'blue'} />;
}

export function WishCard({ item, wish }: { item: Item; wish: Wish }): ReactElement {
  const [isOrdering, setOrdering] = useState(false);
  return (
    <Card title={MODULE_LABELS.wish()} aside={wish.closesAt && <Closing on={wish.closesAt} />}>
      <Facts fields={{ ...WISH_FIELDS, link: { ...WISH_FIELDS.link, kind: 'notes' } }} of={wish} />
      <SideBySide>
        {isWebLink(wish.link) && (
          <Button
            icon={ExternalLink}
            label={t`Open link`}
            onPress={() => attempt(Linking.openURL(wish.link))}
          />
        )}
        <Button kind="primary" icon={ShoppingBag} label={t`I ordered it`} onPress={() => setOrdering(true)} />
      </SideBySide>
      {isOrdering && <OrderSheet item={item} wish={wish} onClose={() => setOrdering(false)} />}
    </Card>
  );
}
