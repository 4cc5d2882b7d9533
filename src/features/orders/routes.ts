import type { ComponentType } from 'react';
import { lazily } from '@/ui/lazy';

export const OrderRoute: ComponentType = lazily(async () => (await import('./screens')).OrderScreen);
export const NewOrderRoute: ComponentType = lazily(async () => (await import('./screens')).NewOrderScreen);
export const EditOrderRoute: ComponentType = lazily(async () => (await import('./screens')).EditOrderScreen);
