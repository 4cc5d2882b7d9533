import { lazily } from '@/ui/lazy';

export default lazily(async () => (await import('@/features/gallery/slideshow-screen')).SlideshowScreen);
