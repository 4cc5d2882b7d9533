import { lazily } from '@/ui/lazy';

export default lazily(async () => (await import('@/features/cards/card-screen')).CardScreen);
