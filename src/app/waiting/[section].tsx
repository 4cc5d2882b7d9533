export { SectionScreen as default } from '@/features/waiting/section-screen';
