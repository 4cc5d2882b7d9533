export function CharacterLinksField(): null {
  return null;
}
