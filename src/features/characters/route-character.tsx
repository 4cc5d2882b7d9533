import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFound } from '@/components/notice';
import type { Character } from '@/domain/types';
import { useSnapshot } from '@/state/snapshot';

/** Finds the character that the address names. */
export function RouteCharacter({
  children,
}: {
  children: (character: Character) => ReactElement;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const character = useSnapshot().character(id);
  return character ? children(character) : <NotFound />;
}
