import type { ReactElement } from 'react';
import { CharacterScreen } from '@/features/characters/page/character-page';
import { CharacterDiary } from '@/features/diary/routes';

export default function Character(): ReactElement {
  return <CharacterScreen Diary={CharacterDiary} />;
}
