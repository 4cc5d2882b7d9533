import { t } from '@lingui/core/macro';
import type { Trade } from '@/domain/finance/dealings';
import type { DueGroup } from '@/domain/finance/due';
import type { Figures } from '@/domain/finance/figures';
import type { SliceName } from '@/domain/finance/spending';
import { CATEGORY_GROUP_LABELS, type Label } from '@/domain/labels';

export const FIGURE_LABELS: Record<keyof Figures, Label> = {
  spent: () => t`Total spent`,
  paid: () => t`Total paid`,
  outstanding: () => t`Outstanding`,
  income: () => t`Sales income`,
  net: () => t`Net`,
  markedPaid: () => t`Marked paid by hand`,
  materials: () => t`Materials`,
  notScheduled: () => t`Not yet scheduled`,
  makeupBalance: () => t`Makeup balance`,
  aboveTotal: () => t`Payments above the total`,
  unknownCosts: () => t`Amounts not known yet`,
  unknownSales: () => t`Sale prices not known`,
};

export const SLICE_LABELS: Record<SliceName, Label> = { ...CATEGORY_GROUP_LABELS, other: () => t`Other` };

export const DUE_GROUP_LABELS: Record<DueGroup, Label> = {
  overdue: () => t`Overdue`,
  next60: () => t`Next 60 days`,
  later: () => t`Later`,
  noDate: () => t`No date`,
};

export const TRADE_LABELS: Record<Trade, { title: Label; unnamed: Label }> = {
  store: { title: () => t`By store`, unnamed: () => t`Store not named` },
  artist: { title: () => t`By artist`, unnamed: () => t`Artist not named` },
};
