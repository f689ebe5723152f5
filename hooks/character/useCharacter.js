import { getCharacter, updateCharacter } from '@/db/repositories/character';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export const CHARACTER_KEY = ['character'];

export function useCharacter() {
  return useDatabaseQuery(CHARACTER_KEY, getCharacter);
}

export function useUpdateCharacter() {
  return useDatabaseMutation(CHARACTER_KEY, updateCharacter);
}
