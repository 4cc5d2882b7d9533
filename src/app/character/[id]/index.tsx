export { CharacterScreen as default } from '@/features/characters/page/character-page';
