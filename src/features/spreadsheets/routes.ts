import type { ComponentType } from 'react';
import { lazily } from '@/ui/lazy';

export const ImportRoute: ComponentType = lazily(async () => (await import('./screens')).ImportScreen);
export const ExportRoute: ComponentType = lazily(async () => (await import('./screens')).ExportScreen);
