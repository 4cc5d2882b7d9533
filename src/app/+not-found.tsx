export { NotFound as default } from '@/components/notice';
