import { boolean, number, object, string, type Schema } from 'yup';
import { MAX_AMOUNT } from './money/amounts';
import type { Cents } from './types';

export const VIEW_MODES = ['grid', 'list', 'table'] as const;
export const SORT_KEYS = ['name', 'purchaseDate', 'price', 'updated', 'nextDue'] as const;
export const SORT_DIRECTIONS = ['asc', 'desc'] as const;
export const LEAD_DAYS = [0, 1, 3, 7] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['system', 'en', 'zh-Hans', 'ja'] as const;

/** The collector's choices. They travel in a backup, unlike the device's own state. */
export interface Settings {
  currency: string;
  viewMode: (typeof VIEW_MODES)[number];
  sortKey: (typeof SORT_KEYS)[number];
  sortDir: (typeof SORT_DIRECTIONS)[number];
  reminderFlags: { final: boolean; shipping: boolean; delivery: boolean };
  leadDays: (typeof LEAD_DAYS)[number];
  /** "HH:mm", local time. */
  remindTime: string;
  monthlyBudget: Cents | null;
  autoBackup: boolean;
  theme: (typeof THEMES)[number];
  language: (typeof LANGUAGES)[number];
}

export const DEFAULT_SETTINGS: Omit<Settings, 'currency'> = {
  viewMode: 'grid',
  sortKey: 'updated',
  sortDir: 'desc',
  reminderFlags: { final: true, shipping: true, delivery: true },
  leadDays: 3,
  remindTime: '09:00',
  monthlyBudget: null,
  autoBackup: true,
  theme: 'system',
  language: 'system',
};

const oneOf = <Value extends string>(values: readonly Value[]) => string<Value>().required().oneOf(values);
const flag = boolean().required();

export const settingsSchema: Schema<Settings> = object({
  currency: string()
    .required()
    .matches(/^[A-Z]{3}$/),
  viewMode: oneOf(VIEW_MODES),
  sortKey: oneOf(SORT_KEYS),
  sortDir: oneOf(SORT_DIRECTIONS),
  reminderFlags: object({ final: flag, shipping: flag, delivery: flag }).required(),
  leadDays: number<Settings['leadDays']>().required().oneOf(LEAD_DAYS),
  remindTime: string()
    .required()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/),
  monthlyBudget: number().integer().min(0).max(MAX_AMOUNT).nullable().defined(),
  autoBackup: flag,
  theme: oneOf(THEMES),
  language: oneOf(LANGUAGES),
});
