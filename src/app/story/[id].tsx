export { StoryRoute as default } from '@/features/diary/routes';
