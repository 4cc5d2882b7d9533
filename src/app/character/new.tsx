export { NewCharacterScreen as default } from '@/features/characters/editor/character-editor';
