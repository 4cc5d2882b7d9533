export { WaitingScreen as default } from '@/features/waiting/waiting-screen';
