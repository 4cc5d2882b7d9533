import { useFocusEffect, type EffectCallback } from 'expo-router';

/** `useFocusEffect` draws its component again after mounting and at each navigation. Here that costs nothing. */
export function WhileFocused({ effect }: { effect: EffectCallback }): null {
  useFocusEffect(effect);
  return null;
}
