export { AlbumScreen as default } from '@/features/characters/album-screen';
