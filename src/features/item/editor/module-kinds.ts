import { t } from '@lingui/core/macro';
import Brush from 'lucide-react-native/icons/brush';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Ruler from 'lucide-react-native/icons/ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import type { ComponentType } from 'react';
import type { Label, ModuleName } from '@/domain/labels';
import { newCreation, newDetails, newMakeupSession, newPurchase, newSale, newWish } from '@/domain/records';
import type { Day, Item } from '@/domain/types';
import type { Glyph } from '@/ui/icon';
import { CreationFields } from '../creation/creation-fields';
import { DetailsFields } from '../details/details-fields';
import { MakeupFields } from '../makeup/makeup-fields';
import { PurchaseFields } from '@/components/purchase/purchase-fields';
import { SaleFields } from '../sale/sale-fields';
import { WishFields } from '../wish/wish-fields';

interface ModuleKind<Value> {
  icon: Glyph;
  summary: Label;
  fresh: (today: Day) => Value;
  Fields: ComponentType;
  /** Modules that it cannot stand beside. */
  excludes?: ModuleName[];
}

/** In the order in which the editor shows them. */
export const MODULE_KINDS: { [Name in ModuleName]: ModuleKind<Item[Name]> } = {
  purchase: {
    icon: ShoppingBag,
    summary: () => t`Store, price, payments and delivery`,
    fresh: (today) => newPurchase({ orderDate: today }),
    Fields: PurchaseFields,
    excludes: ['wish'],
  },
  makeup: {
    icon: Brush,
    summary: () => t`Artist, fee, before and after`,
    fresh: (today) => [newMakeupSession({ sentAt: today })],
    Fields: MakeupFields,
    excludes: ['wish'],
  },
  sale: {
    icon: HandCoins,
    summary: () => t`When it was sold, and for how much`,
    fresh: (today) => newSale({ soldAt: today }),
    Fields: SaleFields,
    excludes: ['wish'],
  },
  creation: {
    icon: Scissors,
    summary: () => t`Made by you, or made to order`,
    fresh: () => newCreation(),
    Fields: CreationFields,
    excludes: ['wish'],
  },
  details: {
    icon: Ruler,
    summary: () => t`Maker, sculpt, sizes and where it is kept`,
    fresh: () => newDetails(),
    Fields: DetailsFields,
  },
  wish: {
    icon: Star,
    summary: () => t`Not ordered yet: keep it on the wishlist`,
    fresh: () => newWish(),
    Fields: WishFields,
    excludes: ['purchase', 'makeup', 'sale', 'creation'],
  },
};
