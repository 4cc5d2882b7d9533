export { AddFromPhotosScreen as default } from '@/features/add-from-photos/add-from-photos-screen';
