export { EditCharacterScreen as default } from '@/features/characters/editor/character-editor';
